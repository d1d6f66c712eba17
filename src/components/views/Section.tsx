import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SectionHeading } from '@/components/text/SectionHeading';

export interface ISectionProps {
  heading?: string;
  caption?: string;
  children: ReactNode;
}

export function Section({ heading, caption, children }: ISectionProps): ReactElement {
  return (
    <View className="gap-2">
      {heading && <SectionHeading text={heading} />}
      {children}
      {caption && (
        <AppText variant="caption" color="secondary" className="px-4">
          {caption}
        </AppText>
      )}
    </View>
  );
}
