import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { FULL_RADIUS } from '@/lib/constants/layout';
import type { IPoint } from '@/utils/dial/polar';
import { getBoxAround } from '@/utils/dial/viewCoordinates';

interface IItemTargetProps extends IPoint {
  itemId: string;
  label: string;
  /** In dial units, like `x` and `y`. */
  side: number;
  scale: number;
  onPress: (itemId: string) => void;
}

const styles = StyleSheet.create({ target: { position: 'absolute', borderRadius: FULL_RADIUS } });

/** An item's button. Its props are primitives, so it renders only when it changes. */
export const ItemTarget = memo(function ItemTarget({
  itemId,
  label,
  x,
  y,
  side,
  scale,
  onPress
}: IItemTargetProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, getBoxAround({ x, y }, side, side, scale)]}
      onPress={() => onPress(itemId)}
    />
  );
});
