import * as chrono from 'chrono-node';

import { type IGrammar, MASK } from '@/utils/quickEntry/grammar';

export const JAPANESE: IGrammar = {
  parser: chrono.ja.casual,
  rewriteRules: [
    [/朝の?(?=\d{1,2}[時:](?!間))/g, '午前'],
    [/(?:今夜|夜|夕方)の?(?=\d{1,2}[時:](?!間))/g, '午後'],
    [/正午/g, '12時'],
    [/時間半/g, '時間30分']
  ],
  trailingParticles: 'までに?|から|ごろ|頃|に|の|は',
  dayAfterTomorrow: '明後日|あさって',
  hourUnits: '時間',
  minuteUnits: '分間?',
  relativeSuffixes: '後に?'
};

export const KOREAN: IGrammar = {
  parser: chrono.ko.casual,
  rewriteRules: [
    [/정오/g, '오후 12시'],
    [/한 ?시간/g, '1시간'],
    [/두 ?시간/g, '2시간'],
    [/시간 ?반/g, '시간 30분']
  ],
  trailingParticles: '까지|부터|쯤|에(?!\\S)',
  hourUnits: '시간(?: ?동안)?',
  minuteUnits: '분(?: ?동안|간)?',
  relativeSuffixes: '[후뒤]에?(?!\\S)'
};

export const CHINESE: IGrammar = {
  parser: chrono.zh.hans.casual,
  rewriteRules: [
    // On its own this means "a little", not one o'clock.
    [/(?<![午晨上十])一点(?![半钟到\d])/g, MASK],
    [/[一1]个半小时/g, '90分钟'],
    [/半个?小时/g, '30分钟'],
    [/一个?小时/g, '1小时'],
    [/两个?小时/g, '2小时']
  ],
  trailingParticles: '钟|左右',
  hourUnits: '个?小时',
  minuteUnits: '分钟',
  relativeSuffixes: '以?后'
};
