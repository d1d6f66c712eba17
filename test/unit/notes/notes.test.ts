import { commitNoteDrafts, readEditableNote, storeNoteDraft } from '@/services/notes/noteEdits';

import {
  advanceDays,
  createTestDevice,
  getDayPlan,
  restartDevice,
  TODAY
} from '../../support/testDevice';

it('saves a draft to its own day on a launch two days later', () => {
  const device = createTestDevice();
  storeNoteDraft(device, TODAY, 'Bring the folder ');
  advanceDays(device, 2);
  restartDevice(device);
  commitNoteDrafts(device);
  expect(readNote(device, TODAY)).toBe('Bring the folder');
});

it('keeps a draft that is over the limit, whole', () => {
  const device = createTestDevice();
  storeNoteDraft(device, TODAY, 'a'.repeat(281));
  commitNoteDrafts(device);
  expect(readEditableNote(device, TODAY)).toHaveLength(281);
});
