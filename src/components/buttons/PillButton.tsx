import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useTheme } from '@/hooks/useTheme';

const TONES = {
  primary: { className: 'bg-accent px-5', textColor: 'onFill' },
  secondary: { className: 'bg-field px-4', textColor: 'accent' },
  destructive: { className: 'bg-field px-4', textColor: 'red' },
  link: { className: 'px-2', textColor: 'accent' },
  disabled: { className: 'bg-field px-5', textColor: 'secondary' }
} as const;

export interface IPillButtonProps {
  label: string;
  tone?: Exclude<keyof typeof TONES, 'disabled'>;
  isDisabled?: boolean;
  isBusy?: boolean;
  isLarge?: boolean;
  className?: string;
  onPress: () => void;
}

export function PillButton({
  label,
  tone = 'secondary',
  isDisabled,
  isBusy,
  isLarge,
  className = '',
  onPress
}: IPillButtonProps): ReactElement {
  const { palette } = useTheme();
  const { className: toneClassName, textColor } = TONES[isDisabled ? 'disabled' : tone];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-[26px] py-2 ${isLarge ? 'min-h-[52px]' : 'min-h-[45px]'} ${toneClassName} ${className}`}
      onPress={onPress}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[textColor]} />}
      <AppText variant="label" color={textColor} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
