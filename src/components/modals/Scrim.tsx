import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

/** Dims what is behind a sheet or a dialog. Assistive technology uses the Close button instead. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="absolute inset-0 bg-scrim"
      onPress={onPress}
    />
  );
}
