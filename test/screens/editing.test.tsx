import { act, fireEvent, screen } from '@testing-library/react-native';

import { daysOffAtom } from '@/atoms/routines';
import { showDay } from '@/services/days';
import { saveDaysOff } from '@/services/routines/daysOffEdits';

import { finishAnimations, pressButton, renderApp } from '../support/renderApp';
import { addItem, addRoutine, advanceDays, createTestDevice, TODAY } from '../support/testDevice';

let device;
beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice({ isPaid: false });
});
afterEach(() => jest.useRealTimers());

describe('a note that is being typed', () => {
  let field;
  beforeEach(async () => {
    await renderApp(device);
    await pressButton('Add a note');
    field = screen.getByDisplayValue('');
    fireEvent.changeText(field, 'Bring the folder');
  });

  it('reverts when its save on blur is undone', async () => {
    fireEvent(field, 'blur');
    await pressButton('Undo');
    expect(field).toHaveDisplayValue('');
  });

  it('still shows on its day if the trial ends first', async () => {
    act(() => advanceDays(device, 4));
    await finishAnimations();
    act(() => showDay(device, TODAY));
    await finishAnimations();
    expect(screen.getByRole('button', { name: 'Bring the folder' })).toBeOnTheScreen();
  });
});

describe.each(['2027-01-05', TODAY])('days off that began on %s', (firstDayKey) => {
  const listRanges = () => device.store.get(daysOffAtom).map(({ range }) => range);

  beforeEach(async () => {
    addRoutine(device);
    const range = { firstDayKey, lastDayKey: '2027-01-10' };
    saveDaysOff(device, { id: 'holiday', range, isKeptByRoutineId: {} });
    await renderApp(device);
    await pressButton(/^Days off/);
  });

  it('take a new last day from one tap', async () => {
    for (const name of [/ 8 January/, 'Save']) await pressButton(name);
    expect(listRanges()).toEqual([{ firstDayKey, lastDayKey: '2027-01-08' }]);
  });

  it('preview the routines of a day that a tap frees', async () => {
    await pressButton(/ 7 January 2027/);
    expect(screen.getByRole('button', { name: / 8 January 2027, 1 item$/ })).toBeOnTheScreen();
  });

  it('take a later first day after "Choose other days"', async () => {
    for (const name of ['Choose other days', / 9 January/, / 12 January/, 'Save'])
      await pressButton(name);
    expect(listRanges()).toEqual([{ firstDayKey: '2027-01-09', lastDayKey: '2027-01-12' }]);
  });
});

it('asks before the calendar closes on days that were picked for a copy', async () => {
  addItem(device, 'Read', '20:00', '21:00');
  await renderApp(device);
  await pressButton('Calendar');
  await pressButton(/^Copy 7 January/);
  fireEvent.press(screen.getByRole('checkbox', { name: / 8 January/ }));
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it("disables replanning while an item's sheet has changes", async () => {
  addItem(device, 'Read', '20:00', '21:00');
  await renderApp(device);
  await pressButton(/^Read, /);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Write');
  await finishAnimations();
  expect(screen.getByRole('button', { name: 'Start now' })).toBeDisabled();
});
