import type { ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { useLocalizer } from '@/hooks/useLocalizer';

interface IApplyQuestionDialogProps {
  onAnswer: (applyToUpcoming: boolean) => void;
  onClose: () => void;
}

export function ApplyQuestionDialog({
  onAnswer,
  onClose
}: IApplyQuestionDialogProps): ReactElement {
  const { getText } = useLocalizer();
  return (
    <Dialog
      title={getText('routines.applyQuestion')}
      detail={getText('routines.applyDetail')}
      actions={[
        { label: getText('routines.apply'), tone: 'primary', onPress: () => onAnswer(true) },
        { label: getText('routines.applyLater'), onPress: () => onAnswer(false) }
      ]}
      onClose={onClose}
    />
  );
}
