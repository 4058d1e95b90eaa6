import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Consumes Android's back button while `isEnabled`. The most recently enabled handler wins. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
