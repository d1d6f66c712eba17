import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function ChipRow({ className = '', ...viewProps }: ViewProps): ReactElement {
  return <View className={`min-h-11 flex-row flex-wrap gap-x-1.5 ${className}`} {...viewProps} />;
}
