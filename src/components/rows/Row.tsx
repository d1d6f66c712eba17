import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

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
  const className = 'min-h-[50px] max-w-full grow flex-row items-center gap-2 px-4';
  const content = (
    <>
      {leading}
      <RowLabel label={label} labelColor={labelColor} detail={detail} />
      {Boolean(value) && (
        <AppText
          variant={valueColor ? 'label' : 'row'}
          color={valueColor ?? 'secondary'}
          className="max-w-[60%] py-3 text-right"
        >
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
