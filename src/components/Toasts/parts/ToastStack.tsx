import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNoticeTimeout } from '@/hooks/useNoticeTimeout';
import { useToastMessages } from '@/hooks/useToastMessages';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { PASS_THROUGH_STYLE } from '@/lib/constants/styles';

import { ToastCard } from './ToastCard';

const MAX_WIDTH = 420;

// At the top, the margin keeps a tall sheet's Close and Save buttons uncovered.
const SIDE_MARGINS = { top: 66, bottom: 12 };

export interface IToastStackProps {
  placement: 'top' | 'bottom';
}

export function ToastStack({ placement }: IToastStackProps): ReactElement {
  const { width } = useWindowLayout();
  const messages = useToastMessages();

  useNoticeTimeout();

  return (
    <View
      className="items-center gap-2 py-1.5"
      style={[
        PASS_THROUGH_STYLE,
        { width: Math.min(MAX_WIDTH, width - 2 * SIDE_MARGINS[placement]) }
      ]}
    >
      {messages.map((message) => (
        <ToastCard key={message.id} message={message} />
      ))}
    </View>
  );
}
