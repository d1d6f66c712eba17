import { updateSettings } from '@/services/edits/settingEdits';
import { setItemDone } from '@/services/items/itemEdits';
import { publishWidgetSnapshot, updateLiveActivity } from '@/services/widgets/widgetService';
import { getClockReading } from '@/utils/wallClock';
import { buildWidgetFrames } from '@/utils/widgets/frames';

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
