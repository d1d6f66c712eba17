import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

export interface ISectionProps {
  heading?: string;
  caption?: string;
  children: ReactNode;
}

export function Section({ heading, caption, children }: ISectionProps): ReactElement {
  return (
    <View className="gap-2">
      {heading && (
        <AppText
          role="heading"
          aria-level={2}
          variant="overline"
          color="secondary"
          className="px-4 pt-2"
        >
          {heading}
        </AppText>
      )}
      {children}
      {caption && (
        <AppText variant="caption" color="secondary" className="px-4">
          {caption}
        </AppText>
      )}
    </View>
  );
}
