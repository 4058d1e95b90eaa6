import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useApp } from '@/hooks/useApp';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLocalization } from '@/hooks/useLocalization';
import { loadPasscode } from '@/store/lock/passcodeActions';

export function UnreadablePasscode({ footer }: { footer: ReactNode }) {
  const app = useApp();
  const { t } = useLocalization();
  const padding = useContentPadding();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryLoad() {
    setIsRetrying(true);
    await loadPasscode(app);
    setIsRetrying(false);
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, padding]}>
      <EmptyState
        isError
        icon="lock-closed-outline"
        title={t('passcode.lock.unreadableTitle')}
        message={t('passcode.lock.unreadableMessage')}
      >
        <Button label={t('common.retry')} isBusy={isRetrying} onPress={() => void retryLoad()} />
        {footer}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
