import {
  createStaticNavigation,
  DefaultTheme,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

import { useCalendarRequest } from '@/hooks/useCalendarRequest';
import { useTheme } from '@/theme/theme';

import { rootStack } from './rootStack';

const StackNavigation = createStaticNavigation(
  rootStack.with(function RootNavigator({ Navigator }) {
    const animation = useReducedMotion() ? 'fade' : 'default';
    // Screens draw their own header, which is the same on both platforms.
    return <Navigator screenOptions={{ headerShown: false, animation }} />;
  }),
);

export function Navigation() {
  const { scheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef();

  useCalendarRequest(() => {
    if (navigationRef.isReady() && navigationRef.canGoBack())
      navigationRef.dispatch(StackActions.popToTop());
  });

  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return <StackNavigation ref={navigationRef} theme={theme} />;
}
