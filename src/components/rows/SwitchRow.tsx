import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { markTouchHandledAtom } from '@/atoms/touchShield';
import { type IRowLabelProps, RowLabel } from '@/components/rows/RowLabel';
import { useTheme } from '@/hooks/useTheme';

interface ISwitchRowProps extends IRowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The system's switch. A tap on the label toggles it too, and a screen reader stops only once. */
export function SwitchRow({ isOn, onChange, ...labelProps }: ISwitchRowProps): ReactElement {
  const { palette } = useTheme();
  const markTouchHandled = useSetAtom(markTouchHandledAtom);

  function handleToggle(): void {
    markTouchHandled();
    onChange(!isOn);
  }

  return (
    <View className="flex-row items-center pr-4">
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="min-h-[50px] flex-1 flex-row items-center pl-4 pr-2"
        onPress={handleToggle}
      >
        <RowLabel {...labelProps} />
      </Pressable>
      <Switch
        testID="switch"
        // The native switch ignores `aria-label`.
        accessibilityLabel={labelProps.label}
        accessibilityHint={labelProps.detail}
        value={isOn}
        style={{ alignSelf: 'center' }}
        thumbColor={palette.switchThumb}
        trackColor={{ false: palette.separator, true: palette.green }}
        onValueChange={handleToggle}
      />
    </View>
  );
}
