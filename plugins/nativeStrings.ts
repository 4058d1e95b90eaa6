import type { Language } from '../src/lib/settings/languages';
import de from './strings/de.json';
import en from './strings/en.json';
import es from './strings/es.json';
import fr from './strings/fr.json';
import id from './strings/id.json';
import it from './strings/it.json';
import ja from './strings/ja.json';
import ko from './strings/ko.json';
import ptBR from './strings/pt-BR.json';
import ru from './strings/ru.json';
import th from './strings/th.json';
import vi from './strings/vi.json';
import zhHans from './strings/zh-Hans.json';
import zhHant from './strings/zh-Hant.json';

/** Text that the system shows without running the app. A missing key is a type error. */
export const NATIVE_STRINGS: Record<Language, typeof en> = {
  en,
  ko,
  ja,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  es,
  fr,
  de,
  it,
  'pt-BR': ptBR,
  ru,
  vi,
  th,
  id,
};

/** Android looks up Indonesian resources by the withdrawn ISO 639 code `in`. */
export function getAndroidLocale(language: Language): string {
  return language === 'id' ? 'in' : language;
}
