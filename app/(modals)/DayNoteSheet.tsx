import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isReadOnlyAtom } from '@/atoms/access';
import { ConfirmButton } from '@/components/buttons/ConfirmButton';
import { UnlockButton } from '@/components/buttons/UnlockButton';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { RowGroup } from '@/components/rows/RowGroup';
import { AppText } from '@/components/text/AppText';
import { AppTextInput } from '@/components/text/AppTextInput';
import { ErrorText } from '@/components/text/ErrorText';
import { useNoteDraft } from '@/hooks/notes/useNoteDraft';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { MAX_NOTE_LENGTH } from '@/lib/constants/limits';
import type { ERoute } from '@/lib/enums/ERoute';
import type { IScreenProps } from '@/lib/types/routes';
import { countCharacters, isWithinLength } from '@/utils/validation';

const COUNTER_THRESHOLD = MAX_NOTE_LENGTH - 40;

export function DayNoteSheet({ route }: IScreenProps<ERoute.DAY_NOTE>): ReactElement {
  const { getText } = useLocalizer();
  const { closeScreen } = useScreens();
  const isReadOnly = useAtomValue(isReadOnlyAtom);
  const { text, lengthLimit, changeText, saveText, discardText } = useNoteDraft(
    route.params.dayKey
  );

  const characterCount = countCharacters(text.trim());
  const isTooLong = !isWithinLength(text.trim(), lengthLimit);
  const discardGuard = useDiscardGuard({ isGuarding: () => isTooLong }, discardText);

  const saveButton = <ConfirmButton isDisabled={isTooLong} onPress={closeScreen} />;
  return (
    <SheetFrame
      title={getText('note.title')}
      headerAction={isReadOnly ? <UnlockButton /> : saveButton}
      discardGuard={discardGuard}
    >
      <RowGroup>
        <AppTextInput
          multiline
          aria-label={getText('note.title')}
          className="min-h-44"
          textAlignVertical="top"
          value={text}
          placeholder={getText('note.placeholder')}
          autoFocus={!isReadOnly}
          readOnly={isReadOnly}
          onChangeText={changeText}
          onBlur={saveText}
        />
      </RowGroup>
      <View className="min-h-7 flex-row">
        {isTooLong && <ErrorText errorKey="validation.noteTooLong" />}
        {characterCount >= COUNTER_THRESHOLD && (
          <AppText
            variant="caption"
            color={isTooLong ? 'red' : 'secondary'}
            className="shrink-0 grow pr-4 pt-2 text-right"
          >
            {getText('note.counter', { used: characterCount, limit: MAX_NOTE_LENGTH })}
          </AppText>
        )}
      </View>
    </SheetFrame>
  );
}
