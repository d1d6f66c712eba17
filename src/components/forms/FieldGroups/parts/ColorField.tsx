import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { ITEM_COLORS, type TItemColor } from '@/lib/constants/palettes';

// In a narrower window, eight 44-point targets need two rows.
const MIN_SINGLE_ROW_WIDTH = 390;

interface IColorFieldProps {
  selectedColor: TItemColor;
  onChange: (color: TItemColor) => void;
}

export function ColorField({ selectedColor, onChange }: IColorFieldProps): ReactElement {
  const { getText } = useLocalizer();
  const { palette } = useTheme();
  const { width } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={getText('item.color')}
      className="flex-row flex-wrap px-[3px]"
    >
      {ITEM_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={getText(`colors.${color}`)}
          aria-checked={color === selectedColor}
          className={`h-[50px] items-center justify-center ${width < MIN_SINGLE_ROW_WIDTH ? 'w-1/4' : 'flex-1'}`}
          onPress={() => onChange(color)}
        >
          <View
            className="h-7 w-7 rounded-full border-2 p-[3px]"
            style={{ borderColor: palette[color] }}
          >
            {color === selectedColor && (
              <View className="flex-1 rounded-full" style={{ backgroundColor: palette[color] }} />
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
