import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function ChipRow(viewProps: ViewProps): ReactElement {
  return <View className="min-h-11 flex-row flex-wrap gap-x-1.5 py-1.5" {...viewProps} />;
}
