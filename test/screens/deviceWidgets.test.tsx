import { createLiveActivity, createWidget } from 'expo-widgets';
import { registerWidgetTaskHandler, TextWidget } from 'react-native-android-widget';

import { publishWidgetSnapshot, updateLiveActivity } from '@/services/widgets/widgetService';

import { createAndroidWidgets } from '../../modules/device-alerts/src/androidWidgets';
import {
  createIosLiveActivity,
  createIosWidgets
} from '../../modules/device-alerts/src/iosWidgets';
import { buildWhen } from '../support/builders';
import {
  addItem,
  createTestDevice,
  getItem,
  setTime,
  TODAY,
  TOMORROW,
  updateItem
} from '../support/testDevice';

const mockNativeModule = { scheduleWidgetRefresh: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(), createLiveActivity: jest.fn() }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn()
}));

const TITLE = 'R&D <draft>';

let device;
beforeEach(() => {
  jest.clearAllMocks();
  device = createTestDevice();
  addItem(device, 'Write', '10:00', '11:00');
  addItem(device, TITLE, '07:00', '07:20', { dayKey: TOMORROW });
});

describe('the Android widget, drawn the next morning with the app closed', () => {
  const renderWidget = jest.fn();

  const listTexts = (element) =>
    element.type === TextWidget
      ? [element.props.text]
      : [element.props.children ?? []].flat().flatMap(listTexts);

  beforeEach(async () => {
    device.platform.widgets = createAndroidWidgets(
      device.platform.clock,
      device.platform.keyValueStore
    );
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
    expect(listTexts(renderWidget.mock.calls[0][0].dark)).toEqual([TITLE, 'until 07:20']);
  });

  it("asks to be redrawn at the task's end", () => {
    expect(mockNativeModule.scheduleWidgetRefresh.mock.calls).toEqual([
      [Date.parse(`${TOMORROW}T07:20:00Z`)]
    ]);
  });
});

it("gives iOS a timeline that changes at a task's start and end", async () => {
  const updateTimeline = jest.fn();
  createWidget.mockReturnValue({ updateTimeline });
  device.platform.widgets = createIosWidgets(device.platform.clock);
  await publishWidgetSnapshot(device);

  const [entries] = updateTimeline.mock.calls[0];
  const startIndex = entries.findIndex(({ props }) => props.detail === 'until 07:20');
  expect([entries[startIndex].date, entries[startIndex + 1].date]).toEqual([
    new Date(`${TOMORROW}T07:00:00Z`),
    new Date(`${TOMORROW}T07:20:00Z`)
  ]);
});

describe('the iOS live activity', () => {
  const activity = { update: jest.fn(), end: jest.fn() };
  const factory = { start: jest.fn(), getInstances: () => [activity] };

  beforeEach(() => {
    createLiveActivity.mockReturnValue(factory);
    device.platform.liveActivity = createIosLiveActivity();
  });

  it("goes stale at the task's end", async () => {
    await updateLiveActivity(device);
    expect(factory.start).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Write' }),
      'halora://today',
      new Date(`${TODAY}T11:00:00Z`)
    );
  });

  it('is updated in place after an edit', async () => {
    await updateLiveActivity(device);
    updateItem(device, getItem(device, 'Write'), { when: buildWhen('10:00', '11:30') });
    await updateLiveActivity(device);
    expect(activity.update).toHaveBeenCalledWith(expect.anything(), new Date(`${TODAY}T11:30:00Z`));
  });

  it('is ended at launch when its task is over', async () => {
    setTime(device, `${TODAY}T12:00:00Z`);
    await updateLiveActivity(device);
    expect(activity.end).toHaveBeenCalledWith('immediate');
  });
});
