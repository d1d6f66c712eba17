import { countCircleColumns } from '@/utils/routines/circleColumns';

it.each([
  [8, 358, 8],
  [8, 328, 4],
  [8, 288, 4],
  [9, 358, 5],
  [7, 328, 7],
  [7, 288, 4],
  [56, 448, 7],
  [3, 328, 7],
  [8, 0, 1]
])('lays %i days out in %i points as %i columns', (dayCount, width, expected) => {
  expect(countCircleColumns(dayCount, width)).toBe(expected);
});
