import { useEffect, useRef, type ReactNode } from 'react';

import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { unlockWithBiometrics } from '@/store/lock/biometricActions';
import { unlockWithPasscode } from '@/store/lock/passcodeActions';

import { PasscodePrompt } from './PasscodePrompt';
import { useBiometricMethod } from './useBiometricMethod';

export function UnlockPrompt({ footer }: { footer: ReactNode }) {
  const app = useApp();
  const { t } = useLocalization();
  const biometricsOn = useAppState((state) => state.data.settings.biometricsOn);
  const isActive = useAppState((state) => state.lifecycleStatus === 'active');
  const biometricMethod = useBiometricMethod();
  const hasPromptedRef = useRef(false);

  // Once per lock: dismissing the system prompt makes the app active again, which would loop.
  useEffect(() => {
    if (!isActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void unlockWithBiometrics(app);
  }, [app, isActive]);

  const biometricKey =
    biometricsOn && biometricMethod
      ? { ...biometricMethod, onPress: () => void unlockWithBiometrics(app) }
      : undefined;
  return (
    <PasscodePrompt
      title={t('passcode.lock.title')}
      biometricKey={biometricKey}
      footer={footer}
      onSubmit={(passcode) => unlockWithPasscode(app, passcode)}
    />
  );
}
