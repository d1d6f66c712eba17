import { EDayPart } from '@/lib/enums/EDayPart';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { TVocabulary } from '@/utils/quickEntry/vocabulary/roles';

export const PT_BR: TVocabulary = {
  number: `uma|um, duas|dois, três, quatro, cinco, seis, sete, oito, nove, dez, onze, doze, treze,
    catorze|quatorze, quinze, dezesseis, dezessete, dezoito, dezenove`,
  tens: ', vinte, trinta, quarenta, cinquenta, sessenta, setenta, oitenta, noventa',
  numberJoiner: 'e',
  fraction: { 15: 'um quarto', 30: 'meia', 45: 'três quartos' },
  ordinal: 'primeiro|primeira, segundo|segunda, terceiro|terceira, quarto|quarta',
  ordinalMark: 'º|ª|°',
  label: `página|páginas|pág|pág.|capítulo|capítulos|exercícios|questões|episódio|episódios|parte|
    sala|quarto|portão|número|nº|versão|tamanho`,

  namedTime: { 720: 'meio-dia|meio dia|meiodia', 1440: 'meia-noite|meia noite|meianoite' },
  hourMark: 'hora|horas|hs|hrs|em ponto',
  minutesPast: 'depois das',
  minutesTo: 'para as|para a|para o|para|pras|pra|pro',
  plus: 'e',
  dayPart: {
    [EDayPart.SMALL_HOURS]: 'da madrugada|de madrugada',
    [EDayPart.MORNING]: 'da manhã|de manhã|pela manhã',
    [EDayPart.AFTERNOON]: 'da tarde|de tarde|à tarde|pela tarde',
    [EDayPart.NIGHT]: 'da noite|de noite|à noite|pela noite'
  },
  dayPartNoun: {
    [EDayPart.MORNING]: 'manhã|manhãs|cedo',
    [EDayPart.AFTERNOON]: 'tarde|tardes',
    [EDayPart.NIGHT]: 'noite|noites'
  },
  todayPart: {
    [EDayPart.SMALL_HOURS]: 'esta madrugada|essa madrugada',
    [EDayPart.MORNING]: 'esta manhã|essa manhã',
    [EDayPart.AFTERNOON]: 'esta tarde|essa tarde',
    [EDayPart.NIGHT]: 'esta noite|essa noite'
  },

  at: {
    [EPlacement.NOWHERE]: 'ao|o|após|a partir de|a partir do|depois do',
    [EPlacement.BEFORE_BREAK]: 'à|para as',
    [EPlacement.AT_EDGE]: 'às|pelas|lá pelas|depois das|após as',
    [EPlacement.ANYWHERE]: 'por volta das|a partir das'
  },
  approximately: 'cerca de|uns|umas|aproximadamente',
  from: 'das|da|de|do|desde',
  to: 'às|à|ao|até',
  between: 'entre',
  until: 'até|antes das|antes da|antes do',
  timeSuffix: 'em ponto|mais ou menos',
  eveningActivity: 'jantar|janta|dormir',

  hourUnit: { 4: 'hs|hrs', 8: 'hora|horas' },
  minuteUnit: 'minuto|minutos',
  for: 'por|durante',
  lengthPrefix: 'de',
  in: 'em|daqui a|daqui|dentro de',
  intervalJoiner: 'em',

  relativeDay: { 0: 'hoje|hj', 1: 'amanhã|amn|amnh', 2: 'depois de amanhã' },
  relativeWeek: {
    0: 'esta semana|nesta semana|essa semana',
    1: 'semana que vem|na semana que vem|próxima semana|na próxima semana'
  },
  weekday: `segunda|segunda-feira|segunda feira, terça|terça-feira|terça feira,
    quarta|quarta-feira|quarta feira, quinta|quinta-feira|quinta feira,
    sexta|sexta-feira|sexta feira, sábado, domingo`,
  shortWeekday: 'seg, ter, qua, qui, sex, sáb, dom',
  month: `janeiro|jan, fevereiro|fev, março|mar, abril|abr, maio|mai, junho|jun, julho|jul,
    agosto|ago, setembro|set, outubro|out, novembro|nov, dezembro|dez`,
  on: 'na|no|em|dia|no dia|esta|este|nesta|neste|essa|nessa|nesse|a partir de',
  next: 'próxima|próximo',
  nextSuffix: 'que vem',
  dateArticle: 'dia|no dia',

  every: 'todo|toda|todos os|todas as|cada|a cada',
  otherSuffix: 'alternados|alternadas',
  period: 'dia|dias, semana|semanas, mês|meses, ano|anos',
  periodAdverb: 'diariamente, semanalmente, mensalmente',
  ofMonth: 'do mês|de cada mês|de todo mês',
  alternatePeriod: 'em dias alternados, quinzenalmente',
  pluralWeekday: `segundas|segundas-feiras, terças|terças-feiras, quartas|quartas-feiras,
    quintas|quintas-feiras, sextas|sextas-feiras, sábados, domingos`,
  pluralArticle: 'às|aos|nas|nos',
  weekdaySet: 'dia útil|dia de semana, fim de semana|final de semana',
  pluralWeekdaySet: 'dias úteis|dias de semana|durante a semana, fins de semana|finais de semana',
  last: 'última|último',
  lastDay: 'último dia',
  dutyOn: 'sim|de trabalho|trabalho|de plantão',
  dutyOff: 'não|de folga|folga|de descanso',

  of: 'de',
  and: 'e',
  or: 'ou',
  link: 'de|da|do|para',
  connective: 'com|em|na|no|para|pra|por|e|sobre',
  owner: 'com|para|pra|de|da|do|a|o',
  unsupported: `ontem|anteontem|mês que vem|próximo mês|este fim de semana|vezes ao dia|
    vezes por dia|vezes por semana|exceto`,
  unsupportedPrefix: 'há|faz|fazem|que|últimos|últimas|próximos|próximas',
  unsupportedSuffix: 'atrás|passada|passado',
  homonym: 'tarde|cedo',
  plain: 'café da manhã|café da tarde|lanche da tarde|segunda via|sexta-feira santa'
};
