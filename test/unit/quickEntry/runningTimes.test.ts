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
