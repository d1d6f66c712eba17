import fc from 'fast-check';

import { formatTime24 } from '@/i18n/localizer';
import { updateSettings } from '@/services/edits/settingEdits';
import { applyItemChanges, setItemDone } from '@/services/items/itemEdits';
import { publishWidgetSnapshot, updateLiveActivity } from '@/services/widgets/widgetService';
import { getClockReading } from '@/utils/wallClock';
import { buildWidgetFrames } from '@/utils/widgets/frames';

import { restartWithUnreadEvent, setCalendarEvent } from '../../support/alertHelpers';
import { dayItemsArbitrary } from '../../support/arbitraries';
import { buildWhen } from '../../support/builders';
import {
  addItem,
  createTestDevice,
  deleteItem,
  getItem,
  setTime,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';

describe('a snapshot published on Monday at 22:00', () => {
  let device;
  beforeEach(() => {
    device = createTestDevice({ now: '2027-01-11T22:00:00Z' });
    addItem(device, 'Run', '07:00', '07:45', { dayKey: '2027-01-12' });
  });

  async function getFocusAt(isoInstant, zone = 'UTC') {
    await publishWidgetSnapshot(device);
    return buildWidgetFrames(
      device.platform.widgets.snapshot,
      getClockReading(Date.parse(isoInstant), zone),
      1
    )[0].focus;
  }

  it.each([
    ['that evening', '2027-01-11T23:00:00Z', 'UTC', { title: 'Run', detail: 'Tomorrow 07:00' }],
    ['on Tuesday at 07:10', '2027-01-12T07:10:00Z', 'UTC', { title: 'Run', detail: 'until 07:45' }],
    [
      'at 07:10 in another zone',
      '2027-01-12T12:10:00Z',
      'America/New_York',
      { title: 'Run', detail: 'until 07:45' }
    ],
    [
      'after it has run out',
      '2027-01-18T07:10:00Z',
      'UTC',
      { title: 'Open Halora to update', detail: '' }
    ]
  ])('is right %s', async (_, isoInstant, zone, expected) => {
    expect(await getFocusAt(isoInstant, zone)).toEqual(expected);
  });

  it("is in the user's language", async () => {
    updateSettings(device, { language: 'de' });
    expect((await getFocusAt('2027-01-12T07:10:00Z')).detail).toBe('bis 07:45');
  });
});

describe('the live activity', () => {
  let device;
  beforeEach(async () => {
    device = createTestDevice();
    addItem(device, 'Write', '10:00', '11:00');
    await updateLiveActivity(device);
  });

  async function getLiveTask() {
    await updateLiveActivity(device);
    return device.platform.liveActivity.liveTask;
  }

  it('follows an edit', async () => {
    updateItem(device, getItem(device, 'Write'), {
      title: 'Draft',
      when: buildWhen('10:00', '11:30')
    });
    expect(await getLiveTask()).toMatchObject({
      title: 'Draft',
      endMs: Date.parse(`${TODAY}T11:30:00Z`)
    });
  });

  it('counts down to the real end of a split task', async () => {
    updateItem(device, getItem(device, 'Write'), { when: buildWhen('10:00', '02:00') });
    expect((await getLiveTask()).endMs).toBe(Date.parse(`${TOMORROW}T02:00:00Z`));
  });

  it('shows a calendar event from the first update of a process', async () => {
    await restartWithUnreadEvent(device, 'Board meeting', '10:15', '10:45');
    expect(await getLiveTask()).toMatchObject({ title: 'Board meeting', color: 'neutral' });
  });

  it('logs repeated refusals once', async () => {
    const logError = jest.spyOn(device.platform.logger, 'logError');
    device.platform.liveActivity.showTask = () => Promise.reject(new Error('Disabled'));
    updateItem(device, getItem(device, 'Write'), { title: 'Draft' });
    await updateLiveActivity(device);
    await updateLiveActivity(device);
    expect(logError).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the task ends', () => setTime(device, `${TODAY}T11:00:00Z`)],
    ['the task is deleted', () => deleteItem(device, getItem(device, 'Write'))],
    ['the task is done', () => setItemDone(device, getItem(device, 'Write'), true)],
    ['its setting is off', () => updateSettings(device, { liveActivity: false })]
  ])('ends when %s', async (_, applyChange) => {
    applyChange();
    expect(await getLiveTask()).toBeNull();
  });
});

it('has calendar events in the first snapshot of a process', async () => {
  const device = createTestDevice();
  await restartWithUnreadEvent(device, 'Board meeting', '14:00', '15:00');
  await publishWidgetSnapshot(device);
  expect(device.platform.widgets.snapshot.days[1].items).toMatchObject([
    { title: 'Board meeting' }
  ]);
});

describe('a published snapshot', () => {
  let device;
  beforeEach(async () => {
    device = createTestDevice();
    device.platform.widgets.maxAgeMs = 3_600_000;
    addItem(device, 'Write', '10:00', '11:00');
    await publishWidgetSnapshot(device);
  });

  async function countPublications(applyChange) {
    const publishSnapshot = jest.spyOn(device.platform.widgets, 'publishSnapshot');
    applyChange();
    await publishWidgetSnapshot(device);
    return publishSnapshot.mock.calls.length;
  }

  it.each([
    ['a resume', () => setTime(device, `${TODAY}T10:45:00Z`)],
    [
      'an edit that widgets do not show',
      () => updateItem(device, getItem(device, 'Write'), { fixed: true })
    ],
    [
      'an edit next month',
      () => addItem(device, 'Trip', '09:00', '10:00', { dayKey: '2027-02-07' })
    ]
  ])('is not published again after %s', async (_, applyChange) => {
    expect(await countPublications(applyChange)).toBe(0);
  });

  it.each([
    ['a tick', () => setItemDone(device, getItem(device, 'Write'), true)],
    ['a new calendar event', () => setCalendarEvent(device, 'Board meeting', '14:00', '15:00')],
    ['a change of language', () => updateSettings(device, { language: 'de' })],
    ['a change of zone', () => (device.platform.clock.zone = 'Europe/Berlin')],
    ['its maximum age', () => setTime(device, `${TODAY}T11:30:00Z`)],
    ['the clock is set back', () => setTime(device, `${TODAY}T09:00:00Z`)]
  ])('is published again after %s', async (_, applyChange) => {
    expect(await countPublications(applyChange)).toBe(1);
  });
});

describe('the countdown schedule', () => {
  async function getSegments(device) {
    await updateLiveActivity(device);
    return device.platform.liveActivity.liveSchedule.segments;
  }

  it('returns to a split task after one that interrupts it', async () => {
    const device = createTestDevice();
    addItem(device, 'Shift', '22:00', '06:00');
    addItem(device, 'Break', '02:00', '02:30', { dayKey: TOMORROW });
    expect(
      (await getSegments(device)).map(({ title, fromTime, endTime }) => [title, fromTime, endTime])
    ).toEqual([
      ['Shift', `${TODAY}T22:00`, `${TOMORROW}T06:00`],
      ['Shift', `${TOMORROW}T00:00`, `${TOMORROW}T06:00`],
      ['Break', `${TOMORROW}T02:00`, `${TOMORROW}T02:30`],
      ['Shift', `${TOMORROW}T02:30`, `${TOMORROW}T06:00`]
    ]);
  });

  it('is empty with the setting off', async () => {
    const device = createTestDevice();
    addItem(device, 'Write', '14:00', '15:00');
    await getSegments(device);
    updateSettings(device, { liveActivity: false });
    expect(await getSegments(device)).toEqual([]);
  });

  it('names at any minute the task that the open app would show', async () => {
    await fc.assert(
      fc.asyncProperty(
        dayItemsArbitrary,
        fc.integer({ min: 0, max: 1439 }),
        async (items, minute) => {
          const device = createTestDevice();
          applyItemChanges(
            device,
            items.map((fields) => ({ type: 'create', fields }))
          );
          const segments = await getSegments(device);
          const wallTime = `${TODAY}T${formatTime24(minute)}`;
          setTime(device, `${wallTime}:00Z`);
          await updateLiveActivity(device);

          const segment = segments.find(
            ({ fromTime, toTime }) => fromTime <= wallTime && wallTime < toTime
          );
          expect(segment?.key).toBe(device.platform.liveActivity.liveTask?.key);
        }
      ),
      { seed: 1, numRuns: 60 }
    );
  });
});
