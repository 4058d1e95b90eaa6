import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BackupScreen } from '@/screens/backup/BackupScreen';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { CategoriesScreen } from '@/screens/categories/CategoriesScreen';
import { DDayDetailScreen } from '@/screens/dday/DDayDetailScreen';
import { DDayFormScreen } from '@/screens/dday/DDayFormScreen';
import { DDayListScreen } from '@/screens/dday/DDayListScreen';
import { PasscodeEntryScreen } from '@/screens/lock/PasscodeEntryScreen';
import { PasscodeScreen } from '@/screens/lock/PasscodeScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { CountryScreen } from '@/screens/settings/CountryScreen';
import { FontScreen } from '@/screens/settings/FontScreen';
import { LanguageScreen } from '@/screens/settings/LanguageScreen';
import { LicenseScreen } from '@/screens/settings/LicenseScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TaskDetailScreen } from '@/screens/task/TaskDetailScreen';
import { WidgetsGuideScreen } from '@/screens/widgets/WidgetsGuideScreen';

export const rootStack = createNativeStackNavigator({
  initialRouteName: 'Calendar',
  screens: {
    Backup: BackupScreen,
    Calendar: CalendarScreen,
    Categories: CategoriesScreen,
    DDayDetail: DDayDetailScreen,
    DDayForm: DDayFormScreen,
    DDayList: DDayListScreen,
    PasscodeEntry: PasscodeEntryScreen,
    Passcode: PasscodeScreen,
    Search: SearchScreen,
    About: AboutScreen,
    Country: CountryScreen,
    Font: FontScreen,
    Language: LanguageScreen,
    License: LicenseScreen,
    Settings: SettingsScreen,
    TaskDetail: TaskDetailScreen,
    WidgetsGuide: WidgetsGuideScreen,
  },
});

type RootStack = typeof rootStack;

// Types `useNavigation()` in every screen without an import of this module.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
