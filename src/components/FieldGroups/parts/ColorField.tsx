import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { ITEM_COLORS, type TItemColor } from '@/lib/constants/palettes';

interface IColorFieldProps {
  label: string;
  selectedColor: TItemColor;
  onChange: (color: TItemColor) => void;
}

export function ColorField({ label, selectedColor, onChange }: IColorFieldProps): ReactElement {
  const { getText } = useLocalizer();
  const { palette } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row px-[3px]">
      {ITEM_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={getText(`colors.${color}`)}
          aria-checked={color === selectedColor}
          className="h-[50px] flex-1 items-center justify-center"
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
