import { commitNoteDrafts, readEditableNote } from '@/services/notes/noteEdits';

import {
  advanceDays,
  createTestDevice,
  readNote,
  restartDevice,
  TODAY,
  typeNote
} from '../../support/testDevice';

it('saves a draft to its own day on a launch two days later', () => {
  const device = createTestDevice();
  typeNote(device, 'Bring the folder ');
  advanceDays(device, 2);
  restartDevice(device);
  commitNoteDrafts(device);
  expect(readNote(device, TODAY)).toBe('Bring the folder');
});

it('keeps a draft that is over the limit, whole', () => {
  const device = createTestDevice();
  typeNote(device, 'a'.repeat(281));
  commitNoteDrafts(device);
  expect(readEditableNote(device, TODAY).text).toHaveLength(281);
});
