import { createLocalizer } from '@/i18n/localizer';
import { layOutShareImage, maskEvents } from '@/utils/share/shareLayout';

import { buildItem } from '../../support/builders';

const localizer = createLocalizer({ language: 'en', formatLocale: 'en-GB', uses24HourClock: true });
const layOutCopies = (title, count) =>
  layOutShareImage(Array(count).fill(buildItem(title, '09:00', '10:00')), localizer);

it('shows a calendar event as Busy', () => {
  const items = [
    buildItem('Interview', '09:00', '10:00', { source: 'calendar' }),
    buildItem('Run', '11:00')
  ];
  expect(maskEvents(items, localizer).map(({ title }) => title)).toEqual(['Busy', 'Run']);
});

it('keeps the font size for a title of 60 characters', () => {
  expect(layOutCopies('Long word '.repeat(6), 2).fontSize).toBe(layOutCopies('Run', 2).fontSize);
});

it.each([0, 1, 20, 30])('lists all of %i items', (count) => {
  expect(layOutCopies('Team meeting', count).columns.flat()).toHaveLength(count);
});

it('counts the items that have no room in the list', () => {
  const { columns, omittedCount } = layOutCopies('Team meeting', 200);
  expect(columns.flat().length + omittedCount).toBe(200);
});
