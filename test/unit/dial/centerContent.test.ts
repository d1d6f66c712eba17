import { createLocalizer } from '@/i18n/localizer';
import { describeOtherDay, describeToday } from '@/utils/dial/centerContent';
import { getClockReading } from '@/utils/wallClock';

import { buildItem } from '../../support/builders';

const [TODAY, TOMORROW] = ['2027-01-07', '2027-01-08'];
const localizer = createLocalizer({ language: 'en', formatLocale: 'en-GB', uses24HourClock: true });

function describeAt(time, items, tomorrowItems = []) {
  const clock = getClockReading(Date.parse(`${TODAY}T${time}:00Z`), 'UTC');
  const { heading, figure, detail } = describeToday(items, tomorrowItems, clock, localizer);
  return [heading?.title, figure, detail];
}

it('counts to the real end of a split task', () => {
  expect(describeAt('23:30', [buildItem('Sleep', '23:00', '07:00')])).toEqual([
    'Sleep',
    '7 h 30 min left',
    '23:30'
  ]);
});

it('names a reminder that comes before the next task', () => {
  const items = [buildItem('Pills', '08:15'), buildItem('Write', '09:00', '10:00')];
  expect(describeAt('08:00', items)).toEqual(['Pills', 'in 15 min', '08:00']);
});

it('looks past midnight for the next item', () => {
  const tomorrowItems = [buildItem('Train', '00:10', '01:00', { dayKey: TOMORROW })];
  expect(describeAt('23:55', [], tomorrowItems)).toEqual(['Train', 'in 15 min', '23:55']);
});

it("keeps an empty day's hint while tomorrow is far", () => {
  const tomorrowItems = [buildItem('Run', '07:00', '08:00', { dayKey: TOMORROW })];
  expect(describeAt('20:00', [], tomorrowItems)).toEqual([undefined, '20:00', 'Swipe up to plan']);
});

it('does not count previews', () => {
  const items = [
    buildItem('Gym', '07:00', '08:00', { isPreview: true }),
    buildItem('Call', '09:00')
  ];
  expect(describeOtherDay('2027-03-01', items, TODAY, localizer)).toEqual({
    figure: '1 item',
    detail: 'Starts at 09:00'
  });
});
