import { EDayPart } from '@/lib/enums/EDayPart';
import type { TVocabulary } from '@/utils/quickEntry/vocabulary/roles';

export const JA: TVocabulary = {
  number: '一, 二, 三, 四, 五, 六, 七, 八, 九',
  tens: '十, 二十, 三十, 四十, 五十, 六十, 七十, 八十, 九十',
  fraction: { 30: '半' },
  ordinal: '第1|第一, 第2|第二, 第3|第三, 第4|第四',
  label: '第|ページ|問題|会議室|バージョン|p.',

  namedTime: {
    720: '正午|正午12時',
    1440: '真夜中|零時',
    1500: '25時',
    1560: '26時',
    1620: '27時',
    1680: '28時',
    1740: '29時'
  },
  hourMark: '時',
  minuteMark: '分',
  fractionSuffix: { 30: '半' },
  minusSuffix: '前',
  dayPartPrefix: {
    [EDayPart.AM]: '午前|早朝|am',
    [EDayPart.SMALL_HOURS]: '明け方|未明',
    [EDayPart.PM]: '午後|pm',
    [EDayPart.MORNING]: '朝|午前中',
    [EDayPart.MIDDAY]: '昼|お昼|昼食時',
    [EDayPart.EVENING]: '夕方',
    [EDayPart.EVENING_OR_NIGHT]: '晩',
    [EDayPart.NIGHT]: '夜|深夜|夜中|真夜中'
  },
  todayPart: { [EDayPart.AM]: '今朝', [EDayPart.EVENING_OR_NIGHT]: '今夜|今晩' },
  tomorrowPart: { [EDayPart.AM]: '明朝', [EDayPart.EVENING_OR_NIGHT]: '明晩' },

  approximately: '約|およそ|だいたい|大体|ちょうど|きっかり',
  to: 'から|より|ー|から翌|から翌日|〜翌',
  untilSuffix: 'まで|迄',
  timeSuffix:
    '頃|ごろ|ころ|くらい|ぐらい|ちょうど|きっかり|かっきり|ぴったり|丁度|前後|あたり|過ぎ|すぎ|の間',
  eveningActivity: '夕食|夕飯|ディナー|飲み会|就寝|寝る',

  hourUnit: '時間',
  minuteUnit: '分|分間',
  lengthPrefix: '今から',
  lengthSuffix: 'ほど|くらい|ぐらい|程度|だけ',
  laterSuffix: '後',

  relativeDay: {
    0: '今日|本日|きょう',
    1: '明日|あした|あす',
    2: '明後日|あさって',
    3: 'しあさって'
  },
  relativeWeek: { 0: '今週', 1: '来週', 2: '再来週' },
  weekday: `月曜日|月曜|(月), 火曜日|火曜|(火), 水曜日|水曜|(水), 木曜日|木曜|(木),
    金曜日|金曜|(金), 土曜日|土曜|(土), 日曜日|日曜|(日)`,
  weekdayInitial: '月, 火, 水, 木, 金, 土, 日',
  next: '次の|今度の',
  yearMark: '年',
  monthMark: '月',
  dayMark: '日',

  every: '毎',
  everySuffix: 'ごと|毎|に1回|に一回|に1度|に一度',
  period: '日|日間, 週|週間, 月|か月|ヶ月|カ月|ヵ月|ケ月, 年',
  alternatePeriod: '隔日|1日おき|一日おき, 隔週|1週間おき|一週間おき, 隔月',
  weekdaySet: { 2: '週末' },
  pluralWeekdaySet: '平日',
  last: '最終|最後の',
  lastDay: '末日|月末|月末日|最終日',
  dutyOn: '勤|勤務|出勤',
  dutyOff: '休|休み',

  of: 'の',
  and: 'と',
  or: 'か|または',
  particle: 'に|から|より',
  weakParticle: 'は|で',
  possessive: 'の',
  unsupported: '昨日|昨夜|一昨日|先週|来月|来年|今週末|おき|おきに|以外',
  unsupportedPrefix: '直近|週末|百',
  unsupportedSuffix: '前|以内|以前|以降|目',
  homonym: 'am|pm',
  plain: `おきる|にんじん|のり|のむ|からあげ|きょうだい|半休|半額|日記|日本|時計|時代|前田|後輩|
    明日香|今日子|朝日|予約|解約|契約|節約|要約|規約|婚約|約束`
};
