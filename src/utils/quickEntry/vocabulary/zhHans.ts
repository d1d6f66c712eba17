import { EDayPart } from '@/lib/enums/EDayPart';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { TVocabulary } from '@/utils/quickEntry/vocabulary/roles';

const WEEKDAY_NUMERALS = ['一', '二', '三', '四', '五', '六', '日|天'];

// Each of these, followed by a numeral, names a weekday.
const WEEK_WORDS = ['周', '週', '星期', '礼拜', '禮拜'];

function listWeekdayNames(numerals: string): string {
  return numerals
    .split('|')
    .flatMap((numeral) => WEEK_WORDS.map((weekWord) => weekWord + numeral))
    .join('|');
}

/** Includes traditional characters, because every Chinese locale resolves to this language. */
export const ZH_HANS: TVocabulary = {
  number: '一, 二|两|兩, 三, 四, 五, 六, 七, 八, 九',
  tens: '十, 二十|廿, 三十|卅, 四十, 五十, 六十, 七十, 八十, 九十',
  zero: '零',
  fraction: { 15: '一刻', 30: '半', 45: '三刻' },
  ordinal: '第一个|第1个, 第二个|第2个, 第三个|第3个, 第四个|第4个',
  label: '第|会议室|房间',

  namedTime: { 720: '中午|正午', 1440: '午夜|零点|零點' },
  hourMark: '点|點|点钟|點鐘|时|時',
  minuteMark: { 1: '分', 5: '個字' },
  fractionSuffix: {
    5: '搭一|踏一',
    10: '搭二|踏二',
    15: '一刻|1刻|搭三|踏三',
    20: '搭四|踏四',
    25: '搭五|踏五',
    30: '半|搭半|踏半',
    35: '搭七|踏七',
    40: '搭八|踏八',
    45: '三刻|3刻|搭九|踏九',
    50: '搭十|踏十'
  },
  plus: '过|過',
  minus: '差',
  dayPartPrefix: {
    [EDayPart.SMALL_HOURS]: '凌晨',
    [EDayPart.PM]: '下午|午后|晏晝',
    [EDayPart.MORNING]: '上午|早上|早晨|清晨|早|朝早',
    [EDayPart.MIDDAY]: '中午',
    [EDayPart.EVENING]: '傍晚',
    [EDayPart.EVENING_OR_NIGHT]: '晚上|晚|晚间|夜晚',
    [EDayPart.NIGHT]: '夜里|夜间|半夜|深夜|午夜'
  },
  todayPart: { [EDayPart.MORNING]: '今早', [EDayPart.EVENING_OR_NIGHT]: '今晚|今夜' },
  tomorrowPart: { [EDayPart.MORNING]: '明早', [EDayPart.EVENING_OR_NIGHT]: '明晚' },

  at: { [EPlacement.NOWHERE]: '在' },
  approximately: '大约|大約|大概',
  from: '从|從',
  to: '到|至',
  until: '直到|到',
  untilSuffix: '之前|以前|前|为止',
  timeSuffix: '左右|整|之间|的时候',
  eveningActivity: '晚饭|晚餐|睡觉',

  hourUnit: '小时|小時|个小时|個小時|钟头|个钟头|个钟|個鐘|钟|鐘',
  minuteUnit: { 1: '分钟|分鐘', 5: '個字' },
  for: '持续',
  in: '过|過|再过|再過',
  lengthSuffix: '左右',
  laterSuffix: '后|後|之后|之後|以后|以後',

  relativeDay: { 0: '今天|今日', 1: '明天|明日', 2: '后天|後天', 3: '大后天|大後天' },
  weekPrefix: { 0: '这|這|这个|這個|本', 1: '下|下个|下個', 2: '下下|下下个' },
  weekday: WEEKDAY_NUMERALS.map(listWeekdayNames).join(', '),
  weekdayInitial: '一, 二, 三, 四, 五, 六, 日',
  on: '在',
  yearMark: '年',
  monthMark: '月',
  dayMark: '日|号|號',

  every: '每|每个|每隔|每逢',
  alternate: '隔',
  period: '天|日, 周|週|星期|个星期|礼拜, 月|个月, 年',
  alternatePeriod: '隔天|隔日|每隔一天|每隔1天, 每隔一周|每隔1周',
  weekdaySet: { 2: '周末|週末' },
  pluralWeekdaySet: '工作日',
  last: '最后一个',
  lastDay: '最后一天|月底',
  dutyOn: '上|做|上班|工作',
  dutyOff: '休|休息',

  of: '的',
  and: '和|个|個',
  or: '或|或者',
  possessive: '的',
  unsupported: '昨天|昨晚|前天|上周|上週|明年|除了|除外',
  unsupportedPrefix: '周末|週末|個|百',
  unsupportedSuffix: '多|内|以内',
  plain: `早一点|晚一点|点建议|点意见|前端|后端|后台|
    一下|一起|一点点|一点儿|点心|点外卖|整理|前往|前台|分享|分析|日记|多喝|现在`
};
