import { EEditResult } from '@/lib/enums/EEditResult';
import { undoLastEdit } from '@/services/edits/commitEdit';

import { listAlerts } from '../../support/alertHelpers';
import { buildTimes, buildWhen } from '../../support/builders';
import { addItem, addRoutine, getItem, listDay, setTime, TOMORROW } from '../../support/testDevice';
import { createDay, delayTask, getNoticeText, startTask } from './support';

const WRITE = ['Write', '23:00', '23:55'];

describe('a task that runs late at the end of the day', () => {
  let device;
  const getWhen = () => getItem(device, 'Write').when;

  beforeEach(() => {
    device = createDay('23:50', WRITE);
  });

  it('stretches past midnight', () => {
    delayTask(device, 'Write', 30);
    expect(getWhen()).toEqual(buildWhen('23:00', '00:25'));
  });

  it('names its new end', () => {
    delayTask(device, 'Write', 30);
    expect(getNoticeText(device)).toBe('Write now ends at 00:25');
  });

  it('alerts at its new end alone', async () => {
    delayTask(device, 'Write', 30);
    const alerts = await listAlerts(device);
    expect(alerts.filter((alert) => alert.includes('Write'))).toEqual(['01-08T00:25 Write ended']);
  });

  it('is within its day again after Undo', () => {
    delayTask(device, 'Write', 30);
    undoLastEdit(device);
    expect([listDay(device), listDay(device, TOMORROW)]).toEqual([['Write 23:00-23:55'], []]);
  });

  it('starts now with its whole length', () => {
    startTask(device, 'Write');
    expect(getWhen()).toEqual(buildWhen('23:50', '00:45'));
  });

  it("pushes tomorrow's first task", () => {
    addItem(device, 'Sleep', '00:00', '07:00', { dayKey: TOMORROW });
    delayTask(device, 'Write', 30);
    expect(listDay(device, TOMORROW)).toEqual(['Write 00:00-00:25', 'Sleep 00:25-07:25']);
  });

  it("stops at tomorrow's fixed task", () => {
    addItem(device, 'Train', '00:10', '01:00', { dayKey: TOMORROW, fixed: true });
    delayTask(device, 'Write', 30);
    expect(getWhen()).toEqual(buildWhen('23:00', '00:10'));
  });

  it('is extended from now shortly after midnight', () => {
    setTime(device, `${TOMORROW}T00:02:00Z`);
    delayTask(device, 'Write', 10);
    expect(getWhen()).toEqual(buildWhen('23:00', '00:12'));
  });

  it('is not extended the next morning', () => {
    setTime(device, `${TOMORROW}T07:00:00Z`);
    expect(delayTask(device, 'Write', 10).result).toBe(EEditResult.UNCHANGED);
  });
});

it("stretches one of a routine's days past midnight, and no other", () => {
  const device = createDay('23:50');
  addRoutine(device, { title: 'Read', times: buildTimes('23:00', '24:00') });
  delayTask(device, 'Read', 15);
  expect(listDay(device, TOMORROW)).toEqual(['Read 00:00-00:15', 'Read 23:00-24:00']);
});

it('does not delay an upcoming task past midnight', () => {
  const { unfitTasks } = delayTask(createDay('22:00', WRITE), 'Write', 30);
  expect(unfitTasks.map(({ title }) => title)).toEqual(['Write']);
});
