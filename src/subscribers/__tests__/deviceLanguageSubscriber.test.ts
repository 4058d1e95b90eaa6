import type { Settings } from '@/lib/settings/settings';
import { setFont } from '@/store/settingsActions';
import { launchRuntime } from '@test/launchRuntime';

async function relaunchInLanguage(languageTag: string, settings: Partial<Settings> = {}) {
  const { services } = await launchRuntime({ data: { settings } });
  services.device.setLocale({ languageTags: [languageTag] });
  return launchRuntime({ services });
}

describe('a change of the device language', () => {
  it('replaces a font that does not cover it, at launch', async () => {
    const { getState } = await relaunchInLanguage('ko-KR');
    expect(getState().data.settings.fontId).toBe(6);
  });

  it('replaces a font that does not cover it, on resume', async () => {
    const { services, getState } = await launchRuntime();
    services.device.setLocale({ languageTags: ['th-TH'] });
    services.lifecycle.setStatus('active');
    expect(getState().data.settings.fontId).toBe(4);
  });

  it('keeps a font that covers it', async () => {
    const { getState } = await relaunchInLanguage('ru-RU', { fontId: 3 });
    expect(getState().data.settings.fontId).toBe(3);
  });

  it('keeps the font when the app has its own language', async () => {
    const { getState } = await relaunchInLanguage('ko-KR', { language: 'en' });
    expect(getState().data.settings).toMatchObject({ language: 'en', fontId: 1 });
  });

  it('keeps an uncovering font that the user chooses afterwards', async () => {
    const { app, services, waitUntilIdle } = await relaunchInLanguage('ko-KR');
    setFont(app, 3);
    await waitUntilIdle();
    const { getState } = await launchRuntime({ services });
    expect(getState().data.settings.fontId).toBe(3);
  });
});
