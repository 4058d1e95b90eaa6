import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppState } from '@/hooks/useApp';
import type { AppState } from '@/store/appState';

import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';

/** The lock screen is opaque and needs no cover, so it stays visible under a biometric prompt. */
function selectIsCovered({ lock, lifecycleStatus }: AppState): boolean {
  return lock.passcodeStatus === 'on' && !lock.isLocked && lifecycleStatus !== 'active';
}

export function LockGate({ children }: { children: ReactNode }) {
  const isLocked = useAppState((state) => state.lock.isLocked);
  const isContentMounted = useAppState((state) => state.lock.isContentMounted);
  const isCovered = useAppState(selectIsCovered);
  const isContentHidden = isLocked || isCovered;
  return (
    <>
      <View
        testID="lockable-content"
        collapsable={false}
        aria-hidden={isContentHidden}
        style={[styles.content, isContentHidden && styles.hidden]}
      >
        {isContentMounted && children}
      </View>
      {isLocked && <LockScreen />}
      {isCovered && <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would discard the layout, and with it scroll offsets and sheet positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
