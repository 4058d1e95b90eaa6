import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 450;

/**
 * Absorbs the second half of a double tap on the control that opened a sheet. It would otherwise
 * dismiss the sheet, or confirm a destructive action whose button has slid under the finger.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
