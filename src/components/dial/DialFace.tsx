import { type ReactElement, type ReactNode, useId } from 'react';
import { View } from 'react-native';

import { useEntryKeys } from '@/hooks/dial/useEntryKeys';
import { type IDialEntry, isTitleInWedges } from '@/utils/dial/dialLayout';

import { DialCanvas } from './parts/DialCanvas';
import { DialTitle } from './parts/DialTitle';
import { DialTrack } from './parts/DialTrack';
import { HourLabels } from './parts/HourLabels';
import { ItemMarks } from './parts/ItemMarks';
import { ItemShape } from './parts/ItemShape';
import { WedgeGradient } from './parts/WedgeGradient';

interface IDialFaceProps {
  entries: IDialEntry[];
  /** The number of points per dial unit. */
  scale: number;
  titleTestId?: string;
  /** SVG elements, drawn above the shapes and below the titles. */
  children?: ReactNode;
}

/** The track, shapes, wedges and titles, as both the screen and the share picture draw them. */
export function DialFace({ entries, scale, titleTestId, children }: IDialFaceProps): ReactElement {
  const gradientIdPrefix = useId();
  const keys = useEntryKeys(entries);
  const colors = new Set(entries.map(({ item }) => item.color));
  const outermostFirst = [...entries].sort((first, second) => first.ringIndex - second.ringIndex);
  const currentEntries = entries.filter(({ appearance }) => appearance === 'current');

  return (
    <View className="absolute inset-0 items-center justify-center">
      <DialCanvas>
        {[...colors].map((color) => (
          <WedgeGradient key={color} id={gradientIdPrefix + color} color={color} />
        ))}
        <DialTrack />
        {outermostFirst.map(({ item, ringIndex, appearance }) => (
          <ItemShape
            key={keys.get(item.id)}
            startMin={item.startMin}
            endMin={item.endMin}
            color={item.color}
            ringIndex={ringIndex}
            appearance={appearance}
            gradientId={gradientIdPrefix + item.color}
          />
        ))}
        <ItemMarks entries={entries} />
        {children}
      </DialCanvas>
      <HourLabels scale={scale} />
      {entries.map((entry) => (
        <DialTitle
          key={keys.get(entry.item.id)}
          layout={entry.titleLayout}
          color={entry.item.color}
          // A running task's wedge has too little contrast with gray or colored text.
          appearance={isTitleInWedges(entry, currentEntries) ? 'current' : entry.appearance}
          scale={scale}
          testID={titleTestId}
        />
      ))}
    </View>
  );
}
