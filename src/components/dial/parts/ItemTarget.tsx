import { memo, type ReactElement } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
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
      className="absolute rounded-full"
      style={getBoxAround({ x, y }, side, side, scale)}
      onPress={() => onPress(itemId)}
    />
  );
});
