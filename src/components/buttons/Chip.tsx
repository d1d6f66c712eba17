import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type TIconName } from '@/components/AppIcon';
import { type ITouchableProps, Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useTheme } from '@/hooks/useTheme';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import type { TColorToken } from '@/lib/constants/palettes';

interface IChipProps extends Partial<
  Pick<ITouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'onPress'>
> {
  label: string;
  color?: TColorToken;
  isSelected?: boolean;
  dotColor?: TColorToken;
  leadingIcon?: TIconName;
  /** Follows the label. */
  icon?: TIconName;
  /** Shortens the label with an ellipsis where it would wrap. */
  isSingleLine?: boolean;
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: 2
  },
  outline: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 16
  },
  label: { flexShrink: 1 }
});

/** A 28-point outlined label inside a 44-point target. */
export function Chip({
  label,
  isSelected,
  color = isSelected ? 'accent' : undefined,
  dotColor,
  leadingIcon,
  icon,
  isSingleLine,
  onPress,
  ...accessibilityProps
}: IChipProps): ReactElement {
  const { palette } = useTheme();
  const contentColor = color ?? 'secondary';
  const outline = (
    <View
      cssInterop={false}
      style={[styles.outline, { borderColor: palette[color ?? 'separator'] }]}
    >
      {dotColor && (
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: palette[dotColor] }} />
      )}
      {leadingIcon && <AppIcon name={leadingIcon} size={14} color={contentColor} />}
      <AppText
        variant="chip"
        color={contentColor}
        numberOfLines={isSingleLine ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
      {icon && <AppIcon name={icon} size={13} color={contentColor} />}
    </View>
  );

  if (!onPress) return <View style={styles.target}>{outline}</View>;
  return (
    <Touchable style={styles.target} onPress={onPress} {...accessibilityProps}>
      {outline}
    </Touchable>
  );
}
