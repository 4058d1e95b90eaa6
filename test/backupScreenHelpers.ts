import { pressButton } from './renderApp';

/** Starts on the Calendar screen. */
export async function openBackupScreen() {
  await pressButton('Settings');
  await pressButton(/Backup & Restore/);
}
