import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskCard } from '@/components/TaskCard';
import { useLocalization } from '@/hooks/useLocalization';
import { CATEGORY_PALETTE } from '@/lib/categories/palette';
import { ROW_GAP } from '@/theme/metrics';

const PREVIEW_CATEGORY_COLOR = CATEGORY_PALETTE[4];

/** Two task rows in the selected font. They are not stored. */
export function FontPreview() {
  const { t } = useLocalization();
  return (
    <View style={styles.list}>
      <PreviewTask title={t('settings.font.previewOpenTask')} isInitiallyDone={false} />
      <PreviewTask title={t('settings.font.previewDoneTask')} isInitiallyDone />
    </View>
  );
}

function PreviewTask({ title, isInitiallyDone }: { title: string; isInitiallyDone: boolean }) {
  const { t } = useLocalization();
  const [isDone, setIsDone] = useState(isInitiallyDone);
  return (
    <TaskCard
      title={title}
      isDone={isDone}
      category={{ name: t('settings.font.previewCategory'), colour: PREVIEW_CATEGORY_COLOR }}
      onToggle={() => setIsDone(!isDone)}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: ROW_GAP } });
