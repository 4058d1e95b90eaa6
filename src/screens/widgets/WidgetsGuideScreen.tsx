import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';

import { GroupedList } from '@/components/GroupedList';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { buildWidgetSnapshot } from '@/lib/widgets/buildWidgetSnapshot';
import { selectWidgetSource } from '@/store/widgetSource';

import { StepList } from './StepList';
import { WidgetGallery } from './WidgetGallery';

export function WidgetsGuideScreen() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const source = useAppState(useShallow(selectWidgetSource));
  const deviceType = useApp().services.device.type;
  const isAndroid = deviceType === 'androidPhone' || deviceType === 'androidTablet';

  return (
    <Screen title={t('widgets.guide.title')}>
      <ScreenScrollView>
        {isAndroid ? (
          <StepList procedure="androidHomeScreen" footer={t('widgets.guide.androidFooter')} />
        ) : (
          <StepList procedure="iosHomeScreen" />
        )}
        {source.areTitlesHidden && (
          <Notice
            tone="info"
            icon="lock-closed"
            title={t('widgets.guide.titlesHidden.title')}
            message={t('widgets.guide.titlesHidden.message')}
            action={{
              label: t('widgets.guide.titlesHidden.action'),
              onPress: () => navigation.navigate('Passcode'),
            }}
          />
        )}
        <GroupedList title={t('widgets.guide.preview')} footer={t('widgets.guide.previewFooter')}>
          <WidgetGallery snapshot={buildWidgetSnapshot(source)} isAndroid={isAndroid} />
        </GroupedList>
        {!isAndroid && (
          <StepList
            procedure="iosLockScreen"
            footer={deviceType === 'ipad' ? t('widgets.guide.ipadFooter') : undefined}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
