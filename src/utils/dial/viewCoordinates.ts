import { DIAL_SIZE } from '@/lib/constants/dial';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import type { IPoint } from '@/utils/dial/polar';

// `scale` is the number of points per dial unit.

// A box of this size stays inside the center's radius.
const CENTER_BOX = { width: 116, height: 78 };

interface IBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Converts a position in the dial's view to dial units. */
export function convertToDialPoint(x: number, y: number, scale: number): IPoint {
  'worklet';
  return { x: x / scale - DIAL_SIZE / 2, y: y / scale - DIAL_SIZE / 2 };
}

/** Converts a box around `center`, in dial units, to a layout in the dial's view. */
export function getBoxAround(center: IPoint, width: number, height: number, scale: number): IBox {
  return {
    left: (DIAL_SIZE / 2 + center.x - width / 2) * scale,
    top: (DIAL_SIZE / 2 + center.y - height / 2) * scale,
    width: width * scale,
    height: height * scale
  };
}

export function getCenterBox(scale: number): IBox {
  const height = Math.max(CENTER_BOX.height, TOUCH_TARGET_SIZE / scale);
  return getBoxAround({ x: 0, y: 0 }, CENTER_BOX.width, height, scale);
}
