import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon, type TIconName } from '@/components/AppIcon';
import { type ITouchableProps, Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useTheme } from '@/hooks/useTheme';
import type { TColorToken } from '@/lib/constants/palettes';

interface IChipProps extends Partial<
  Pick<ITouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'onPress'>
> {
  label: string;
  color?: TColorToken;
  icon?: TIconName;
}

/** A 24-point outlined label inside a 44-point target. */
export function Chip({
  label,
  color,
  icon,
  onPress,
  ...accessibilityProps
}: IChipProps): ReactElement {
  const { palette } = useTheme();
  const outline = (
    <View
      className="min-h-6 flex-row items-center justify-center gap-1 rounded-2xl border px-[9px]"
      style={{ borderColor: palette[color ?? 'hairline'] }}
    >
      <AppText variant="chip" color={color ?? 'secondary'} className="shrink">
        {label}
      </AppText>
      {icon && <AppIcon name={icon} size={13} color={color ?? 'secondary'} />}
    </View>
  );

  const className = '-my-1.5 min-h-11 min-w-11 max-w-full justify-center py-2.5';
  if (!onPress) return <View className={className}>{outline}</View>;
  return (
    <Touchable className={className} onPress={onPress} {...accessibilityProps}>
      {outline}
    </Touchable>
  );
}
