import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceTimeInput } from '../../modules/device-services/DeviceTimeInput';
import { pressButton, renderApp, typeNewTitle } from '../support/renderApp';
import { addItem, addRoutine, advanceDays, createTestDevice, listDay } from '../support/testDevice';

let device;
beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice({ isPaid: false });
  device.platform.TimeInput = DeviceTimeInput;
  addRoutine(device);
  addItem(device, 'Write', '10:00', '11:00');
});
afterEach(() => jest.useRealTimers());

it('renders the dial with a button for each item, in order', async () => {
  await renderApp(device);
  const labels = screen
    .getAllByRole('button', { name: /, (past|current)$/ })
    .map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Coffee, 08:00–08:30, past', 'Write, 10:00–11:00, current']);
});

it.each([
  [['Calendar'], 'January 2027'],
  [['Routines'], '08:00–08:30'],
  [['Routines', 'Create'], 'Reminder'],
  [['Settings'], 'Theme'],
  [['Settings', 'Licences'], 'OFL-1.1'],
  [['Everything is free for 3 days'], '$19.99 a year'],
  [['Add a note'], 'Day note'],
  [[/min left/], 'Running late'],
  [['Coffee, 08:00–08:30, past'], 'This day only']
])('renders the screen behind %p', async (buttonNames, expectedText) => {
  await renderApp(device);
  for (const name of buttonNames) await pressButton(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [390, 844],
  [844, 390],
  [820, 1180]
])('saves a task that is typed in one line at %i×%i', async (width, height) => {
  await renderApp(device, width, height);
  await typeNewTitle('Read 9pm for 45 min');
  await pressButton('Save');
  expect(listDay(device)).toContain('Read 21:00-21:45');
});

it("takes a start time from the system's picker", async () => {
  await renderApp(device);
  await typeNewTitle('Read');
  if (Platform.OS === 'android') await pressButton('Start');
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByLabelText('Start').props;
  await act(async () => picker.onValueChange({}, new Date('2024-01-01T21:15:00Z')));
  await pressButton('Save');
  expect(listDay(device)).toContain('Read 21:15-21:45');
});

it('shows the paywall on a launch after the trial', async () => {
  advanceDays(device, 4);
  await renderApp(device);
  expect(screen.getByText('Keep planning your days')).toBeOnTheScreen();
});

it('returns to the dial with its data after a screen crashes', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  device.platform.TimeInput = () => {
    throw new Error('Simulated render failure');
  };
  await renderApp(device);
  await pressButton('Add');
  await pressButton('Back to the dial');
  logError.mockRestore();
  expect(screen.getByRole('button', { name: 'Write, 10:00–11:00, current' })).toBeOnTheScreen();
});
