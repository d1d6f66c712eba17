import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNoticeTimeout } from '@/hooks/useNoticeTimeout';
import { useToastMessages } from '@/hooks/useToastMessages';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { FOOTER_HEIGHT } from '@/lib/constants/layout';
import { PASS_THROUGH_STYLE } from '@/lib/constants/styles';

import { ToastCard } from './ToastCard';

const MAX_WIDTH = 420;

// At the top, the margin keeps a tall sheet's Close and Save buttons uncovered.
const SIDE_MARGINS = { top: 66, bottom: 12 };

export interface IToastStackProps {
  placement: 'top' | 'bottom';
}

export function ToastStack({ placement }: IToastStackProps): ReactElement {
  const safeAreaInsets = useSafeAreaInsets();
  const { width } = useWindowLayout();
  const messages = useToastMessages();

  // gluestack applies the safe area on iOS only.
  const inset = Platform.OS === 'ios' ? 0 : safeAreaInsets[placement];
  const margin =
    placement === 'top' ? { marginTop: inset + 6 } : { marginBottom: inset + FOOTER_HEIGHT + 6 };

  useNoticeTimeout();

  return (
    <View
      className="items-center gap-2"
      style={[
        PASS_THROUGH_STYLE,
        margin,
        { width: Math.min(MAX_WIDTH, width - 2 * SIDE_MARGINS[placement]) }
      ]}
    >
      {messages.map((message) => (
        <ToastCard key={message.id} message={message} />
      ))}
    </View>
  );
}
