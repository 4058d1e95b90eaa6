import { fireEvent, screen } from '@testing-library/react-native';

import { restoreBackup } from '@/store/backup/restoreActions';
import { restrictCloudRestore } from '@/store/lock/restoreAuthorization';
import {
  buildBackupJson,
  buildParsedBackup,
  buildTitledTasks,
  createDamagedServices,
  listTaskTitles,
} from '@test/backupHelpers';
import { openBackupScreen } from '@test/backupScreenHelpers';
import { buildData } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import {
  listRowTitles,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '@test/renderApp';
import { seedStorage } from '@test/seedStorage';

const buildCloudJson = () => buildBackupJson({ tasks: buildTitledTasks('Eggs', 'Bread') });

async function renderWithCloudBackup() {
  const runtime = await renderApp({ data: { tasks: buildTitledTasks('Milk') } });
  const { icloud } = runtime.services.backupStores;
  icloud.addFile(await buildCloudJson(), {
    fileName: 'jotday_20270110T075800000Z_automatic_ipad_1.json',
    modifiedAt: '2027-01-10T07:58:00.000Z',
    sizeBytes: 412 * 1024,
  });
  await openBackupScreen();
  return { ...runtime, icloud };
}

describe('the Backup screen', () => {
  it('lists a backup with its date, size and device type', async () => {
    await renderWithCloudBackup();

    expect(screen.getByText('Yesterday at 7:58 AM')).toBeOnTheScreen();
    expect(screen.getByText('412 KB · iPad · Automatic')).toBeOnTheScreen();
  });

  it('backs up on a retry after the cloud storage was full', async () => {
    const { icloud } = await renderWithCloudBackup();
    icloud.setFailure('quota');
    await pressButton('Back up now');
    expect(screen.getByText('Your iCloud storage is full')).toBeOnTheScreen();
    icloud.setFailure(null);

    await pressButton('Try again');

    expect(screen.getByText('Last backup')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Restore' })).toHaveLength(2);
  });

  it('says so when iCloud has not uploaded the backup yet', async () => {
    const { icloud } = await renderWithCloudBackup();
    icloud.put.mockImplementationOnce(async (json) => icloud.addFile(json, { isUploaded: false }));

    await pressButton('Back up now');

    expect(
      screen.getByText('Backup saved. iCloud uploads it in the background.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 KB · Waiting to upload')).toBeOnTheScreen();
  });

  it('lists Google Drive after signing in', async () => {
    const { services } = await renderWithCloudBackup();
    services.backupStores.gdrive.setSignedIn(false);
    await pressControl('radio', 'Google Drive');

    await pressButton('Sign in');

    expect(screen.getByText('No backups in Google Drive yet')).toBeOnTheScreen();
  });

  it("confirms with the backup's date and the counts before and after", async () => {
    await renderWithCloudBackup();

    await pressButton('Restore');

    expect(screen.getByText('Jan 9 at 12:30 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tasks: 1 now, 2 afterwards')).toBeOnTheScreen();
  });

  it('retries a download that failed offline', async () => {
    const { icloud } = await renderWithCloudBackup();
    icloud.setFailure('offline');
    await pressButton('Restore');
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    icloud.setFailure(null);

    await pressButton('Try again');

    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });

  it('ignores a download that finishes after it was cancelled', async () => {
    const { icloud } = await renderWithCloudBackup();
    const resolveDownload = jest.fn();
    icloud.get.mockReturnValueOnce(
      new Promise((resolve) => resolveDownload.mockImplementation(resolve)),
    );
    await pressButton('Restore');
    await pressButton('Cancel');

    await performAction(async () => resolveDownload(await buildCloudJson()));

    expect(screen.queryByText('Restore this backup?')).toBeNull();
  });

  it('asks for a screen lock when cloud restore is restricted', async () => {
    const { app, services } = await renderWithCloudBackup();
    await restrictCloudRestore(app);
    services.authenticator.setHasScreenLock(false);

    await pressButton('Restore');

    expect(screen.getByText('Set a screen lock first')).toBeOnTheScreen();
  });

  it('undoes a restore after a confirmation', async () => {
    const { app } = await renderWithCloudBackup();
    await performAction(() => restoreBackup(app, buildParsedBackup({})));

    await pressButton(/Undo restore/);
    await pressButton('Switch to the copy');

    expect(listTaskTitles(app)).toEqual(['Milk']);
  });

  it('deletes a backup after a confirmation', async () => {
    await renderWithCloudBackup();
    const restoreButton = screen.getByRole('button', { name: 'Restore' });

    await performAction(() =>
      fireEvent(restoreButton, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    );
    await pressButton('Delete backup');

    expect(screen.getByText('No backups in iCloud yet')).toBeOnTheScreen();
  });
});

describe('the storage error screen', () => {
  it('opens the calendar after a successful retry', async () => {
    const services = createFakeServices();
    await seedStorage(services, buildData({ tasks: buildTitledTasks('Milk') }));
    services.keyValueStore.failOperations('getValues');
    await renderApp({ services });
    expect(screen.getByText('Jotday can’t open your data')).toBeOnTheScreen();
    services.keyValueStore.clearFaults();

    await pressButton('Try again');

    expect(listRowTitles()).toEqual(['Milk']);
  });

  it('opens the calendar with the widget note after a restore from a file', async () => {
    const { services } = await renderApp({ services: await createDamagedServices() });
    services.fileTransfer.setPickedFile(await buildCloudJson());

    await pressButton(/Restore from a file/);
    await pressButton('Replace my data');

    expect(listRowTitles()).toEqual(['Eggs', 'Bread']);
    expect(screen.getByText('Add your widgets to the Home Screen again.')).toBeOnTheScreen();
  });
});
