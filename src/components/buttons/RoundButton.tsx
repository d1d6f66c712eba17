import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, type TIconName } from '@/components/AppIcon';
import { type ITouchableProps, Touchable } from '@/components/buttons/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { FULL_RADIUS } from '@/lib/constants/layout';

export const ROUND_BUTTON_SIZE = 45;

const TONES = {
  plain: { fillColor: undefined, iconColor: 'text' },
  quiet: { fillColor: undefined, iconColor: 'secondary' },
  filled: { fillColor: 'field', iconColor: 'text' },
  primary: { fillColor: 'accent', iconColor: 'onFill' },
  disabled: { fillColor: 'field', iconColor: 'separator' }
} as const;

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: FULL_RADIUS }
});

interface IRoundButtonProps extends Pick<ITouchableProps, 'ref' | 'onPress'> {
  icon: TIconName;
  label: string;
  tone?: Exclude<keyof typeof TONES, 'disabled'>;
  /** The diameter in points. */
  size?: number;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  tone = 'plain',
  size = ROUND_BUTTON_SIZE,
  isDisabled,
  ...touchableProps
}: IRoundButtonProps): ReactElement {
  const { palette } = useTheme();
  const { fillColor, iconColor } = TONES[isDisabled ? 'disabled' : tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: fillColor && palette[fillColor] }
      ]}
      {...touchableProps}
    >
      <AppIcon name={icon} color={iconColor} />
    </Touchable>
  );
}
