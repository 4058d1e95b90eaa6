import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHost } from '@/components/sheet/SheetHost';
import { TextButton } from '@/components/TextButton';
import { useApp, useAppState } from '@/hooks/useApp';
import { useBackButton } from '@/hooks/useBackButton';
import { useLocalization } from '@/hooks/useLocalization';
import { eraseForForgottenPasscode } from '@/store/lock/eraseActions';
import { createStylesHook } from '@/theme/theme';

import { EraseConfirmSheet } from './EraseConfirmSheet';
import { UnlockPrompt } from './UnlockPrompt';
import { UnreadablePasscode } from './UnreadablePasscode';

/** It has its own `SheetHost`, because the app's is hidden behind it. */
export function LockScreen() {
  const app = useApp();
  const { t } = useLocalization();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isUnreadable = useAppState((state) => state.lock.passcodeStatus === 'unreadable');
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);

  // A field behind the lock would otherwise keep the keyboard and accept input.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(true, () => BackHandler.exitApp());

  const forgotButton = (
    <TextButton label={t('passcode.forgot.title')} onPress={() => setIsEraseSheetOpen(true)} />
  );
  return (
    <View style={styles.screen}>
      <SheetHost>
        <View style={[styles.content, { paddingTop: top }]}>
          {isUnreadable ? (
            <UnreadablePasscode footer={forgotButton} />
          ) : (
            <UnlockPrompt footer={forgotButton} />
          )}
        </View>
        <EraseConfirmSheet
          isOpen={isEraseSheetOpen}
          title={t('passcode.forgot.title')}
          message={t('passcode.forgot.message')}
          onErase={() => eraseForForgottenPasscode(app)}
          onClose={() => setIsEraseSheetOpen(false)}
        />
      </SheetHost>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: { flex: 1 },
}));
