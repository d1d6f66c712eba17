import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Puts rows side by side. They wrap when they do not fit. */
export function SplitRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap">{children}</View>;
}
