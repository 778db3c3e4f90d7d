// Hermes lacks these, so every test of the app runs without them.
for (const name of [
  "PluralRules",
  "DisplayNames",
  "RelativeTimeFormat",
  "ListFormat",
  "Segmenter",
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
