import { readFileSync } from 'node:fs';

import { getAnytimeSummaryAtom } from '@/atoms/replanning';
import { settingsAtom } from '@/atoms/settings';
import { listDayKeys } from '@/utils/dayKeys';

import storedVersion2 from '../../fixtures/storageVersion2.json';
import { restoreText } from '../../support/backups';
import { createTestDevice, listDay, loadStorage, readNote, TODAY } from '../../support/testDevice';

const EXPECTED_CONTENT = {
  days: [
    ['Café 09:00', 'Shift 12:00-13:00', 'Sleep 23:00-24:00'],
    ['Sleep 00:00-07:00', 'Cover 12:00-13:00', 'Dentist 14:00-14:45'],
    ['Club 18:00-19:00'],
    [],
    ['Rent 10:00'],
    ['Shift 12:00-13:00']
  ],
  untimedTitles: ['Stamps'],
  note: 'Bring the folder',
  theme: 'light'
};

function readContent(device) {
  const { firstItems } = device.store.get(getAnytimeSummaryAtom(TODAY));
  return {
    days: listDayKeys(TODAY, 6).map((dayKey) => listDay(device, dayKey)),
    untimedTitles: firstItems.map(({ title }) => title),
    note: readNote(device),
    theme: device.store.get(settingsAtom).theme
  };
}

it('opens data stored in format version 2', () => {
  const device = createTestDevice();
  loadStorage(device, storedVersion2);
  expect(readContent(device)).toEqual(EXPECTED_CONTENT);
});

it('restores a backup in format version 2', async () => {
  const device = createTestDevice();
  await restoreText(device, readFileSync('test/fixtures/backupVersion2.json', 'utf8'));
  expect(readContent(device)).toEqual(EXPECTED_CONTENT);
});
