import { type ReactElement, useState } from 'react';

import { PillButton } from '@/components/buttons/PillButton';
import { Dialog } from '@/components/modals/Dialog';
import { useLocalizer } from '@/hooks/useLocalizer';

interface IDeleteButtonProps {
  title: string;
  detail?: string;
  onConfirm: () => void;
}

export function DeleteButton({ title, detail, onConfirm }: IDeleteButtonProps): ReactElement {
  const { getText } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = getText('common.delete');

  return (
    <>
      <PillButton
        className="mt-4"
        tone="destructive"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={getText('item.deleteQuestion', { title })}
          detail={detail}
          actions={[{ label, tone: 'destructive', onPress: onConfirm }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
