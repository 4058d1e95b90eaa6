import { fireEvent, screen } from '@testing-library/react-native';

import type { NotificationPermission } from '@/services/notifier';
import { setLanguage } from '@/store/settingsActions';
import { buildTask } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import type { LaunchOptions } from '@test/launchRuntime';
import { changeText, performAction, pressButton, pressControl, renderApp } from '@test/renderApp';

async function openSettings(options?: LaunchOptions) {
  const runtime = await renderApp(options);
  await pressButton('Settings');
  return runtime;
}

function setSwitchValue(label: string, value: boolean) {
  return performAction(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

describe('calendar settings', () => {
  it('starts the grid on Monday', async () => {
    await openSettings();

    await pressButton(/Week starts on/);
    await pressControl('radio', /Monday/);
    await pressButton('Back');

    const [firstWeekday] = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
    expect(firstWeekday).toHaveTextContent('Mon');
  });

  it('hides holidays when their switch is off', async () => {
    await openSettings();

    await setSwitchValue('Holidays', false);
    await pressButton('Back');

    expect(screen.getByTestId('day-cell-2027-01-01')).toHaveTextContent('1');
  });

  it('shows the holidays of a country chosen by search', async () => {
    await openSettings();

    await pressButton(/Country/);
    await changeText('Search countries', 'jap');
    await pressControl('radio', 'Japan');
    await pressButton('Back');

    expect(screen.getByTestId('day-cell-2027-01-11')).toHaveTextContent(/Coming of Age Day/);
  });

  it('reports a country search without results', async () => {
    await openSettings();

    await pressButton(/Country/);
    await changeText('Search countries', 'Atlantis');

    expect(screen.getByText('No countries found')).toBeOnTheScreen();
  });

  it.each([
    [null, 'Choose a country to see its holidays.'],
    ['UA', 'No holidays are listed for this country this year.'],
  ])('explains the absence of holidays for region %s', async (regionCode, expectedHint) => {
    await openSettings({ locale: { regionCode } });

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });
});

describe('badge', () => {
  function openWithPermission(permission: NotificationPermission) {
    const services = createFakeServices();
    services.notifier.setPermission(permission);
    return openSettings({ services });
  }

  it('links to the system settings when permission is denied', async () => {
    const { services } = await openWithPermission('denied');

    await pressButton('Open Settings');

    expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the permission notice once permission is granted', async () => {
    await openWithPermission('undetermined');

    await pressButton('Allow notifications');

    expect(screen.queryByText('The badge needs notifications')).toBeNull();
  });

  it('removes the permission notice when the badge is turned off', async () => {
    await openWithPermission('denied');

    await setSwitchValue('App icon badge', false);

    expect(screen.queryByText('The badge needs notifications')).toBeNull();
  });
});

describe('appearance', () => {
  it('applies the dark theme at once', async () => {
    await openSettings();

    await pressButton(/Theme/);
    await pressControl('radio', /Dark/);

    expect(screen.getByText('Holidays')).toHaveStyle({ color: '#ECEDEE' });
  });

  it('applies a language at once', async () => {
    await openSettings();
    await pressButton(/Language/);

    await pressControl('radio', 'Deutsch');
    await pressButton('Zurück');

    expect(screen.getByText('Wochenbeginn')).toBeOnTheScreen();
    expect(screen.getByText('Vereinigte Staaten')).toBeOnTheScreen();
  });

  it('applies a font to task titles at once', async () => {
    await openSettings();
    await pressButton(/Font/);

    await pressControl('radio', /^Caveat/);

    expect(screen.getByText('Oat milk and eggs')).toHaveStyle({ fontFamily: 'Caveat' });
  });

  it('returns to the system font when handwriting is off', async () => {
    await openSettings();
    await pressButton(/Font/);

    await setSwitchValue('Use handwriting', false);

    expect(screen.getByText('Oat milk and eggs')).toHaveStyle({
      fontFamily: undefined,
      fontSize: 17,
    });
  });

  it('lists the fonts that cover the language before the others', async () => {
    const { app } = await openSettings();
    await pressButton(/Font/);

    await performAction(() => setLanguage(app, 'ko'));

    const fontNames = screen
      .getAllByRole('radio')
      .map((row) => row.props.accessibilityLabel.split(',')[0]);
    expect(fontNames).toHaveLength(10);
    expect(fontNames.slice(0, 4)).toEqual([
      'Poor Story',
      'Gaegu',
      'Nanum Pen Script',
      'LXGW WenKai',
    ]);
  });
});

describe('privacy and data', () => {
  const getBackupRow = () => screen.getByRole('button', { name: /Backup & Restore/ });

  it.each([
    ['Never', null],
    ['Yesterday', new Date('2027-01-10T23:30').toISOString()],
    ['Dec 20, 2026', new Date('2026-12-20T12:00').toISOString()],
  ])('shows the last backup as %s', async (expectedText, lastBackupAt) => {
    await openSettings({ data: { settings: { lastBackupAt } } });

    expect(getBackupRow()).toHaveTextContent(expectedText, { exact: false });
  });

  it('shows the failure of an automatic backup', async () => {
    const services = createFakeServices();
    services.backupStores.icloud.setFailure('offline');
    const settings = { autoBackupOn: true, backupTarget: 'icloud' } as const;

    await openSettings({ services, data: { tasks: [buildTask()], settings } });

    expect(getBackupRow()).toHaveTextContent(/Failed/);
  });
});

describe('about', () => {
  it('shows the version', async () => {
    await openSettings();

    await pressButton(/About/);

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });

  it('shows the copyright notice and the license text of a font', async () => {
    await openSettings();
    await pressButton(/About/);

    await pressButton(/Gaegu/);

    expect(screen.getByText('Copyright 2018 The Gaegu Project Authors')).toBeOnTheScreen();
    expect(screen.getByText(/^THE FONT SOFTWARE IS PROVIDED "AS IS"/)).toBeOnTheScreen();
  });
});
