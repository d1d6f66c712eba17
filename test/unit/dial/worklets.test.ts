import { advanceDrag, getDraggedTimes, getDropTimes } from '@/utils/dial/dragging';
import { findLongPressDrag } from '@/utils/dial/dragTargets';
import { buildHandlesPath } from '@/utils/dial/handles';
import { buildWedgePath } from '@/utils/dial/paths';
import { getSpan } from '@/utils/dial/ringPacking';
import { buildShapePath } from '@/utils/dial/shapeGeometry';

// A browser runs any function from a worklet. A phone throws unless that function is a worklet too.
function listPlainFunctions(value) {
  if (typeof value !== 'function') return [];
  return value.__workletHash
    ? Object.values(value.__closure).flatMap(listPlainFunctions)
    : [value.name];
}

it('calls only worklets from the UI thread', () => {
  const entryPoints = [
    advanceDrag,
    buildHandlesPath,
    buildShapePath,
    buildWedgePath,
    findLongPressDrag,
    getDraggedTimes,
    getDropTimes,
    getSpan
  ];
  expect(entryPoints.flatMap(listPlainFunctions)).toEqual([]);
});
