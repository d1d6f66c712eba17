import '../support/mockAlertModules';

import { requireNativeModule } from 'expo';
import { createLiveActivity, createWidget } from 'expo-widgets';
import { AppState } from 'react-native';
import { registerWidgetTaskHandler, TextWidget } from 'react-native-android-widget';

import { applyItemChanges } from '@/services/items/itemEdits';
import { publishWidgetSnapshot, updateLiveActivity } from '@/services/widgets/widgetService';
import { listDayKeys } from '@/utils/dayKeys';

import * as android from '../../modules/device-alerts/src/android';
import * as ios from '../../modules/device-alerts/src/ios';
import { setCalendarEvent } from '../support/alertHelpers';
import { buildItemFields, buildWhen } from '../support/builders';
import {
  addItem,
  createTestDevice,
  getItem,
  restartDevice,
  setTime,
  TODAY,
  TOMORROW,
  updateItem
} from '../support/testDevice';

const TITLE = 'R&D <draft>';

const nativeModule = requireNativeModule('DeviceAlerts');

let device;
beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.files.clear();
  device = createTestDevice();
  addItem(device, 'Write', '10:00', '11:00');
  addItem(device, TITLE, '07:00', '07:20', { dayKey: TOMORROW });
});

function startProcess({ createAlertServices }) {
  const { clock, keyValueStore } = device.platform;
  Object.assign(device.platform, createAlertServices(clock, keyValueStore));
  restartDevice(device);
}

describe('the Android widget, drawn the next morning with the app closed', () => {
  const renderWidget = jest.fn();

  const listTextProps = (element) =>
    element.type === TextWidget
      ? [element.props]
      : [element.props.children ?? []].flat().flatMap(listTextProps);
  const getTextProps = (name) =>
    listTextProps(renderWidget.mock.calls[0][0].dark).map((props) => props[name]);

  beforeEach(async () => {
    startProcess(android);
    setCalendarEvent(device, 'Board meeting', '14:00', '15:00');
    await publishWidgetSnapshot(device);
    device.platform.clock.nowMs = Date.parse(`${TOMORROW}T07:10:00Z`);
    const [[handleWidgetTask]] = registerWidgetTaskHandler.mock.calls;
    await handleWidgetTask({
      widgetAction: 'WIDGET_UPDATE',
      widgetInfo: { width: 160, height: 160 },
      renderWidget
    });
  });

  it('shows the current title as typed', () => {
    expect(getTextProps('text')).toEqual([TITLE, 'until 07:20']);
  });

  it('keeps its text inside the ring at any system text size', () => {
    expect(getTextProps('allowFontScaling')).toEqual([false, false]);
  });

  it("asks to be redrawn at the task's end", () => {
    expect(nativeModule.scheduleWidgetRefresh.mock.calls).toEqual([
      [Date.parse(`${TOMORROW}T07:20:00Z`)]
    ]);
  });

  it('stores no calendar event where the system backs up', () => {
    const { keyValueStore } = device.platform;
    expect(
      keyValueStore
        .getAllKeys()
        .map((key) => keyValueStore.getString(key))
        .join()
    ).not.toContain('Board meeting');
  });
});

describe('the Android countdown', () => {
  beforeEach(() => startProcess(android));

  it("hands the receiver tomorrow's task in wall-clock times", async () => {
    await updateLiveActivity(device);
    const { segments, colors } = JSON.parse(nativeModule.files.get('countdown.json'));
    expect({ ...segments[1], color: colors[segments[1].color] }).toMatchObject({
      title: TITLE,
      color: expect.stringMatching(/^#\w{6}$/),
      fromTime: `${TOMORROW}T07:00`,
      toTime: `${TOMORROW}T07:20`
    });
  });

  it('tries again at the next tick while notifications are disabled', async () => {
    nativeModule.refreshCountdown.mockResolvedValue(false);
    await updateLiveActivity(device);
    nativeModule.refreshCountdown.mockClear().mockResolvedValue(true);
    await updateLiveActivity(device);
    await updateLiveActivity(device);
    expect(nativeModule.refreshCountdown).toHaveBeenCalledTimes(1);
  });
});

describe('an iOS timeline', () => {
  async function publishTimeline() {
    const updateTimeline = jest.fn();
    createWidget.mockReturnValue({ updateTimeline });
    startProcess(ios);
    await publishWidgetSnapshot(device);
    return updateTimeline.mock.calls[0][0];
  }

  it("changes at a task's start and end", async () => {
    const entries = await publishTimeline();
    const startIndex = entries.findIndex(({ props }) => props.detail === 'until 07:20');
    expect([entries[startIndex].date, entries[startIndex + 1].date]).toEqual([
      new Date(`${TOMORROW}T07:00:00Z`),
      new Date(`${TOMORROW}T07:20:00Z`)
    ]);
  });

  it.each([
    [10, 150_000],
    [200, 500_000]
  ])(
    'of %i items a day with the longest titles stays under %i bytes',
    async (itemCount, maxBytes) => {
      const stepMin = Math.floor(1440 / itemCount);
      const changes = listDayKeys(TODAY, 4).flatMap((dayKey) =>
        Array.from({ length: itemCount }, (_, index) => ({
          type: 'create',
          fields: {
            ...buildItemFields('予'.repeat(60), '00:00'),
            when: { dayKey, startMin: index * stepMin, endMin: index * stepMin + 6 }
          }
        }))
      );
      applyItemChanges(device, changes);
      expect(Buffer.byteLength(JSON.stringify(await publishTimeline()))).toBeLessThan(maxBytes);
    }
  );
});

describe('the iOS live activity', () => {
  let activities;

  function startActivity({ title }, _url, staleDate) {
    if (AppState.currentState === 'background') throw new Error('Target is not foreground');
    const activity = {
      content: [title, staleDate],
      update: async (props, date) => void (activity.content = [props.title, date]),
      end: async () => void activities.delete(activity)
    };
    activities.add(activity);
  }

  async function listShownContent() {
    await updateLiveActivity(device);
    return [...activities].map(({ content }) => content);
  }

  function launchInBackground(isoInstant) {
    AppState.currentState = 'background';
    startProcess(ios);
    setTime(device, isoInstant);
  }

  beforeEach(async () => {
    activities = new Set();
    AppState.currentState = 'active';
    createLiveActivity.mockReturnValue({
      start: startActivity,
      getInstances: () => [...activities]
    });
    startProcess(ios);
    await updateLiveActivity(device);
  });

  it('is updated in place by a later process', async () => {
    const [activity] = activities;
    startProcess(ios);
    updateItem(device, getItem(device, 'Write'), { when: buildWhen('10:00', '11:30') });
    await updateLiveActivity(device);
    expect(activity.content).toEqual(['Write', new Date(`${TODAY}T11:30:00Z`)]);
  });

  it('is replaced for the next task in the foreground', async () => {
    const [activity] = activities;
    setTime(device, `${TOMORROW}T07:10:00Z`);
    await updateLiveActivity(device);
    expect([activities.size, activities.has(activity)]).toEqual([1, false]);
  });

  it.each([
    ['stays', `${TODAY}T10:45:00Z`, [['Write', new Date(`${TODAY}T11:00:00Z`)]]],
    [
      'moves on to the next task',
      `${TOMORROW}T07:10:00Z`,
      [[TITLE, new Date(`${TOMORROW}T07:20:00Z`)]]
    ],
    ['ends if no task is running', `${TODAY}T12:00:00Z`, []]
  ])('%s at a background launch', async (_, isoInstant, expected) => {
    launchInBackground(isoInstant);
    expect(await listShownContent()).toEqual(expected);
  });
});
