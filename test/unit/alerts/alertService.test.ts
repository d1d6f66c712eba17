import { alertStatusAtom } from '@/atoms/alerts';
import { isAppActiveAtom } from '@/atoms/clock';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { formatTime24 } from '@/i18n/localizer';
import { startAlertService } from '@/services/alerts/alertService';

import { addItem, createTestDevice, getItem, TODAY, TOMORROW } from '../../support/testDevice';

const finishRefills = () => jest.advanceTimersByTimeAsync(60_000);

let device;
let notifier;
beforeEach(async () => {
  jest.useFakeTimers();
  device = createTestDevice();
  notifier = device.platform.notifier;
  notifier.currentPermission = 'undetermined';
  startAlertService(device);
  await finishRefills();
});
afterEach(() => jest.useRealTimers());

it('keeps the nearest 60 of 200 alerts through edits made during refills', async () => {
  const { schedule } = notifier;
  notifier.schedule = (...alert) =>
    new Promise((resolve) => setTimeout(resolve, 5)).then(() => schedule(...alert));
  const titles = Array.from({ length: 200 }, (_, index) => `Reminder ${index}`);

  for (let index = titles.length - 1; index >= 0; index--) {
    addItem(device, titles[index], formatTime24(660 + index));
    await jest.advanceTimersByTimeAsync(20);
  }
  await finishRefills();

  expect((await notifier.pending()).map(({ title }) => title)).toEqual([
    ...titles.slice(0, 60),
    'Keep your alerts coming'
  ]);
  expect(notifier.peakPendingCount).toBeLessThanOrEqual(64);
});

it('makes no call for an edit that changes no alert', async () => {
  addItem(device, 'Pills', '12:00');
  await finishRefills();
  notifier.calls = [];
  addItem(device, 'Past', '08:00');
  await finishRefills();
  expect(notifier.calls).toEqual([]);
});

it('does not ask for permission before an alerting save', async () => {
  addItem(device, 'Silent', '12:00', undefined, { alerts: false });
  await finishRefills();
  expect(notifier.calls).toEqual([]);
});

it('does not ask for permission when the app is backgrounded and resumed', async () => {
  device.store.set(isAppActiveAtom, false);
  device.store.set(isAppActiveAtom, true);
  await finishRefills();
  expect(notifier.calls).toEqual([]);
});

it('refills without a timer when the app is backgrounded directly after an edit', async () => {
  notifier.currentPermission = 'granted';
  addItem(device, 'Pills', '12:00');
  device.store.set(isAppActiveAtom, false);
  await jest.advanceTimersByTimeAsync(0);
  expect((await notifier.pending())[0].title).toBe('Pills');
});

it('asks for permission once, and reports a denial', async () => {
  notifier.promptAnswer = 'denied';
  addItem(device, 'First', '12:00');
  await finishRefills();
  addItem(device, 'Second', '13:00');
  await finishRefills();
  expect([notifier.calls, device.store.get(alertStatusAtom).permission]).toEqual([
    ['requestPermission'],
    'denied'
  ]);
});

it('reports a failure to schedule', async () => {
  notifier.schedule = () => Promise.reject(new Error('Scheduling failed'));
  addItem(device, 'Pills', '12:00');
  await finishRefills();
  expect(device.store.get(alertStatusAtom).hasFailed).toBe(true);
});

it('selects the day of a tapped alert', () => {
  notifier.emitResponse({ action: 'open', payload: { dayKey: TOMORROW } });
  expect(device.store.get(selectedDayKeyAtom)).toBe(TOMORROW);
});

it('marks an item done from its alert', () => {
  addItem(device, 'Run', '10:00', '11:00');
  notifier.emitResponse({
    action: 'done',
    payload: { dayKey: TODAY, itemId: getItem(device, 'Run').id }
  });
  expect(getItem(device, 'Run').done).toBe(true);
});
