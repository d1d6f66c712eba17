// Hermes lacks these constructors, so code that needs one must fail under Jest as well.
for (const name of ['RelativeTimeFormat', 'PluralRules', 'Locale', 'Segmenter', 'ListFormat']) {
  delete Intl[name];
}
