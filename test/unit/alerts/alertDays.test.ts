import { createAlertDayFilter } from '@/services/alerts/alertDays';

import { createDeviceWithoutSummary, listAlerts } from '../../support/alertHelpers';
import { addItem, addRoutine, getItem, moveItem, TOMORROW } from '../../support/testDevice';

let device;
beforeEach(() => {
  device = createDeviceWithoutSummary();
});

it('skips a day that holds only a routine without alerts', () => {
  addRoutine(device, { alerts: false });
  expect(createAlertDayFilter(device)(TOMORROW)).toBe(false);
});

it('schedules an item that was moved to an otherwise empty day', async () => {
  addItem(device, 'Pills', '22:00');
  moveItem(device, getItem(device, 'Pills'), '2027-06-01');
  expect(await listAlerts(device)).toEqual(['06-01T22:00 Pills']);
});

it('schedules the end of a split task on an otherwise empty day', async () => {
  addItem(device, 'Ferry', '22:00', '06:00', { dayKey: '2027-06-01' });
  expect(await listAlerts(device)).toEqual(['06-01T22:00 Ferry', '06-02T06:00 Ferry ended']);
});
