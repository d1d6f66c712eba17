import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/rows/Row';

interface ISwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one screen reader stop. */
export function SwitchRow({ label, isOn, onChange }: ISwitchRowProps): ReactElement {
  return (
    <Row label={label} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View
        className={`w-[51px] rounded-full p-0.5 ${isOn ? 'items-end bg-green' : 'items-start bg-hairline'}`}
      >
        <View className="h-[27px] w-[27px] rounded-full bg-switchThumb" />
      </View>
    </Row>
  );
}
