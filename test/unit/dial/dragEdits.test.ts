import { noticeAtom } from '@/atoms/notice';
import { saveDraggedTimes } from '@/services/dial/dragEdits';

import { addItem, createTestDevice, getItem } from '../../support/testDevice';

it.each([
  ['a move', 22, 30, /^Moved$/],
  ['a resize', 22, 31, /^Saved$/],
  ['a move off the day', 25, 33, /^Saved for Fri,? 8 Jan$/]
])('reports %s of a night', (_, startHour, endHour, expected) => {
  const device = createTestDevice();
  addItem(device, 'Sleep', '23:00', '07:00');
  saveDraggedTimes(device, getItem(device, 'Sleep'), {
    startMin: startHour * 60,
    endMin: endHour * 60
  });
  expect(device.store.get(noticeAtom).text).toMatch(expected);
});
