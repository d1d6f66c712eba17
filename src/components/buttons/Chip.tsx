import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon, type TIconName } from '@/components/AppIcon';
import { type ITouchableProps, Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useTheme } from '@/hooks/useTheme';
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
      className="min-h-7 flex-row items-center justify-center gap-1 rounded-2xl border px-2.5"
      style={{ borderColor: palette[color ?? 'separator'] }}
    >
      {dotColor && (
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: palette[dotColor] }} />
      )}
      {leadingIcon && <AppIcon name={leadingIcon} size={14} color={contentColor} />}
      <AppText
        variant="chip"
        color={contentColor}
        numberOfLines={isSingleLine ? 1 : undefined}
        className="shrink"
      >
        {label}
      </AppText>
      {icon && <AppIcon name={icon} size={13} color={contentColor} />}
    </View>
  );

  const className = 'min-h-11 min-w-11 max-w-full shrink justify-center py-1';
  if (!onPress) return <View className={className}>{outline}</View>;
  return (
    <Touchable className={className} onPress={onPress} {...accessibilityProps}>
      {outline}
    </Touchable>
  );
}
