import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useLocalization } from '@/hooks/useLocalization';

export function UnexpectedErrorScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useLocalization();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        isError
        icon="alert-circle-outline"
        title={t('common.unexpectedError.title')}
        message={t('common.unexpectedError.message')}
      >
        <Button label={t('common.unexpectedError.restart')} onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
