import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/AppLogo';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { PASSCODE_LENGTH } from '@/lib/passcode/passcodeRecord';
import type { PasscodeResult } from '@/store/lock/passcodeActions';
import { SPACING } from '@/theme/metrics';

import { Keypad, type BiometricKey } from './Keypad';
import { PasscodeDots, type PasscodeDotsHandle } from './PasscodeDots';
import { usePromptMetrics } from './usePromptMetrics';

export type PromptResult = PasscodeResult | 'mismatch';

interface PasscodePromptProps {
  title: string;
  /** Shown under the dots while there is no error. */
  hint?: string;
  biometricKey?: BiometricKey;
  footer?: ReactNode;
  /** Called with each complete entry. */
  onSubmit: (passcode: string) => Promise<PromptResult>;
}

export function PasscodePrompt({
  title,
  hint,
  biometricKey,
  footer,
  onSubmit,
}: PasscodePromptProps) {
  const { haptics } = useApp().services;
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const { logoSize, headerGap, footerGap } = usePromptMetrics();
  const lockoutMessage = useLockoutMessage();
  const dotsRef = useRef<PasscodeDotsHandle>(null);
  const [digits, setDigits] = useState('');
  const [rejectionMessage, setRejectionMessage] = useState<string | null>(null);

  useAnnouncement(title);
  useAnnouncement(rejectionMessage);

  async function submitPasscode(passcode: string) {
    setDigits('');
    dotsRef.current?.flashDots();
    const result = await onSubmit(passcode);
    if (result === 'accepted') return;

    haptics.playFeedback('error');
    dotsRef.current?.shakeDots();
    if (result === 'lockedOut') return;
    setRejectionMessage(t(`passcode.errors.${result}`));
  }

  function appendDigit(digit: number) {
    const nextDigits = `${digits}${digit}`;
    haptics.playFeedback('selection');
    setRejectionMessage(null);
    if (nextDigits.length < PASSCODE_LENGTH) setDigits(nextDigits);
    else void submitPasscode(nextDigits);
  }

  const errorMessage = lockoutMessage ?? rejectionMessage;
  const hasError = errorMessage !== null;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.sm }]}
    >
      <View style={[styles.header, { gap: headerGap }]}>
        <AppLogo size={logoSize} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <PasscodeDots ref={dotsRef} enteredCount={digits.length} hasError={hasError} />
      </View>
      <View style={styles.messageSlot}>
        <Text
          variant="caption"
          color={hasError ? 'danger' : 'secondaryText'}
          style={styles.message}
        >
          {errorMessage ?? hint}
        </Text>
      </View>
      <Keypad
        disabled={lockoutMessage !== null}
        biometricKey={biometricKey}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
      {footer && <View style={{ marginTop: footerGap }}>{footer}</View>}
    </ScrollView>
  );
}

/** Returns the countdown text, or null without a lockout. It is announced once, not each second. */
function useLockoutMessage(): string | null {
  const { t } = useLocalization();
  const remainingSeconds = useAppState((state) => state.lock.lockoutRemainingSeconds);
  const isLockedOut = remainingSeconds > 0;
  const message = t('passcode.lockout', { count: remainingSeconds });
  const announceLockout = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));

  useEffect(() => {
    if (isLockedOut) announceLockout();
  }, [isLockedOut]);

  return isLockedOut ? message : null;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  header: { alignItems: 'center' },
  title: { textAlign: 'center' },
  // Two lines high, so that a message does not move the keys.
  messageSlot: { minHeight: 46, justifyContent: 'center' },
  message: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
