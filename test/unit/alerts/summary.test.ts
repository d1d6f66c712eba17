import { startAlertService } from '@/services/alerts/alertService';
import { updateSettings } from '@/services/edits/settingEdits';
import { storedEntitlementCheck } from '@/storage/storedValues';

import { getAlerts, setCalendarEvent } from '../../support/alertHelpers';
import {
  addItem,
  createTestDevice,
  flushPromises,
  getItem,
  setTime,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';

let device;
beforeEach(() => {
  device = createTestDevice();
});

const addTomorrow = (title, start, end?, fields?) =>
  addItem(device, title, start, end, { dayKey: TOMORROW, ...fields });
const getSummary = async () =>
  (await getAlerts(device)).find(({ id }) => id.startsWith('summary')).body;

it('counts only ticks as done, as things will stand at its time', async () => {
  addItem(device, 'Ended', '14:00', '15:00');
  addItem(device, 'Ticked', '22:00', '23:00', { done: true });
  addItem(device, 'Running', '20:30', '21:30');
  addTomorrow('Run', '07:00', '07:45');
  expect(await getSummary()).toBe(
    '1 done, 1 passed, 1 remaining. Tomorrow starts with Run at 07:00.'
  );
});

it('leaves out a zero, except for remaining', async () => {
  addItem(device, 'Ended', '14:00', '15:00');
  expect(await getSummary()).toBe('1 passed, 0 remaining. Nothing is planned for tomorrow.');
});

it('is one sentence after another in Japanese', async () => {
  updateSettings(device, { language: 'ja' });
  addItem(device, 'Ended', '14:00', '15:00');
  expect(await getSummary()).toBe('経過1件、残り0件。明日の予定はありません。');
});

it('counts a night once', async () => {
  addItem(device, 'Sleep', '23:00', '07:00', { dayKey: '2027-01-06' });
  addItem(device, 'Sleep', '23:00', '07:00');
  expect(await getSummary()).toMatch(/^1 remaining\./);
});

describe('a night shift', () => {
  beforeEach(() => addItem(device, 'Shift', '19:00', '07:00'));

  function tickShift(isoInstant) {
    setTime(device, isoInstant);
    updateItem(device, getItem(device, 'Shift'), { done: true });
  }

  it('is done in the summary that follows its tick', async () => {
    tickShift(`${TOMORROW}T07:05:00Z`);
    expect(await getSummary()).toMatch(/^1 done, 0 remaining\./);
  });

  it('is not done again the day after a summary counted its tick', async () => {
    tickShift(`${TODAY}T20:00:00Z`);
    setTime(device, `${TOMORROW}T12:00:00Z`);
    expect(await getSummary()).toMatch(/^0 remaining\./);
  });

  it('is remaining in a summary that comes before its end', async () => {
    updateSettings(device, { summaryMin: 6 * 60 });
    expect(await getSummary()).toMatch(/^1 remaining\./);
  });
});

it('does not count a calendar event', async () => {
  setCalendarEvent(device, 'Board meeting', '14:00', '15:00');
  expect(await getSummary()).toMatch(/^0 remaining\./);
});

describe("tomorrow's first item", () => {
  it('is never one that is ticked', async () => {
    addTomorrow('Run', '07:00', '07:45', { done: true });
    addTomorrow('Lunch', '12:00', '13:00');
    expect(await getSummary()).toContain('starts with Lunch at 12:00');
  });

  it('can be a calendar event, without its title', async () => {
    setCalendarEvent(device, 'Board meeting', '09:00', '10:00', TOMORROW);
    addTomorrow('Lunch', '12:00', '13:00');
    expect(await getSummary()).toContain('starts with a calendar event at 09:00');
  });

  it('is not the night when anything else is planned', async () => {
    addTomorrow('Sleep', '23:00', '07:00');
    addTomorrow('Meds', '23:15');
    expect(await getSummary()).toContain('starts with Meds at 23:15');
  });

  it('is not sleep that starts after midnight', async () => {
    addTomorrow('Sleep', '01:30', '08:30');
    addTomorrow('Lecture', '10:15', '11:45');
    expect(await getSummary()).toContain('starts with Lecture at 10:15');
  });

  it('is not the next night on a day that begins in the last one', async () => {
    addItem(device, 'Sleep', '23:00', '07:00');
    addTomorrow('Sleep', '23:00', '07:00');
    expect(await getSummary()).toContain('Tomorrow is free from 07:00 to 23:00.');
  });

  it('is not the next night after sleep that starts after midnight', async () => {
    addTomorrow('Sleep', '00:30', '08:00');
    addTomorrow('Sleep', '23:00', '07:00');
    expect(await getSummary()).toContain('Tomorrow is free from 08:00 to 23:00.');
  });

  it('is a night shift when the day holds nothing else', async () => {
    addTomorrow('Shift', '22:00', '06:00');
    expect(await getSummary()).toContain('starts with Shift at 22:00');
  });
});

describe("the trial's end", () => {
  const listMentions = (alerts) =>
    alerts.flatMap(({ body, payload }) =>
      body.includes('trial') ? `${payload.wallTime} ${body.match(/Your.*/)}` : []
    );

  it.each([
    ['10:30', '2027-01-09T21:00 Your free trial ends tomorrow at 10:30.'],
    ['22:15', '2027-01-10T21:00 Your free trial ends today at 22:15.']
  ])('is in the last summary alone after a first launch at %s', async (time, expected) => {
    device = createTestDevice({ isPaid: false, now: `2027-01-07T${time}:00Z` });
    expect(listMentions(await getAlerts(device))).toEqual([expected]);
  });

  it('is withdrawn by a purchase', async () => {
    device = createTestDevice({ isPaid: false });
    const stopService = startAlertService(device);
    await flushPromises();
    storedEntitlementCheck.write(device.database, {
      product: 'lifetime',
      expiresAt: null,
      checkedAt: 0
    });
    await flushPromises();
    stopService();
    expect(listMentions(await device.platform.notifier.pending())).toEqual([]);
  });
});
