// Writes assets/countries/<language>.json from the Unicode CLDR data in Node, because Hermes has
// no Intl.DisplayNames. See docs/holidays.md.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { HOLIDAY_FILE_LOADERS } from '@/lib/holidays/holidayFiles.generated';
import { LANGUAGES, type Language } from '@/lib/settings/languages';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/countries');

/** Their long names are administrative titles, such as "Hong Kong SAR China". */
const SHORT_NAME_CODES = ['HK', 'MO'];

function getDisplayName(code: string, language: Language): string {
  const style = SHORT_NAME_CODES.includes(code) ? 'short' : 'long';
  const displayNames = new Intl.DisplayNames(language, { type: 'region', style, fallback: 'none' });
  const name = displayNames.of(code);
  if (name === undefined) throw new Error(`CLDR has no name: code=${code} language=${language}`);
  return name;
}

for (const language of LANGUAGES) {
  const collator = new Intl.Collator(language);
  const entries = Object.keys(HOLIDAY_FILE_LOADERS)
    .map((code) => [code, getDisplayName(code, language)] as const)
    .sort(([, firstName], [, secondName]) => collator.compare(firstName, secondName));
  const json = JSON.stringify(Object.fromEntries(entries), null, 2);
  writeFileSync(join(OUTPUT_DIRECTORY, `${language}.json`), `${json}\n`);
}
console.log(`Wrote ${LANGUAGES.length} files from CLDR ${process.versions.cldr}`);
