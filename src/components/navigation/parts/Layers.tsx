import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isMotionReducedAtom } from '@/atoms/motion';
import { FADE_DURATION_MS } from '@/lib/constants/layout';

export interface ILayer {
  key: string;
  content: ReactElement;
}

/** Stacks full-window layers. A removed layer stays mounted, and inert, while its sheet slides out. */
export function Layers({ layers }: { layers: ILayer[] }): ReactElement[] {
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const [openLayers, setOpenLayers] = useState(layers);
  const [closingLayers, setClosingLayers] = useState<ILayer[]>([]);

  if (layers !== openLayers) {
    const removedLayers = openLayers.filter(({ key }) =>
      layers.every((layer) => layer.key !== key)
    );
    setOpenLayers(layers);
    if (!isMotionReduced) setClosingLayers([...removedLayers, ...closingLayers]);
  }

  useEffect(() => {
    if (closingLayers.length === 0) return;
    const timer = setTimeout(() => setClosingLayers([]), FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [closingLayers]);

  return [...layers, ...closingLayers].map(({ key, content }, index) => (
    <View
      key={key}
      aria-hidden={index !== layers.length - 1}
      collapsable={false}
      pointerEvents={index < layers.length ? undefined : 'none'}
      style={StyleSheet.absoluteFill}
    >
      {content}
    </View>
  ));
}
