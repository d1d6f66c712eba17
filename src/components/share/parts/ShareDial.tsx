import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DialCanvas } from '@/components/dial/DialCanvas';
import { DialGlow } from '@/components/dial/DialGlow';
import { DialTrack } from '@/components/dial/DialTrack';
import { FigureText } from '@/components/dial/FigureText';
import { HourLabels } from '@/components/dial/HourLabels';
import { ItemShape } from '@/components/dial/ItemShape';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { CENTER_RADIUS, DIAL_SIZE } from '@/lib/constants/dial';
import type { IOccurrence } from '@/lib/types/occurrences';
import { layOutStraightLabel } from '@/utils/dial/arcLabels';
import { getShapeCenter, getShapeSize } from '@/utils/dial/hitTesting';
import { packRings } from '@/utils/dial/ringPacking';
import { getBoxAround } from '@/utils/dial/viewCoordinates';
import { getEndMin } from '@/utils/items/itemTimes';

/** A picture has no "now", so every arc is solid. Words are views, which every capture renders. */
export function ShareDial({ items, size }: { items: IOccurrence[]; size: number }): ReactElement {
  const { getText } = useLocalizer();
  const { placements } = packRings(items);
  const scale = size / DIAL_SIZE;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <DialGlow center={{ x: 0, y: 0 }} />
      <DialCanvas>
        <DialTrack />
        {placements.map(({ item, ringIndex }) => (
          <ItemShape
            key={item.id}
            startMin={item.startMin}
            endMin={item.endMin}
            color={item.color}
            ringIndex={ringIndex}
            state="current"
          />
        ))}
      </DialCanvas>
      <HourLabels scale={scale} />
      {placements.map((placement) => {
        const { item, ringIndex } = placement;
        const label = layOutStraightLabel(item.title, item.startMin, getEndMin(item), ringIndex);
        if (!label) return null;

        const { length, width } = getShapeSize(placement);
        const box = getBoxAround(getShapeCenter(placement), length, width, scale);
        return (
          <View
            key={item.id}
            className="absolute items-center justify-center"
            style={[box, { transform: [{ rotate: `${label.rotation}rad` }] }]}
          >
            <AppText
              variant="label"
              color="onFill"
              allowFontScaling={false}
              style={{ fontSize: label.fontSize * scale }}
            >
              {label.text}
            </AppText>
          </View>
        );
      })}
      <FigureText
        text={getText('dial.itemCount', { count: items.length })}
        maxWidth={2 * CENTER_RADIUS}
        scale={scale}
      />
    </View>
  );
}
