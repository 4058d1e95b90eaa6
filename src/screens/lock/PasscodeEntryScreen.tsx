import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Screen } from '@/components/screen/Screen';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { dismissToast, showToast } from '@/store/dataActions';
import { setPasscode, turnOffPasscode, verifyPasscode } from '@/store/lock/passcodeActions';

import { PasscodePrompt, type PromptResult } from './PasscodePrompt';

type Step = { name: 'current' | 'new' } | { name: 'confirm'; newPasscode: string };

type PasscodeEntryScreenProps = StaticScreenProps<{ mode: 'set' | 'change' | 'turnOff' }>;

export function PasscodeEntryScreen({ route }: PasscodeEntryScreenProps) {
  const { mode } = route.params;
  const app = useApp();
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [step, setStep] = useState<Step>({ name: mode === 'set' ? 'new' : 'current' });

  // A toast would cover the bottom keys.
  useEffect(() => dismissToast(app), [app]);

  function finishFlow() {
    navigation.goBack();
    showToast(app, { message: t(`passcode.${mode}.done`) });
  }

  async function submitCurrentPasscode(passcode: string): Promise<PromptResult> {
    if (mode === 'turnOff') {
      const result = await turnOffPasscode(app, passcode);
      if (result === 'accepted') finishFlow();
      return result;
    }
    const result = await verifyPasscode(app, passcode);
    if (result === 'accepted') setStep({ name: 'new' });
    return result;
  }

  async function submitConfirmation(passcode: string, expected: string): Promise<PromptResult> {
    if (passcode !== expected) {
      setStep({ name: 'new' });
      return 'mismatch';
    }
    const result = await setPasscode(app, passcode);
    if (result === 'accepted') finishFlow();
    return result;
  }

  async function submitPasscode(passcode: string): Promise<PromptResult> {
    switch (step.name) {
      case 'current':
        return submitCurrentPasscode(passcode);
      case 'new':
        setStep({ name: 'confirm', newPasscode: passcode });
        return 'accepted';
      case 'confirm':
        return submitConfirmation(passcode, step.newPasscode);
    }
  }

  return (
    <Screen title={t(`passcode.${mode}.title`)}>
      <PasscodePrompt
        title={t(`passcode.steps.${step.name}`)}
        hint={step.name === 'current' ? undefined : t('passcode.newPasscodeHint')}
        onSubmit={submitPasscode}
      />
    </Screen>
  );
}
