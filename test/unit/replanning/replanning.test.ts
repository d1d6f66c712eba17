import { EEditResult } from '@/lib/enums/EEditResult';
import { extendTask } from '@/services/replanning/replanEdits';

import { getItem, listDay, TOMORROW } from '../../support/testDevice';
import { createDay, delayTask, getNoticeText, setMeeting, startTask } from './support';

const WRITE = ['Write', '09:00', '10:00'];
const MAIL = ['Mail', '10:00', '10:30'];
const DENTIST = ['Dentist', '11:00', '12:00', { fixed: true }];
const LUNCH = ['Lunch', '12:30', '13:00'];

describe('running late', () => {
  it('stretches the current task', () => {
    const device = createDay('09:55', WRITE, MAIL, LUNCH);
    delayTask(device, 'Write', 15);
    expect(listDay(device)).toEqual(['Write 09:00-10:15', 'Mail 10:15-10:45', 'Lunch 12:30-13:00']);
  });

  it('says what moved', () => {
    const device = createDay('09:55', WRITE, MAIL, LUNCH);
    delayTask(device, 'Write', 15);
    expect(getNoticeText(device)).toBe('Write now ends at 10:15\nMail moved to 10:15');
  });

  it('slides the next task', () => {
    const device = createDay('08:50', WRITE, MAIL);
    delayTask(device, 'Write', 30);
    expect(listDay(device)).toEqual(['Write 09:30-10:30', 'Mail 10:30-11:00']);
  });

  it('starts the next task early', () => {
    const device = createDay('08:40', WRITE, MAIL);
    startTask(device, 'Write');
    expect(listDay(device)).toEqual(['Write 08:40-09:40', 'Mail 10:00-10:30']);
  });

  it('makes room for a later task that is started first', () => {
    const device = createDay('08:50', WRITE, LUNCH);
    startTask(device, 'Lunch');
    expect(listDay(device)).toEqual(['Lunch 08:50-09:20', 'Write 09:20-10:20']);
  });

  it("starts tomorrow's task today", () => {
    const device = createDay('20:00', [...WRITE, { dayKey: TOMORROW }]);
    startTask(device, 'Write', TOMORROW);
    expect([listDay(device), listDay(device, TOMORROW)]).toEqual([['Write 20:00-21:00'], []]);
  });

  it('leaves and names a task that would pass midnight', () => {
    const device = createDay('22:30', ['Film', '21:00', '23:00'], ['Read', '23:00', '23:50']);
    const { unfitTasks } = delayTask(device, 'Film', 30);
    expect(unfitTasks.map(({ title }) => title)).toEqual(['Read']);
    expect(listDay(device)).toEqual(['Film 21:00-23:30', 'Read 23:00-23:50']);
  });
});

describe('a fixed task', () => {
  it('is passed by a task that is pushed', () => {
    const device = createDay('09:45', WRITE, MAIL, DENTIST);
    startTask(device, 'Write');
    expect(listDay(device)).toEqual([
      'Write 09:45-10:45',
      'Dentist 11:00-12:00',
      'Mail 12:00-12:30'
    ]);
  });

  it('is passed by the delayed task', () => {
    const device = createDay('10:00', ['Mail', '10:15', '10:45'], DENTIST);
    delayTask(device, 'Mail', 30);
    expect(listDay(device)).toEqual(['Dentist 11:00-12:00', 'Mail 12:00-12:30']);
    expect(getNoticeText(device)).toBe('Mail starts at 12:00, after Dentist');
  });

  it.each(['10:45', '11:00'])('limits a running task that ends at %s, and says so', (end) => {
    const device = createDay('10:40', ['Mail', '10:15', end], DENTIST);
    delayTask(device, 'Mail', 30);
    expect(listDay(device)).toEqual(['Mail 10:15-11:00', 'Dentist 11:00-12:00']);
    expect(getNoticeText(device)).toBe('Mail ends at 11:00, when Dentist starts');
  });

  it('lets a task that was planned inside it move there', () => {
    const device = createDay('12:00', ['Work', '09:00', '17:00', { fixed: true }], LUNCH);
    delayTask(device, 'Lunch', 15);
    expect(listDay(device)).toEqual(['Work 09:00-17:00', 'Lunch 12:45-13:15']);
  });
});

it.each([
  ['around a busy event', true, ['Meeting 10:00-10:30', 'Write 10:30-11:30']],
  ['over a free event', false, ['Write 09:20-10:20', 'Meeting 10:00-10:30']]
])('moves a task %s', (_, isBusy, expected) => {
  const device = createDay('09:20', WRITE);
  setMeeting(device, '10:00', '10:30', isBusy);
  startTask(device, 'Write');
  expect(listDay(device)).toEqual(expected);
});

describe('a task that ended unticked', () => {
  const MORNING = [
    ['Shower', '07:00', '07:15'],
    ['Breakfast', '07:15', '07:35'],
    ['Study', '07:45', '09:00']
  ];

  it.each([
    ['07:40', ['Shower 07:40-07:55', 'Breakfast 07:55-08:15', 'Study 08:15-09:30']],
    ['10:00', ['Shower 10:00-10:15', 'Breakfast 10:15-10:35', 'Study 10:35-11:50']]
  ])('restarts the morning in order at %s', (time, expected) => {
    const device = createDay(time, ...MORNING);
    startTask(device, 'Shower');
    expect(listDay(device)).toEqual(expected);
  });

  it('leaves unrelated ended tasks in the past', () => {
    const device = createDay('15:00', WRITE, LUNCH, ['Gym', '15:30', '16:30']);
    startTask(device, 'Write');
    expect(listDay(device)).toEqual(['Lunch 12:30-13:00', 'Write 15:00-16:00', 'Gym 16:00-17:00']);
  });

  it('is extended from now', () => {
    const device = createDay('10:07', WRITE, MAIL);
    extendTask(device, getItem(device, 'Write').id, 10);
    expect(listDay(device)).toEqual(['Write 09:00-10:17', 'Mail 10:17-10:47']);
  });

  it.each([
    ['a fixed task has started since', '11:30', [WRITE, DENTIST]],
    ['it ended hours ago and would pass midnight', '23:58', [WRITE]],
    ['it has been ticked meanwhile', '10:07', [[...WRITE, { done: true }]]]
  ])('is not extended when %s', (_, time, items) => {
    const device = createDay(time, ...items);
    expect(extendTask(device, getItem(device, 'Write').id, 10)).toBe(EEditResult.UNCHANGED);
  });
});

describe('a running task that already reaches into a meeting', () => {
  let device;
  beforeEach(() => {
    device = createDay('09:20', WRITE);
    setMeeting(device, '09:45', '10:30', true);
    delayTask(device, 'Write', 15);
  });

  it('keeps its end', () => {
    expect(listDay(device)).toEqual(['Write 09:00-10:00', 'Meeting 09:45-10:30']);
  });

  it('names the meeting in the notice', () => {
    expect(getNoticeText(device)).toBe('Write already runs into Meeting');
  });
});
