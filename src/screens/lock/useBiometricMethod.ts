import { useEffect, useState } from 'react';

import type { IconName } from '@/components/Icon';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { BiometricType } from '@/services/authenticator';
import { isAppleDevice } from '@/services/device';

const ICONS = { face: 'scan-outline', fingerprint: 'finger-print' } as const;
const APPLE_LABEL_KEYS = { face: 'faceId', fingerprint: 'touchId' } as const;

/** Returns the icon and label of the enrolled biometric, or null when there is none. */
export function useBiometricMethod(): { icon: IconName; label: string } | null {
  const { authenticator, device } = useApp().services;
  const { t } = useLocalization();
  // The user can change the enrollment in the system settings, so it is read on each resume.
  const resumeCount = useAppState((state) => state.resumeCount);
  const [biometricType, setBiometricType] = useState<BiometricType | null>(null);

  useEffect(() => {
    authenticator.getBiometricType().then(setBiometricType, () => setBiometricType(null));
  }, [authenticator, resumeCount]);

  if (biometricType === null) return null;
  const labelKey = isAppleDevice(device.type) ? APPLE_LABEL_KEYS[biometricType] : biometricType;
  return { icon: ICONS[biometricType], label: t(`passcode.biometrics.${labelKey}`) };
}
