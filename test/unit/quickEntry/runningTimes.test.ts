import { describeLine } from './describeLine';

describe('a morning time after a word for the night', () => {
  it.each([
    ['en', 'Meds tonight at 6am'],
    ['en', 'Meds tonight at 06:00'],
    ['en', 'Meds 06:00 tonight'],
    ['de', 'Meds heute Nacht um 6 Uhr morgens'],
    ['de', 'Meds heute Nacht um 06:00'],
    ['es', 'Meds esta noche a las 6 de la mañana'],
    ['es', 'Meds esta noche a las 06:00'],
    ['fr', 'Meds cette nuit à 6h du matin'],
    ['fr', 'Meds cette nuit à 06h00'],
    ['it', 'Meds stanotte alle 6 del mattino'],
    ['it', 'Meds stanotte alle 06:00'],
    ['pt-BR', 'Meds esta noite às 6 da manhã'],
    ['pt-BR', 'Meds hoje à noite às 06:00'],
    ['ja', 'Meds 今夜 午前6時'],
    ['ja', 'Meds 今夜06:00'],
    ['ko', 'Meds 오늘 밤 06:00'],
    ['zh-Hans', 'Meds 今晚凌晨6点'],
    ['zh-Hans', 'Meds 今晚06:00']
  ])('is tomorrow at 21:30, in %s: "%s"', (language, line) => {
    expect(describeLine(line, { language, time: '21:30' })).toBe('Meds | 01-12 | 06:00');
  });

  it.each([
    ['Meds tonight at 7am', '15:00', 'Meds | 01-12 | 07:00'],
    ['Meds tonight at 6am', '04:10', 'Meds | 01-11 | 06:00'],
    ['Meds Friday night at 6am', '15:00', 'Meds | 01-16 | 06:00'],
    ['Meds tonight 06:30-07:00', '21:30', 'Meds | 01-12 | 06:30-07:00']
  ])('ends that night in "%s" at %s', (line, time, expected) => {
    expect(describeLine(line, { time })).toBe(expected);
  });

  it.each([
    ['en', 'Film tonight at 07:30', '15:00', 'Film | 01-11 | 19:30'],
    ['en', 'Film tonight at 07:30', '18:30', 'Film | 01-11 | 19:30'],
    ['en', 'Film tonight at 7', '19:05', 'Film | 01-11 | 19:00'],
    ['en', 'Film tonight 07:00-10pm', '19:05', 'Film | 01-11 | 19:00-22:00'],
    ['es', 'Film hoy a las 07:30 de la noche', '21:30', 'Film | 01-11 | 19:30'],
    ['zh-Hans', 'Film 晚上07:30', '21:30', 'Film | 19:30']
  ])('is not assumed in %s for "%s" at %s', (language, line, time, expected) => {
    expect(describeLine(line, { language, time })).toBe(expected);
  });

  it('is unread in "tonight at 07:30" after midnight', () => {
    expect(describeLine('Film tonight at 07:30', { time: '00:30' })).toBeNull();
  });
});

describe('an end with no start', () => {
  it.each([
    ['en', 'Audit till 2'],
    ['de', 'Audit bis 2 Uhr'],
    ['es', 'Audit hasta las 2'],
    ['fr', 'Audit jusqu’à 2 heures'],
    ['it', 'Audit fino alle 2'],
    ['pt-BR', 'Audit até as 2'],
    ['ja', 'Audit 2時まで'],
    ['ko', 'Audit 2시까지'],
    ['zh-Hans', 'Audit 到2点']
  ])('is in the coming night at 21:30, in %s: "%s"', (language, line) => {
    expect(describeLine(line, { language, time: '21:30' })).toBe('Audit | -02:00');
  });

  it.each([
    ['Audit till 11', '21:30', 'Audit | -23:00'],
    ['Audit till 12', '21:30', 'Audit | -24:00'],
    ['Audit till 2pm', '21:30', 'Audit | -14:00'],
    ['Audit till 2', '04:10', 'Audit | -14:00'],
    ['Audit tonight till 7', '21:30', 'Audit | 01-11 | -07:00'],
    ['Audit Monday till 5', '21:30', 'Audit | 01-11 | -17:00'],
    ['Evening class till 7', '19:05', 'Evening class | -19:00'],
    ['Night shift till 7', '02:20', 'Night shift | -07:00']
  ])('resolves "%s" at %s as %s', (line, time, expected) => {
    expect(describeLine(line, { time })).toBe(expected);
  });
});

describe('a start that has passed in the night that is running', () => {
  it.each([
    ['en', 'Break tonight 4-4:30'],
    ['de', 'Break heute Nacht 4-4:30'],
    ['es', 'Break esta noche de 4 a 4:30'],
    ['fr', 'Break cette nuit de 4h à 4h30'],
    ['it', 'Break stanotte dalle 4 alle 4:30'],
    ['pt-BR', 'Break hoje à noite das 4 às 4:30'],
    ['ja', 'Break 今夜4時から4時半まで'],
    ['ko', 'Break 오늘 밤 4시부터 4시 반까지'],
    ['zh-Hans', 'Break 今晚4点到4点半']
  ])('stays on today at 04:10, in %s: "%s"', (language, line) => {
    expect(describeLine(line, { language, time: '04:10' })).toBe('Break | 01-11 | 04:00-04:30');
  });

  it.each([
    ['Meds tonight at 4', 'Meds | 01-11 | 04:00'],
    ['Meds tonight at 2', 'Meds | 01-12 | 02:00'],
    ['Audit tonight at 2 for 3 hours', 'Audit | 01-11 | 02:00 | 180 min'],
    ['Break 4-4:30 at night', 'Break | 04:00-04:30'],
    ['Sleep midnight-7am', 'Sleep | 00:00-07:00'],
    ['Meds at 4 at night', 'Meds | 01-12 | 04:00'],
    ['Bed tonight at midnight', 'Bed | 01-12 | 00:00'],
    ['Break Monday night 4-4:30', 'Break | 01-12 | 04:00-04:30']
  ])('resolves "%s" at 04:10 as %s', (line, expected) => {
    expect(describeLine(line, { time: '04:10' })).toBe(expected);
  });
});

describe('a range with no part of the day', () => {
  it.each([
    ['en', 'Focus from 9 to 11'],
    ['de', 'Focus 9-11 Uhr'],
    ['es', 'Focus de 9 a 11'],
    ['fr', 'Focus de 9 heures à 11 heures'],
    ['it', 'Focus dalle 9 alle 11'],
    ['pt-BR', 'Focus das 9 às 11'],
    ['ja', 'Focus 9時から11時まで'],
    ['ko', 'Focus 9시부터 11시까지'],
    ['zh-Hans', 'Focus 9点到11点']
  ])('is the one that has just begun at 09:10, in %s: "%s"', (language, line) => {
    expect(describeLine(line, { language, time: '09:10' })).toBe('Focus | 09:00-11:00');
  });

  it.each([
    ['Focus from 9 to 12', '09:59', 'Focus | 09:00-12:00'],
    ['Focus from 9 to 12', '10:00', 'Focus | 21:00-24:00'],
    ['Yoga from 7 to 8', '07:30', 'Yoga | 19:00-20:00'],
    ['Film from 8 to 10', '20:10', 'Film | 20:00-22:00'],
    ['Break 4-4:30', '04:10', 'Break | 04:00-04:30'],
    ['Break 1-1:30', '21:30', 'Break | 13:00-13:30'],
    ['Dinner from 7 to 9', '07:10', 'Dinner | 19:00-21:00'],
    ['Lunch from 12 to 1', '00:10', 'Lunch | 12:00-13:00'],
    ['Gym from half past 5 to 7', '06:00', 'Gym | 17:30-19:00'],
    ['Work 9-5', '21:10', 'Work | 09:00-17:00']
  ])('resolves "%s" at %s as %s', (line, time, expected) => {
    expect(describeLine(line, { time })).toBe(expected);
  });
});
