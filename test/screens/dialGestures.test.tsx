import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Dimensions, Platform, View } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { eventOccurrencesByDayAtom } from '@/atoms/deviceCalendar';
import { selectDayAtom } from '@/atoms/selectedDay';
import { Dial } from '@/components/dial/Dial';
import { DialFace } from '@/components/dial/DialFace';
import { RingDraggable } from '@/components/dial/RingDraggable';
import { useDay } from '@/hooks/useDay';
import { DIAL_SIZE, TRACK } from '@/lib/constants/dial';
import { RuntimeProvider } from '@/providers/RuntimeProvider';
import { updateSettings } from '@/services/edits/settingEdits';
import { getPoint } from '@/utils/dial/polar';

import { playDeviceHapticTick } from '../../modules/device-services/deviceHaptics';
import { buildItem, buildTimes, buildWhen, parseTime } from '../support/builders';
import {
  addItem,
  addRoutine,
  createTestDevice,
  getItem,
  listDay,
  TODAY,
  TOMORROW,
  updateItem
} from '../support/testDevice';

jest.mock('expo-haptics');

let device;
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  device = createTestDevice();
  device.platform.playHapticTick = jest.fn();
  addItem(device, 'Write', '14:00', '14:30');
});
afterEach(() => jest.useRealTimers());

function DayDial({ dayKey, proposal }) {
  return <Dial dayKey={dayKey} items={useDay(dayKey)} size={DIAL_SIZE} proposal={proposal} />;
}

function renderDial({ dayKey = TODAY, proposal, sibling } = {}) {
  device.store.set(selectDayAtom, dayKey);
  render(
    <RuntimeProvider runtime={device}>
      <NavigationContainer>
        <DayDial dayKey={dayKey} proposal={proposal} />
        {sibling}
      </NavigationContainer>
    </RuntimeProvider>
  );
}

function buildEvent(time, radius) {
  const point = getPoint(parseTime(time), radius);
  const [x, y] = [point.x + DIAL_SIZE / 2, point.y + DIAL_SIZE / 2];
  return { x, y, absoluteX: x, absoluteY: y, allTouches: [{ x, y }], numberOfTouches: 1 };
}

// `fireGestureHandler` always runs to the end, so this calls the callbacks. Null means a failed gesture.
async function startGesture(testId, time, radius = TRACK.radius) {
  const sendEvent = (name, eventTime, argument?) =>
    act(async () =>
      getByGestureTestId(testId).handlers[name]?.(buildEvent(eventTime, radius), argument)
    );
  const stateManager = { fail: jest.fn() };
  await sendEvent('onTouchesDown', time, stateManager);
  if (stateManager.fail.mock.calls.length > 0) return null;
  await sendEvent('onStart', time);
  return {
    moveTo: (nextTime) => sendEvent('onUpdate', nextTime),
    end: (isCompleted = true) => sendEvent('onEnd', time, isCompleted)
  };
}

async function dragBetween(testId, fromTime, toTime, radius?) {
  const gesture = await startGesture(testId, fromTime, radius);
  await gesture.moveTo(toTime);
  await gesture.end();
}

const buildChip = (onDrop) => (
  <RingDraggable title="Stamps" color="green" durationMin={30} onDrop={onDrop} />
);

it.each(['item-drag', 'handle-drag', 'ring-drop'])('runs %s on the UI thread', (testId) => {
  renderDial({ sibling: buildChip(jest.fn()) });
  expect(getByGestureTestId(testId).handlers.isWorklet).not.toContain(false);
});

it('moves a task that is held by its wedge', async () => {
  renderDial();
  await dragBetween('item-drag', '14:15', '16:15', 100);
  expect(listDay(device)).toEqual(['Write 16:00-16:30']);
});

it('moves a whole split task by its second half', async () => {
  addItem(device, 'Sleep', '23:00', '07:00');
  renderDial({ dayKey: TOMORROW });
  await dragBetween('item-drag', '03:00', '02:30');
  expect(getItem(device, 'Sleep').when).toEqual(buildWhen('22:30', '06:30'));
});

it('shows a step in the center without rendering the face', async () => {
  renderDial();
  const gesture = await startGesture('item-drag', '14:15');
  const faceProps = screen.UNSAFE_getByType(DialFace).props;
  await gesture.moveTo('15:15');
  expect(screen.getByTestId('dial-center')).toHaveTextContent('Write15:00–15:3030 min');
  expect(screen.UNSAFE_getByType(DialFace).props === faceProps).toBe(true);
});

it('plays a haptic on the long press and on each new step', async () => {
  renderDial();
  const gesture = await startGesture('item-drag', '14:15');
  for (const time of ['14:30', '14:31', '14:35']) await gesture.moveTo(time);
  expect(device.platform.playHapticTick).toHaveBeenCalledTimes(3);
});

it("uses the platform's own tick", () => {
  void playDeviceHapticTick();
  if (Platform.OS === 'android')
    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
  else expect(Haptics.selectionAsync).toHaveBeenCalled();
});

it('resizes a short task by a handle just after a long press', async () => {
  renderDial();
  await dragBetween('item-drag', '14:15', '14:15');
  await dragBetween('handle-drag', '14:40', '15:10');
  expect(listDay(device)).toEqual(['Write 14:00-15:00']);
});

it('hides the handles after a while', async () => {
  renderDial();
  await dragBetween('item-drag', '14:15', '14:15');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(await startGesture('handle-drag', '14:40')).toBeNull();
});

it('keeps both the drag and a rename that arrives during it', async () => {
  renderDial();
  const gesture = await startGesture('item-drag', '14:15');
  await act(async () => updateItem(device, getItem(device, 'Write'), { title: 'Edit' }));
  await gesture.moveTo('15:15');
  await gesture.end();
  expect(listDay(device)).toEqual(['Edit 15:00-15:30']);
});

it.each([
  [
    'the device rotates',
    () => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } })
  ],
  ['the day changes', () => device.store.set(selectDayAtom, TOMORROW)]
])('cancels a drag when %s', async (_, interruptDrag) => {
  renderDial();
  const gesture = await startGesture('item-drag', '14:15');
  await gesture.moveTo('15:15');
  await act(async () => interruptDrag());
  await gesture.moveTo('16:15');
  expect(screen.getByTestId('dial-center')).not.toHaveTextContent(/–/);
  await gesture.end();
  expect(listDay(device)).toEqual(['Write 14:00-14:30']);
});

it('saves nothing when the system cancels the touch', async () => {
  renderDial();
  const gesture = await startGesture('item-drag', '14:15');
  await gesture.moveTo('15:15');
  await gesture.end(false);
  expect(listDay(device)).toEqual(['Write 14:00-14:30']);
});

it('does not drag a calendar event', async () => {
  const event = buildItem('Meeting', '18:00', '19:00', { source: 'calendar', isEditable: false });
  device.store.set(eventOccurrencesByDayAtom, new Map([[TODAY, [event]]]));
  renderDial();
  await dragBetween('item-drag', '18:30', '20:00');
  expect(screen.getByRole('button', { name: 'Meeting, 18:00–19:00, upcoming' })).toBeOnTheScreen();
});

it('does not drag when the setting is off', async () => {
  updateSettings(device, { dragEnabled: false });
  renderDial();
  expect(await startGesture('item-drag', '14:15')).toBeNull();
});

it('draws a preview without a button', () => {
  addRoutine(device);
  renderDial({ dayKey: '2027-03-01' });
  expect(screen.getByTestId('dial-title', { includeHiddenElements: true })).toHaveTextContent(
    'Coffee'
  );
  expect(screen.queryByRole('button')).toBeNull();
});

it.each([
  [true, 1],
  [false, 0]
])('draws the lead-in of an early alert only with alerts on: %s', (alerts, expectedCount) => {
  addItem(device, 'Train', '18:00', '19:00', { alerts, earlyAlertMin: 30 });
  renderDial();
  expect(screen.queryAllByTestId('lead-in', { includeHiddenElements: true })).toHaveLength(
    expectedCount
  );
});

it("drags a proposal's handle across midnight", async () => {
  const onChange = jest.fn();
  renderDial({ proposal: { times: buildTimes('23:00', '07:00'), color: 'indigo', onChange } });
  await dragBetween('handle-drag', '23:00', '00:30');
  expect(onChange).toHaveBeenLastCalledWith(buildTimes('00:30', '07:00'));
});

it('drops a chip on the ring', async () => {
  const onDrop = jest.fn();
  View.prototype.measure.mockImplementation((callback) =>
    callback(0, 0, DIAL_SIZE, DIAL_SIZE, 0, 0)
  );
  renderDial({ sibling: buildChip(onDrop) });
  await dragBetween('ring-drop', '12:00', '16:00');
  expect(onDrop).toHaveBeenCalledWith(buildWhen('16:00', '16:30'));
});
