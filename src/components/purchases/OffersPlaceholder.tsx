import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';

interface IOffersPlaceholderProps {
  state: 'loading' | 'unreachable';
  onRetry: () => void;
}

export function OffersPlaceholder({ state, onRetry }: IOffersPlaceholderProps): ReactElement {
  const { getText } = useLocalizer();
  const { palette } = useTheme();
  return (
    <View
      role="status"
      className="min-h-[325px] items-center justify-center gap-4 rounded-xl bg-field p-6"
    >
      {state === 'loading' && <ActivityIndicator aria-hidden color={palette.secondary} />}
      <AppText variant="message" color="secondary">
        {getText(`paywall.${state}`)}
      </AppText>
      {state === 'unreachable' && (
        <PillButton tone="primary" label={getText('common.retry')} onPress={onRetry} />
      )}
    </View>
  );
}
