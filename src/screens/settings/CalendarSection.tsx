import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { getCountryName, isSupportedCountry } from '@/lib/countries/countries';
import { getStartOfWeek, parseIsoDate } from '@/lib/dates/isoDate';
import { listBundledHolidays } from '@/lib/holidays/holidays';
import type { WeekStart } from '@/lib/settings/settings';
import { updateSettings } from '@/store/dataActions';
import { setBadgeOn } from '@/store/settingsActions';

import { PickerRow } from './PickerRow';

const WEEK_STARTS: readonly WeekStart[] = [0, 1];

export function CalendarSection() {
  const app = useApp();
  const navigation = useNavigation();
  const { t, language, formatDate } = useLocalization();
  const settings = useAppState((state) => state.data.settings);
  const today = useAppState((state) => state.today);
  const holidayHint = useMissingHolidaysHint();

  const weekStartOptions = WEEK_STARTS.map((value) => ({
    value,
    label: upperFirst(formatDate(getStartOfWeek(today, value), 'weekday')),
  }));
  return (
    <GroupedList title={t('settings.sections.calendar')} footer={holidayHint}>
      <PickerRow
        icon="calendar-clear-outline"
        label={t('settings.weekStart')}
        options={weekStartOptions}
        value={settings.weekStart}
        onChange={(weekStart) => updateSettings(app, { weekStart })}
      />
      <SwitchRow
        icon="flag-outline"
        label={t('settings.holidays')}
        isOn={settings.holidaysOn}
        onChange={(holidaysOn) => updateSettings(app, { holidaysOn })}
      />
      <ListRow
        icon="earth-outline"
        label={t('settings.country.title')}
        value={getCountryName(settings.country, language) ?? t('settings.country.notSet')}
        accessory="push"
        onPress={() => navigation.navigate('Country')}
      />
      <SwitchRow
        icon="notifications-outline"
        label={t('settings.badge.title')}
        isOn={settings.badgeOn}
        onChange={(isOn) => void setBadgeOn(app, isOn)}
      />
    </GroupedList>
  );
}

/** Returns the reason that the current year shows no holidays although they are on. */
function useMissingHolidaysHint(): string | undefined {
  const { t } = useLocalization();
  const { holidaysOn, country } = useAppState((state) => state.data.settings);
  const year = useAppState((state) => parseIsoDate(state.today).year);
  if (!holidaysOn) return undefined;
  if (!isSupportedCountry(country)) return t('settings.country.notSetHint');
  const hasHolidays = listBundledHolidays(country, year).length > 0;
  return hasHolidays ? undefined : t('settings.country.noHolidaysHint');
}
