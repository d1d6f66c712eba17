import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon, type TIconName } from '@/components/AppIcon';
import { type ITouchableProps, Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import type { TColorToken } from '@/lib/constants/palettes';

interface IRowProps extends Partial<
  Pick<ITouchableProps, 'role' | 'aria-checked' | 'aria-expanded' | 'disabled' | 'onPress'>
> {
  label: string;
  labelColor?: TColorToken;
  value?: string;
  icon?: TIconName;
  children?: ReactNode;
}

export function Row({
  label,
  labelColor,
  value,
  icon,
  children,
  onPress,
  ...touchableProps
}: IRowProps): ReactElement {
  const className = 'min-h-[50px] flex-row items-center gap-2 px-4';
  const content = (
    <>
      <AppText variant="row" color={labelColor} className="shrink grow py-3">
        {label}
      </AppText>
      {value && (
        <AppText variant="row" color="secondary" className="max-w-[60%] py-3 text-right">
          {value}
        </AppText>
      )}
      {children}
      {icon && <AppIcon name={icon} size={18} color={labelColor ?? 'secondary'} />}
    </>
  );

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable className={className} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
}
