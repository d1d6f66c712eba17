import { routinesAtom } from '@/atoms/routines';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { setItemDone } from '@/services/items/itemEdits';
import { commitNoteDrafts } from '@/services/notes/noteEdits';
import { deleteRoutine } from '@/services/routines/routineEdits';

import { buildTimes, buildWhen } from '../../support/builders';
import { convertToRoutine } from '../../support/convertToRoutine';
import {
  addItem,
  addRoutine,
  createTestDevice,
  deleteItem,
  getItem,
  listDay,
  moveItem,
  readNote,
  saveNote,
  syncDevices,
  TODAY,
  TOMORROW,
  typeNote,
  updateItem,
  updateRoutine
} from '../../support/testDevice';

const SATURDAY = '2027-01-09';

let phone;
let tablet;
let run;
let routineId;

// The tablet's clock is a minute ahead, so its edits are the newer ones.
beforeEach(async () => {
  phone = createTestDevice();
  tablet = createTestDevice({ cloud: phone.platform.syncStore.cloud, now: `${TODAY}T10:31:00Z` });
  addItem(phone, 'Run', '07:00', '07:45');
  run = getItem(phone, 'Run');
  await syncBoth();
});

const syncBoth = () => syncDevices(phone, tablet, phone);

async function expectOnBoth(readValue, expected) {
  await syncBoth();
  expect([readValue(phone), readValue(tablet)]).toMatchObject([expected, expected]);
}

describe('a task that becomes a routine', () => {
  beforeEach(() => {
    convertToRoutine(phone, run);
    updateItem(tablet, run, { title: 'Jog' });
  });

  it("is shown once, with the other device's edit", () =>
    expectOnBoth(listDay, ['Jog 07:00-07:45']));

  it('still fills later days', () =>
    expectOnBoth((device) => listDay(device, TOMORROW), ['Run 07:00-07:45']));
});

describe('a task', () => {
  const listThreeDays = (device) =>
    [TODAY, TOMORROW, SATURDAY].map((dayKey) => listDay(device, dayKey));

  it('keeps a rename and a new time from one device and a tick from the other', async () => {
    updateItem(phone, run, { title: 'Jog', when: buildWhen('08:00', '08:45') });
    setItemDone(tablet, run, true);
    await expectOnBoth((device) => getItem(device, 'Jog'), { startMin: 480, done: true });
  });

  it('stays one task when it is moved and renamed', async () => {
    moveItem(phone, run, TOMORROW);
    updateItem(tablet, run, { title: 'Jog' });
    await expectOnBoth(listThreeDays, [[], ['Jog 07:00-07:45'], []]);
  });

  it('stays one task when it is moved to two different days', async () => {
    moveItem(phone, run, TOMORROW);
    moveItem(tablet, run, SATURDAY);
    await expectOnBoth(listThreeDays, [[], [], ['Run 07:00-07:45']]);
  });

  it('survives a deletion that is older than an edit', async () => {
    deleteItem(phone, run);
    updateItem(tablet, run, { title: 'Jog' });
    await expectOnBoth(listDay, ['Jog 07:00-07:45']);
  });

  it('goes when the deletion is newer than the edit', async () => {
    updateItem(phone, run, { title: 'Jog' });
    deleteItem(tablet, run);
    await expectOnBoth(listDay, []);
  });

  it('keeps a rename that arrives before a move is undone', async () => {
    moveItem(phone, run, TOMORROW);
    updateItem(tablet, run, { title: 'Jog' });
    await syncBoth();
    undoLastEdit(phone);
    await expectOnBoth(listThreeDays, [['Jog 07:00-07:45'], [], []]);
  });

  it('keeps a rename that arrives before another rename is undone', async () => {
    updateItem(phone, run, { title: 'Walk' });
    updateItem(tablet, run, { title: 'Jog' });
    await syncBoth();
    undoLastEdit(phone);
    await expectOnBoth(listDay, ['Jog 07:00-07:45']);
  });
});

describe('a routine', () => {
  const getCoffee = (device) => getItem(device, 'Coffee', TOMORROW);

  beforeEach(() => {
    routineId = addRoutine(phone);
    return syncBoth();
  });

  it('is paused and recolored', async () => {
    updateRoutine(phone, routineId, { active: false });
    updateRoutine(tablet, routineId, { color: 'cyan' });
    await expectOnBoth(
      (device) => device.store.get(routinesAtom),
      [{ active: false, color: 'cyan' }]
    );
  });

  it('keeps two edits of one instance', async () => {
    updateItem(phone, getCoffee(phone), { when: buildWhen('09:00', '09:30', TOMORROW) });
    updateItem(tablet, getCoffee(tablet), { color: 'cyan' });
    await expectOnBoth(getCoffee, { startMin: 540, color: 'cyan' });
  });

  it('survives a deletion that is older than an edit', async () => {
    deleteRoutine(phone, routineId);
    updateRoutine(tablet, routineId, { times: buildTimes('09:00', '09:30') });
    await expectOnBoth(getCoffee, { startMin: 540 });
  });

  it('goes when the deletion is newer than the edit', async () => {
    updateRoutine(phone, routineId, { color: 'cyan' });
    deleteRoutine(tablet, routineId);
    await expectOnBoth((device) => listDay(device, TOMORROW), []);
  });
});

describe('a note', () => {
  it('keeps both texts when each device writes one', async () => {
    saveNote(phone, 'Keys');
    saveNote(tablet, 'Milk');
    await expectOnBoth(readNote, 'Keys\nMilk');
  });

  it('shows the line that two edits share once', async () => {
    saveNote(phone, 'Keys');
    await syncBoth();
    saveNote(phone, 'Keys\nMilk');
    saveNote(tablet, 'Keys\nEggs');
    await expectOnBoth(readNote, 'Keys\nMilk\nEggs');
  });

  it('is replaced by an edit that has seen it', async () => {
    saveNote(phone, 'Keys');
    await syncBoth();
    saveNote(tablet, 'Milk');
    await expectOnBoth(readNote, 'Milk');
  });

  it('keeps a text that arrives during typing', async () => {
    typeNote(phone, 'Keys');
    saveNote(tablet, 'Milk');
    await syncBoth();
    commitNoteDrafts(phone);
    await expectOnBoth(readNote, 'Milk\nKeys');
  });

  it('can be edited when two texts together exceed the limit', async () => {
    saveNote(phone, 'a'.repeat(280));
    saveNote(tablet, 'b'.repeat(280));
    await syncBoth();
    saveNote(phone, 'c'.repeat(500));
    await expectOnBoth(readNote, 'c'.repeat(500));
  });
});
