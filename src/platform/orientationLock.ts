import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState, Dimensions, Platform } from 'react-native';

const TABLET_MIN_WIDTH_DP = 600;

function applyOrientationLock(): void {
  // `lockAsync` rejects without an activity, as in a background launch.
  if (AppState.currentState !== 'active') return;
  const { width, height } = Dimensions.get('screen');
  const isPhone = Math.min(width, height) < TABLET_MIN_WIDTH_DP;
  void lockAsync(isPhone ? OrientationLock.PORTRAIT_UP : OrientationLock.DEFAULT);
}

/**
 * Keeps Android phones in portrait and lets tablets rotate, which the manifest cannot express. On
 * iOS, Info.plist has separate orientations for iPhone and iPad.
 */
export function startOrientationLock(): void {
  if (Platform.OS !== 'android') return;
  applyOrientationLock();
  // The lock belongs to one activity, and the JavaScript runtime can outlive it.
  AppState.addEventListener('change', applyOrientationLock);
  // A foldable changes between the two sizes.
  Dimensions.addEventListener('change', applyOrientationLock);
}
