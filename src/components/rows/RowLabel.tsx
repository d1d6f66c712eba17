import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import type { TColorToken } from '@/lib/constants/palettes';

export interface IRowLabelProps {
  label: string;
  labelColor?: TColorToken;
  /** A second, smaller line. */
  detail?: string;
}

export const RowLabel = memo(function RowLabel({
  label,
  labelColor,
  detail
}: IRowLabelProps): ReactElement {
  if (!detail) {
    return (
      <AppText variant="row" color={labelColor} className="shrink grow py-3">
        {label}
      </AppText>
    );
  }

  return (
    <View className="shrink grow py-2">
      <AppText variant="row" color={labelColor}>
        {label}
      </AppText>
      <AppText variant="caption" color="secondary">
        {detail}
      </AppText>
    </View>
  );
});
