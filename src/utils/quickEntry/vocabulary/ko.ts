import { EDayPart } from '@/lib/enums/EDayPart';
import type { TVocabulary } from '@/utils/quickEntry/vocabulary/roles';

const SINO_KOREAN_ONES = ['', '일', '이', '삼', '사', '오', '육', '칠', '팔', '구'];

// 10 to 59. On their own, most of the ones are everyday words.
const SINO_KOREAN_NUMBERS = ['십', '이십', '삼십', '사십', '오십'].flatMap((tens) =>
  SINO_KOREAN_ONES.map((ones) => tens + ones)
);

export const KO: TVocabulary = {
  number: `한, 두, 세|삼, 네, 다섯|오, 여섯, 일곱|칠, 여덟, 아홉, ${SINO_KOREAN_NUMBERS.join(', ')}`,
  tens: '열, 스물|스무, 서른, 마흔, 쉰',
  fraction: { 30: '반' },
  ordinal: `첫째|첫째 주|첫째주|첫 번째|첫번째, 둘째|둘째 주|둘째주|두 번째|두번째,
    셋째|셋째 주|셋째주|세 번째|세번째, 넷째|넷째 주|넷째주|네 번째|네번째`,
  label: '페이지|문제|회의실|시즌|버전',

  namedTime: { 720: '정오|정오 12시|12시 정오', 1440: '자정|자정 12시' },
  hourMark: '시',
  minuteMark: '분',
  fractionSuffix: { 30: '반' },
  minusSuffix: '전',
  dayPartPrefix: {
    [EDayPart.AM]: '오전',
    [EDayPart.SMALL_HOURS]: '새벽',
    [EDayPart.PM]: '오후',
    [EDayPart.MORNING]: '아침',
    [EDayPart.MIDDAY]: '낮',
    [EDayPart.EVENING]: '저녁',
    [EDayPart.NIGHT]: '밤|한밤중'
  },

  approximately: '대략|정각|정확히',
  to: '부터|에서',
  untilSuffix: '까지|이전',
  timeSuffix: '쯤|경|께|무렵|즈음|정각|사이|이후',
  eveningActivity: '저녁식사|회식|취침',

  hourUnit: '시간',
  minuteUnit: '분|분간|분 동안|분동안',
  lengthSuffix: '동안|정도|쯤',
  lengthPrefix: '지금부터',
  laterSuffix: '후|뒤|이후|있다가|안|안에|내|내에|이내',

  relativeDay: { 0: '오늘|금일', 1: '내일|낼', 2: '모레|낼모레|내일모레|내일 모레' },
  relativeWeek: {
    0: '이번 주|이번주|요번 주|요번주',
    1: '다음 주|다음주|담주|차주',
    2: '다다음 주|다다음주|다담주'
  },
  weekday: [...'월화수목금토일'].map((day) => `${day}요일|${day}욜|(${day})`).join(', '),
  weekdayInitial: '월, 화, 수, 목, 금, 토, 일',
  on: '이번',
  next: '다음|오는',
  yearMark: '년',
  monthMark: '월',
  dayMark: '일',

  every: '매',
  everySuffix: '마다|간격으로',
  period: '일, 주|주일, 월|달|개월, 년',
  alternatePeriod: '격일|이틀마다, 격주, 격월',
  weekdaySet: { 2: '주말' },
  pluralWeekdaySet: '평일|주중',
  last: '마지막|마지막 주|마지막주',
  lastDay: '말일|마지막 날',
  dutyOn: '근무|근|일하고',
  dutyOff: '휴무|휴식|휴|쉬고',

  and: '과|와',
  or: '또는|나',
  particle: '에|에서|부터|는|은|로|엔',
  possessive: '의',
  unsupported: '어제|그제|엊그제|지난주|지난 주|다음 달|다음달|담달|내년|제외|빼고',
  unsupportedPrefix: '지난|저번|주말',
  unsupportedSuffix: '전',
  plain: '세일|네일|오일|열일|수화|목수'
};
