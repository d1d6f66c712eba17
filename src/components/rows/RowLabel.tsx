import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import type { TColorToken } from '@/lib/constants/palettes';

export interface IRowLabelProps {
  label: string;
  labelColor?: TColorToken;
  /** A second, smaller line. */
  detail?: string;
}

const styles = StyleSheet.create({
  singleLine: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
  twoLines: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 }
});

export const RowLabel = memo(function RowLabel({
  label,
  labelColor,
  detail
}: IRowLabelProps): ReactElement {
  if (!detail) {
    return (
      <AppText variant="row" color={labelColor} style={styles.singleLine}>
        {label}
      </AppText>
    );
  }

  return (
    <View style={styles.twoLines}>
      <AppText variant="row" color={labelColor}>
        {label}
      </AppText>
      <AppText variant="caption" color="secondary">
        {detail}
      </AppText>
    </View>
  );
});
