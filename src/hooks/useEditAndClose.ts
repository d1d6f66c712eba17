import { useNavigation } from '@react-navigation/native';

import type { EEditResult } from '@/lib/enums/EEditResult';
import { isEditAccepted } from '@/services/edits/commitEdit';

/**
 * Returns a function that runs an edit and closes the sheet, unless the edit is refused. A closing
 * sheet ignores it, so a double tap edits once.
 */
export function useEditAndClose(onAccepted?: () => void): (runEdit: () => EEditResult) => void {
  const navigation = useNavigation();
  return (runEdit) => {
    if (!navigation.isFocused() || !isEditAccepted(runEdit())) return;
    onAccepted?.();
    navigation.goBack();
  };
}
