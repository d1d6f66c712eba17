import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { getText } = useLocalizer();
  return (
    <View role="alert" className="flex-1 items-center justify-center gap-2 p-8">
      <AppText role="heading" variant="heading" className="text-center">
        {getText('crash.title')}
      </AppText>
      <AppText variant="message" color="secondary">
        {getText('crash.detail')}
      </AppText>
      <PillButton
        className="mt-4"
        tone="primary"
        label={getText('crash.back')}
        onPress={resetErrorBoundary}
      />
    </View>
  );
}
