import { copyDay } from '@/services/month/copyDay';

import {
  addItem,
  addRoutine,
  createTestDevice,
  getItem,
  listDay,
  TODAY,
  TOMORROW
} from '../../support/testDevice';

let device;
beforeEach(() => {
  device = createTestDevice();
});

it('adds nothing when a day is copied twice', () => {
  addItem(device, 'Shift', '06:00', '14:00');
  copyDay(device, TODAY, [TOMORROW]);
  copyDay(device, TODAY, [TOMORROW]);
  expect(listDay(device, TOMORROW)).toEqual(['Shift 06:00-14:00']);
});

it('does not duplicate a routine that the target already has', () => {
  addRoutine(device);
  copyDay(device, TODAY, [TOMORROW]);
  expect(listDay(device, TOMORROW)).toEqual(['Coffee 08:00-08:30']);
});

it('clears the done mark of a copy', () => {
  addItem(device, 'Shift', '06:00', '14:00', { done: true });
  copyDay(device, TODAY, [TOMORROW]);
  expect(getItem(device, 'Shift', TOMORROW).done).toBe(false);
});

it('copies the second half of a night shift to the following day', () => {
  addItem(device, 'Shift', '22:00', '06:00');
  copyDay(device, TODAY, ['2027-01-12']);
  expect(listDay(device, '2027-01-13')).toEqual(['Shift 00:00-06:00']);
});
