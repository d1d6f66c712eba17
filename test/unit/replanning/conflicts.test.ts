import { noticeAtom } from '@/atoms/notice';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { postponeUnfitTasks } from '@/services/replanning/replanEdits';

import { listDay } from '../../support/testDevice';
import { createDay, delayTask, setMeeting, startTask } from './support';

describe('a task that a meeting partly covers', () => {
  it('starts now and keeps its end when it is running and the meeting is ahead', () => {
    const device = createDay('13:35', ['Write', '13:15', '14:45']);
    setMeeting(device, '14:30', '15:00');
    startTask(device, 'Write');
    expect(listDay(device)).toContain('Write 13:35-14:45');
  });

  it('starts after the meeting when it is started during it', () => {
    const device = createDay('10:15', ['Write', '09:00', '10:00']);
    setMeeting(device, '09:45', '11:00');
    startTask(device, 'Write');
    expect(listDay(device)).toContain('Write 11:00-12:00');
  });

  it('is not pushed further onto the meeting', () => {
    const device = createDay('12:20', ['Write', '12:00', '12:30'], ['Lunch', '12:30', '13:00']);
    setMeeting(device, '12:55', '14:00');
    delayTask(device, 'Write', 30);
    expect(listDay(device)).toContain('Lunch 14:00-14:30');
  });
});

describe('Undo after moving what did not fit to tomorrow', () => {
  it('reverses the replan too, even if its toast had closed', () => {
    const device = createDay('22:30', ['Film', '21:00', '23:00'], ['Read', '23:00', '23:50']);
    const outcome = delayTask(device, 'Film', 30);
    device.store.set(noticeAtom, null);
    postponeUnfitTasks(device, outcome);
    undoLastEdit(device);
    expect(listDay(device)).toEqual(['Film 21:00-23:00', 'Read 23:00-23:50']);
  });

  it('keeps the previous edit when the replan moved nothing', () => {
    const device = createDay('22:30', ['Read', '23:00', '23:50']);
    postponeUnfitTasks(device, delayTask(device, 'Read', 30));
    undoLastEdit(device);
    expect(listDay(device)).toEqual(['Read 23:00-23:50']);
  });
});
