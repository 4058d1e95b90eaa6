import { partition } from 'es-toolkit';

import { GroupedList } from '@/components/GroupedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SwitchRow } from '@/components/SwitchRow';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { coversLanguage, FONT_IDS, type FontId } from '@/lib/settings/fontCoverage';
import { updateSettings } from '@/store/dataActions';

import { FontPreview } from './FontPreview';
import { FontRow } from './FontRow';

function renderFontRow(fontId: FontId) {
  return <FontRow key={fontId} fontId={fontId} />;
}

export function FontScreen() {
  const app = useApp();
  const { t, language } = useLocalization();
  const isHandwritingOn = useAppState((state) => state.data.settings.handwritingOn);
  const [coveringFontIds, otherFontIds] = partition(FONT_IDS, (fontId) =>
    coversLanguage(fontId, language),
  );
  return (
    <Screen title={t('settings.font.title')}>
      <ScreenScrollView>
        <FontPreview />
        <GroupedList>
          <SwitchRow
            label={t('settings.font.handwriting')}
            isOn={isHandwritingOn}
            onChange={(handwritingOn) => updateSettings(app, { handwritingOn })}
          />
        </GroupedList>
        <GroupedList>{coveringFontIds.map(renderFontRow)}</GroupedList>
        {otherFontIds.length > 0 && (
          <GroupedList
            title={t('settings.font.otherFonts')}
            footer={t('settings.font.otherFontsHint')}
          >
            {otherFontIds.map(renderFontRow)}
          </GroupedList>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
