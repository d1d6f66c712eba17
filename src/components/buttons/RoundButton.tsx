import type { ReactElement } from 'react';

import { AppIcon, type TIconName } from '@/components/AppIcon';
import { type ITouchableProps, Touchable } from '@/components/buttons/Touchable';

const TONES = {
  plain: { className: '', iconColor: 'text' },
  quiet: { className: '', iconColor: 'secondary' },
  filled: { className: 'bg-field', iconColor: 'text' },
  primary: { className: 'bg-accent', iconColor: 'onFill' },
  disabled: { className: 'bg-field', iconColor: 'hairline' }
} as const;

interface IRoundButtonProps extends Pick<ITouchableProps, 'ref' | 'onPress'> {
  icon: TIconName;
  label: string;
  tone?: Exclude<keyof typeof TONES, 'disabled'>;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  tone = 'plain',
  isDisabled,
  ...touchableProps
}: IRoundButtonProps): ReactElement {
  const { className, iconColor } = TONES[isDisabled ? 'disabled' : tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={`h-[45px] w-[45px] items-center justify-center rounded-full ${className}`}
      {...touchableProps}
    >
      <AppIcon name={icon} color={iconColor} />
    </Touchable>
  );
}
