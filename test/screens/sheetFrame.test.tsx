import { act, screen } from '@testing-library/react-native';
import { Appearance, BackHandler, TextInput } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { useKeyboardHandler } from 'react-native-keyboard-controller';
import { getAnimatedStyle } from 'react-native-reanimated';

import { updateSettings } from '@/services/edits/settingEdits';
import { storedNewerRecords } from '@/storage/storedValues';

import { finishAnimations, pressButton, renderApp, typeNewTitle } from '../support/renderApp';
import { advanceDays, createTestDevice } from '../support/testDevice';

const QUESTION = 'Discard your changes?';

let device;
let keySubscription;
let backHandlers;

beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice({ isPaid: false });
  device.platform.subscribeToKeyCommands = (commands, listener) => {
    keySubscription = { commands, listener };
    return () => {};
  };
  backHandlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});
afterEach(() => jest.useRealTimers());

async function runInput(sendInput) {
  act(() => void sendInput());
  await finishAnimations();
}

const pressEscape = () => runInput(() => keySubscription.listener('escape'));
const pressBack = () => runInput(() => [...backHandlers].findLast((handleBack) => handleBack()));

function swipeHeaderDown() {
  const { props } = screen
    .UNSAFE_getAllByType(PanGestureHandler)
    .findLast((handler) => handler.findAllByProps({ testID: 'sheet-header' }).length > 0);
  const nativeEvent = { translationY: 200, velocityY: 0, oldState: State.ACTIVE, state: State.END };
  return runInput(() => {
    props.onGestureEvent.__getHandler()({ nativeEvent });
    props.onHandlerStateChange({ nativeEvent });
  });
}

describe.each([
  ['a swipe down on the header', swipeHeaderDown],
  ['Escape', pressEscape],
  ['Back', pressBack],
  ['a tapped alert', () => runInput(() => device.events.dialRequested.emit())]
])('%s', (_, closeSheet) => {
  it('closes an unchanged sheet', async () => {
    await renderApp(device);
    await pressButton('Add');
    await closeSheet();
    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull();
  });

  it('asks first when the sheet has changes, and keeps them', async () => {
    await renderApp(device);
    await typeNewTitle('Read');
    await closeSheet();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Read');
  });
});

it.each([
  ['Escape', pressEscape],
  ['Back', pressBack]
])('leaves only the sub-page on %s', async (_, closeSubPage) => {
  await renderApp(device);
  await pressButton('Add');
  await pressButton(/^Repeat/);
  await closeSubPage();
  expect(screen.getByLabelText('Title')).toBeVisible();
});

it.each([
  ['bottom sheet', 390, 844],
  ['card', 820, 1180]
])('moves a %s with each frame of the keyboard', async (_, width, height) => {
  await renderApp(device, width, height);
  await pressButton('Add');
  for (const keyboardHeight of [120, 300]) {
    await runInput(() => useKeyboardHandler.mock.lastCall[0].onMove({ height: keyboardHeight }));
    expect(getAnimatedStyle(screen.getByTestId('keyboard-spacer')).height).toBe(keyboardHeight);
  }
});

it.each(['Add', 'Add a note'])(
  'hides the keyboard as the sheet of "%s" starts to close',
  async (buttonName) => {
    await renderApp(device);
    await pressButton(buttonName);
    TextInput.prototype.blur.mockClear();
    await pressButton('Close');
    expect(TextInput.prototype.blur).toHaveBeenCalledTimes(1);
  }
);

it('gives Escape to an open dialog first', async () => {
  await renderApp(device);
  await typeNewTitle('Read');
  await pressButton('Close');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  await pressEscape();
  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

it.each([
  [[], ['left', 'right']],
  [['Settings'], ['escape']],
  [['Calendar'], ['escape', 'left', 'right']]
])('after %p, takes only the keys %p from the system', async (buttonNames, expectedCommands) => {
  await renderApp(device);
  for (const name of buttonNames) await pressButton(name);
  expect(keySubscription.commands.toSorted()).toEqual(expectedCommands);
});

it("applies the app's theme to the system's pickers", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp(device);
  await runInput(() => updateSettings(device, { theme: 'light' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('light');
});

it('says that an update is needed until the toast is dismissed', async () => {
  device.database.runTransaction(() =>
    storedNewerRecords.write(device.database, { record: { version: 99 } })
  );
  await renderApp(device);
  expect(screen.getByText(/^Update Halora to see everything/)).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(screen.queryByText(/^Update Halora/)).toBeNull();
});

describe('when read-only', () => {
  const isPaywallOpen = () => screen.queryByText('Lifetime') !== null;

  beforeEach(async () => {
    advanceDays(device, 4);
    await renderApp(device);
    await pressButton('Close');
  });

  it.each([
    ['once for each screen', ['Calendar', 'Calendar', 'Routines'], [true, false, true]],
    ['at every blocked edit', ['Add', 'Add'], [true, true]]
  ])('opens the paywall %s', async (_, buttonNames, expectedResults) => {
    const results = [];
    for (const name of buttonNames) {
      await pressButton(name);
      results.push(isPaywallOpen());
      await runInput(() => device.events.dialRequested.emit());
    }
    expect(results).toEqual(expectedResults);
  });
});
