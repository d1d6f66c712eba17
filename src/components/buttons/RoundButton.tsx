import type { ReactElement } from 'react';

import { AppIcon, type TIconName } from '@/components/AppIcon';
import { type ITouchableProps, Touchable } from '@/components/buttons/Touchable';

export const ROUND_BUTTON_SIZE = 45;

const TONES = {
  plain: { className: '', iconColor: 'text' },
  quiet: { className: '', iconColor: 'secondary' },
  filled: { className: 'bg-field', iconColor: 'text' },
  primary: { className: 'bg-accent', iconColor: 'onFill' },
  disabled: { className: 'bg-field', iconColor: 'separator' }
} as const;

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
  const { className, iconColor } = TONES[isDisabled ? 'disabled' : tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: size, height: size }}
      {...touchableProps}
    >
      <AppIcon name={icon} color={iconColor} />
    </Touchable>
  );
}
