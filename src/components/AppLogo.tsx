import { Image } from 'react-native';

import logo from '@assets/icons/logo.png';

export function AppLogo({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={logo}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
