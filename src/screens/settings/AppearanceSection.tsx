import { useNavigation } from '@react-navigation/native';

import { GroupedList } from '@/components/GroupedList';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { THEME_SETTINGS, type ThemeSetting } from '@/lib/settings/settings';
import { updateSettings } from '@/store/dataActions';
import { FONTS } from '@/theme/fonts';

import { LANGUAGE_ENDONYMS } from './languageNames';
import { PickerRow } from './PickerRow';

const THEME_ICONS: Record<ThemeSetting, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function AppearanceSection() {
  const app = useApp();
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { fontId, handwritingOn, language, theme } = useAppState((state) => state.data.settings);

  const themeOptions = THEME_SETTINGS.map((value) => ({
    value,
    icon: THEME_ICONS[value],
    label: t(`settings.theme.${value}`),
  }));
  return (
    <GroupedList title={t('settings.sections.appearance')}>
      <ListRow
        icon="text-outline"
        label={t('settings.font.title')}
        value={handwritingOn ? FONTS[fontId].name : t('settings.font.system')}
        valueVariant="note"
        accessory="push"
        onPress={() => navigation.navigate('Font')}
      />
      <PickerRow
        icon="contrast-outline"
        label={t('settings.theme.title')}
        options={themeOptions}
        value={theme}
        onChange={(value) => updateSettings(app, { theme: value })}
      />
      <ListRow
        icon="language-outline"
        label={t('settings.language.title')}
        value={language === 'system' ? t('settings.language.system') : LANGUAGE_ENDONYMS[language]}
        accessory="push"
        onPress={() => navigation.navigate('Language')}
      />
      <ListRow
        icon="grid-outline"
        label={t('settings.widgets')}
        accessory="push"
        onPress={() => navigation.navigate('WidgetsGuide')}
      />
    </GroupedList>
  );
}
