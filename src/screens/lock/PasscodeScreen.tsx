import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SwitchRow } from '@/components/SwitchRow';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { updateSettings } from '@/store/dataActions';
import { setBiometricsOn } from '@/store/lock/biometricActions';

import { useBiometricMethod } from './useBiometricMethod';

export function PasscodeScreen() {
  const { t } = useLocalization();
  const isPasscodeOn = useAppState((state) => state.lock.passcodeStatus === 'on');
  return (
    <Screen title={t('passcode.title')}>
      <ScreenScrollView>{isPasscodeOn ? <PasscodeOptions /> : <PasscodeIntro />}</ScreenScrollView>
    </Screen>
  );
}

function PasscodeIntro() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('passcode.options.offTitle')}
      message={t('passcode.options.offMessage')}
    >
      <Button
        label={t('passcode.set.title')}
        onPress={() => navigation.navigate('PasscodeEntry', { mode: 'set' })}
      />
    </EmptyState>
  );
}

function PasscodeOptions() {
  const app = useApp();
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { biometricsOn, showTitlesWhenLocked } = useAppState((state) => state.data.settings);
  const biometricMethod = useBiometricMethod();
  const titlesFooter = showTitlesWhenLocked
    ? t('passcode.options.titlesShownFooter')
    : t('passcode.options.titlesHiddenFooter');
  return (
    <>
      <GroupedList footer={t('passcode.options.lockFooter')}>
        <ListRow
          icon="keypad-outline"
          label={t('passcode.change.title')}
          accessory="push"
          onPress={() => navigation.navigate('PasscodeEntry', { mode: 'change' })}
        />
        {biometricMethod && (
          <SwitchRow
            {...biometricMethod}
            isOn={biometricsOn}
            onChange={(isOn) => void setBiometricsOn(app, isOn)}
          />
        )}
      </GroupedList>
      <GroupedList title={t('passcode.options.titlesSection')} footer={titlesFooter}>
        <SwitchRow
          icon="eye-outline"
          label={t('passcode.options.showTitles')}
          isOn={showTitlesWhenLocked}
          onChange={(isOn) => updateSettings(app, { showTitlesWhenLocked: isOn })}
        />
      </GroupedList>
      <Button
        variant="destructiveRow"
        label={t('passcode.turnOff.title')}
        onPress={() => navigation.navigate('PasscodeEntry', { mode: 'turnOff' })}
      />
    </>
  );
}
