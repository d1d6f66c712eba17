import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type TIconName } from '@/components/AppIcon';
import { type ITouchableProps, Touchable } from '@/components/buttons/Touchable';
import { type IRowLabelProps, RowLabel } from '@/components/rows/RowLabel';
import { AppText } from '@/components/text/AppText';
import type { TColorToken } from '@/lib/constants/palettes';

type TPressProps = Pick<
  ITouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'disabled' | 'onPress'
>;

interface IRowProps extends IRowLabelProps, Partial<TPressProps> {
  leading?: ReactNode;
  value?: string;
  /** Also sets the value in heavy rounded type. */
  valueColor?: TColorToken;
  icon?: TIconName;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    minHeight: 50,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16
  },
  value: { maxWidth: '60%', paddingVertical: 12, textAlign: 'right' }
});

export function Row({
  leading,
  label,
  labelColor,
  detail,
  value,
  valueColor,
  icon,
  children,
  onPress,
  ...touchableProps
}: IRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <RowLabel label={label} labelColor={labelColor} detail={detail} />
      {Boolean(value) && (
        <AppText
          variant={valueColor ? 'label' : 'row'}
          color={valueColor ?? 'secondary'}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {children}
      {icon && <AppIcon name={icon} size={18} color={labelColor ?? 'secondary'} />}
    </>
  );

  if (!onPress)
    return (
      <View cssInterop={false} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable style={styles.row} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
}
