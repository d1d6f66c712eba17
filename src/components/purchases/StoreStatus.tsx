import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

interface IStoreStatusProps {
  text: string;
  children: ReactNode;
}

/** Stands where the offers would, at their height, while none can be sold. */
export function StoreStatus({ text, children }: IStoreStatusProps): ReactElement {
  return (
    <View
      role="status"
      className="min-h-[302px] items-center justify-center gap-4 rounded-xl bg-field p-6"
    >
      <AppText variant="message" color="secondary">
        {text}
      </AppText>
      {children}
    </View>
  );
}
