import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { useApp, useAppState } from '@/hooks/useApp';
import { useFontStatus } from '@/hooks/useFont';
import { useLocalization } from '@/hooks/useLocalization';
import { getFont } from '@/theme/fonts';
import { createTheme, ThemeContext } from '@/theme/theme';

/** Renders nothing, and keeps the splash screen up, until the settings and fonts have loaded. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { device, lifecycle } = useApp().services;
  const hasSettings = useAppState((state) => state.loadStatus !== 'loading');
  const themeSetting = useAppState((state) => state.data.settings.theme);
  const fontId = useAppState((state) => state.data.settings.fontId);
  const font = getFont(fontId, useLocalization().language);
  const usesFont = useAppState((state) => state.data.settings.handwritingOn);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const fontStatus = useFontStatus(font.family, hasSettings && usesFont ? font.asset : null);
  const [areIconsLoaded, iconError] = useFonts(Ionicons.font);
  const [hasLaunched, setHasLaunched] = useState(false);

  const isFontPending = (usesFont && fontStatus === 'loading') || !(areIconsLoaded || iconError);
  if (!hasLaunched && hasSettings && !isFontPending) setHasLaunched(true);

  useEffect(() => device.setColorScheme(themeSetting), [device, themeSetting]);
  useEffect(() => {
    if (hasLaunched) lifecycle.hideSplashScreen();
  }, [hasLaunched, lifecycle]);

  if (!hasLaunched) return null;

  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const barStyle = scheme === 'dark' ? 'light' : 'dark';
  const theme = createTheme(scheme, usesFont && fontStatus === 'loaded' ? font : null);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  );
}
