import { describeLine } from './describeLine';

describe('a number at the end of the title', () => {
  it.each([
    ['en', 'Obs bed 4 in 30 min', 'Obs bed 4 | 01-11 | 06:30'],
    ['en', 'Obs bed 4 in 4 hours', 'Obs bed 4 | 01-11 | 10:00'],
    ['en', 'Check B12 in 30 min', 'Check B12 | 01-11 | 06:30'],
    ['en', 'Check B12 in 3 days', 'Check B12 | 01-14'],
    ['en', 'Table for 4 in 30 min', 'Table for 4 | 01-11 | 06:30'],
    ['de', 'Visite Bett 4 in 30 Minuten', 'Visite Bett 4 | 01-11 | 06:30'],
    ['es', 'Revisar cama 4 en 30 minutos', 'Revisar cama 4 | 01-11 | 06:30'],
    ['fr', 'Voir lit 4 dans 30 minutes', 'Voir lit 4 | 01-11 | 06:30'],
    ['it', 'Controllo letto 4 tra 30 minuti', 'Controllo letto 4 | 01-11 | 06:30'],
    ['pt-BR', 'Ver leito 4 em 30 minutos', 'Ver leito 4 | 01-11 | 06:30']
  ])('stays in it before a delay, in %s: "%s"', (language, line, expected) => {
    expect(describeLine(line, { language })).toBe(expected);
  });

  it.each([
    ['en', 'Meds bed 4 tonight at 4', 'Meds bed 4 | 01-12 | 04:00'],
    ['en', 'Meds bed 7 tonight at 4', 'Meds bed 7 | 01-12 | 04:00'],
    ['en', 'Ibuprofen 400 tomorrow at 8am', 'Ibuprofen 400 | 01-12 | 08:00'],
    ['en', 'Chem 2 tomorrow at 9am', 'Chem 2 | 01-12 | 09:00'],
    ['en', 'Math 101 Friday 10am', 'Math 101 | 01-15 | 10:00'],
    ['en', 'Math 101 Mon Wed 10-11am', 'Math 101 | 10:00-11:00 | weekly/1 13 from 01-11'],
    ['de', 'Analysis 2 Mo Mi 10:15-11:45', 'Analysis 2 | 10:15-11:45 | weekly/1 13 from 01-11'],
    ['es', 'Química 2 mañana a las 9', 'Química 2 | 01-12 | 09:00'],
    ['fr', 'Chimie 2 demain à 9h', 'Chimie 2 | 01-12 | 09:00'],
    ['it', 'Analisi 2 domani alle 9', 'Analisi 2 | 01-12 | 09:00'],
    ['pt-BR', 'Cálculo 2 amanhã às 9', 'Cálculo 2 | 01-12 | 09:00'],
    ['ja', '化学2 明日9時', '化学2 | 01-12 | 09:00'],
    ['ko', '화학 2 내일 9시', '화학 2 | 01-12 | 09:00'],
    ['zh-Hans', '化学2 明天9点', '化学2 | 01-12 | 09:00']
  ])('stays in it before a day and a start, in %s: "%s"', (language, line, expected) => {
    expect(describeLine(line, { language, time: '21:30' })).toBe(expected);
  });

  it.each([
    ['a start', 'en', 'Dentist 4 tomorrow'],
    ['a start', 'en', 'Dentist 4 in 3 days'],
    ['a start', 'en', 'Alarm for 7 in 3 days'],
    ['a start', 'en', 'Work 930 5pm'],
    ['a start', 'en', 'Work 9 tomorrow till 5pm'],
    ['a start', 'en', 'Shift 10 tonight - 6am'],
    ['a start', 'en', 'Meds 10 tonight and 6am'],
    ['a start', 'en', 'Dinner 8 tonight at Five Guys'],
    ['a start', 'en', 'Film 8 tonight 12.50'],
    ['a rate', 'en', 'Paracetamol max 4 in 24 hours'],
    ['a deadline', 'en', 'Send by 4 tomorrow at 9am'],
    ['a date', 'en', 'Dentist 22 Friday at 3pm'],
    ['a year', 'en', 'Renew 2028 Jan 15 at 3pm'],
    ['a month', 'ja', 'ジム 2月水金 18時'],
    ['a repeat count', 'en', 'Yoga 6 Mondays at 7pm'],
    ['a repeat count', 'en', 'Gym next 3 Mon Wed 6pm'],
    ['an interval', 'en', 'Bins 2 weekly at 7pm'],
    ['an interval', 'en', 'On call 1 in 4 days at 9am'],
    ['an interval', 'es', 'Gotas de 2 en 2 horas'],
    ['an interval', 'pt-BR', 'Remédio 8 em 8 horas'],
    ['an interval', 'pt-BR', 'Água de meia em meia hora']
  ])('leaves the line unread if it could be %s, in %s: "%s"', (_, language, line) => {
    expect(describeLine(line, { language })).toBeNull();
  });
});
