import { StyleSheet, View } from 'react-native';

import { ROW_INSET } from '@/components/GroupedList';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useApp, useAppState } from '@/hooks/useApp';
import { useHandwritingFont } from '@/hooks/useFont';
import { useLocalization } from '@/hooks/useLocalization';
import type { Translator } from '@/i18n/translator';
import { coversLanguage, type FontId } from '@/lib/settings/fontCoverage';
import type { Language } from '@/lib/settings/languages';
import { setFont } from '@/store/settingsActions';
import { FONTS } from '@/theme/fonts';
import { SPACING } from '@/theme/metrics';
import { createHandwritingStyle } from '@/theme/typography';

const CHECKMARK_SIZE = 22;
/** Every font has these glyphs, so they show a font that lacks the script of the sample. */
const ASCII_SAMPLE = 'Abc 123';

function listScriptNames(fontId: FontId, t: Translator): string[] {
  // A font has a script when it covers a language that needs all of it, accents included.
  const scripts: { name: string; language: Language }[] = [
    { name: t('settings.font.latinScript'), language: 'fr' },
    { name: 'Кириллица', language: 'ru' },
    { name: 'ไทย', language: 'th' },
    { name: '한글', language: 'ko' },
    { name: '日本語', language: 'ja' },
    { name: '中文', language: 'zh-Hans' },
  ];
  return scripts.filter(({ language }) => coversLanguage(fontId, language)).map(({ name }) => name);
}

export function FontRow({ fontId }: { fontId: FontId }) {
  const app = useApp();
  const { t, language } = useLocalization();
  const font = useHandwritingFont(fontId);
  const isSelected = useAppState(
    ({ data }) => data.settings.handwritingOn && data.settings.fontId === fontId,
  );

  const sample = t('settings.font.sample');
  const captionParts = [FONTS[fontId].name, ...listScriptNames(fontId, t)];
  return (
    <Touchable
      role="radio"
      aria-label={captionParts.join(', ')}
      aria-checked={isSelected}
      onPress={() => setFont(app, fontId)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text style={createHandwritingStyle('cardTitle', font)}>
          {coversLanguage(fontId, language) ? sample : `${ASCII_SAMPLE} ${sample}`}
        </Text>
        <Text variant="caption" color="secondaryText">
          {captionParts.join(' · ')}
        </Text>
      </View>
      <View style={styles.checkmarkSlot}>
        {isSelected && <Icon name="checkmark" size={CHECKMARK_SIZE} color="accent" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    // Fits the tallest font, so rows keep their height as the fonts load.
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    paddingLeft: ROW_INSET,
    paddingRight: SPACING.md,
  },
  labels: { flex: 1 },
  checkmarkSlot: { width: CHECKMARK_SIZE },
});
