import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { selectedDayKeyAtom } from '@/atoms/selectedDay';

import { Root } from '../../app/Root';
import { createTestDevice, TODAY, TOMORROW } from '../support/testDevice';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

let device;
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderApp({ isMotionReduced = false } = {}) {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  device = createTestDevice();
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  render(<Root runtime={device} />);
  await finishAnimations();
}

// fireGestureHandler always ends a gesture, so it cannot show the frames in between.
async function sendPanEvent(gestureTestId, event, [x, y]) {
  const { handlerTag } = getByGestureTestId(gestureTestId);
  const position = { absoluteX: x, absoluteY: y, translationX: x, translationY: y };
  const eventName = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  act(() =>
    DeviceEventEmitter.emit(eventName, {
      handlerTag,
      velocityX: 0,
      velocityY: 0,
      ...position,
      ...event
    })
  );
  await finishAnimations();
}

/** Returns a function that ends the swipe. */
async function startSwipe(translation, gestureTestId = 'day-swipe') {
  await sendPanEvent(gestureTestId, { oldState: State.UNDETERMINED, state: State.BEGAN }, [0, 0]);
  await sendPanEvent(
    gestureTestId,
    { oldState: State.BEGAN, state: State.ACTIVE, translationX: 0, translationY: 0 },
    translation
  );
  await sendPanEvent(gestureTestId, { state: State.ACTIVE }, translation);
  return (state = State.END) =>
    sendPanEvent(gestureTestId, { oldState: State.ACTIVE, state }, translation);
}

function listPageOffsets() {
  return screen.getAllByTestId('dial-page').map((page) => {
    const { left, transform } = getAnimatedStyle(page);
    return Math.round(left + transform[0].translateX);
  });
}

const getSelectedDayKey = () => device.store.get(selectedDayKeyAtom);

it.each(['day-swipe', 'rnrc-gesture-handler'])(
  'runs the gesture %s in worklets',
  async (testId) => {
    await renderApp();
    expect(getByGestureTestId(testId).handlers.isWorklet).not.toContain(false);
  }
);

it('moves the dial and the next day with the finger', async () => {
  await renderApp();
  await startSwipe([-100, 10]);
  expect(listPageOffsets()).toEqual([290, -100]);
});

it.each([
  ['to the left', -100, State.END, TOMORROW],
  ['to the right', 100, State.END, '2027-01-06'],
  ['that is too short', -10, State.END, TODAY],
  ['that the system cancels', -100, State.CANCELLED, TODAY]
])('settles one dial in place after a swipe %s', async (_, distanceX, endState, expectedDayKey) => {
  await renderApp();
  const endSwipe = await startSwipe([distanceX, 0]);
  await endSwipe(endState);
  expect([getSelectedDayKey(), listPageOffsets()]).toEqual([expectedDayKey, [0]]);
});

it('changes day without moving the dial under Reduce Motion', async () => {
  await renderApp({ isMotionReduced: true });
  const endSwipe = await startSwipe([-100, 0]);
  expect(listPageOffsets()).toEqual([0]);
  await endSwipe();
  expect([getSelectedDayKey(), listPageOffsets()]).toEqual([TOMORROW, [0]]);
});

it('opens a new item after a swipe up that drifts sideways', async () => {
  await renderApp();
  const endSwipe = await startSwipe([40, -120]);
  expect(listPageOffsets()).toEqual([0]);
  await endSwipe();
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

it('selects the same weekday of the next week after a swipe on the week strip', async () => {
  await renderApp();
  const endSwipe = await startSwipe([-250, 0], 'rnrc-gesture-handler');
  await endSwipe();
  expect(screen.getByRole('tab', { selected: true })).toContainElement(
    screen.getByLabelText('Thursday 14 January')
  );
});
