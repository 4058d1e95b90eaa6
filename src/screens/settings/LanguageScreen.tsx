import { GroupedList } from '@/components/GroupedList';
import { OptionRow } from '@/components/OptionRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { LANGUAGES, resolveLanguage } from '@/lib/settings/languages';
import { setLanguage } from '@/store/settingsActions';

import { LANGUAGE_ENDONYMS } from './languageNames';

export function LanguageScreen() {
  const app = useApp();
  const { t } = useLocalization();
  const setting = useAppState((state) => state.data.settings.language);
  const languageTags = useAppState((state) => state.deviceLocale.languageTags);
  return (
    <Screen title={t('settings.language.title')}>
      <ScreenScrollView>
        <GroupedList>
          <OptionRow
            label={t('settings.language.system')}
            description={LANGUAGE_ENDONYMS[resolveLanguage('system', languageTags)]}
            isSelected={setting === 'system'}
            onPress={() => setLanguage(app, 'system')}
          />
        </GroupedList>
        <GroupedList>
          {LANGUAGES.map((language) => (
            <OptionRow
              key={language}
              label={LANGUAGE_ENDONYMS[language]}
              isSelected={setting === language}
              onPress={() => setLanguage(app, language)}
            />
          ))}
        </GroupedList>
      </ScreenScrollView>
    </Screen>
  );
}
