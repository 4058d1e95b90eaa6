import type { DataOverrides } from './builders';
import { createServicesWithPasscode, PASSCODE } from './passcode';
import { pressButton, renderApp } from './renderApp';

export async function enterPasscode(passcode: string): Promise<void> {
  for (const digit of passcode) await pressButton(digit);
}

export async function renderLockedApp(data: DataOverrides = {}) {
  return renderApp({ services: await createServicesWithPasscode(), data });
}

/** Launches with a passcode set, and enters it. */
export async function renderUnlockedApp(data: DataOverrides = {}) {
  const runtime = await renderLockedApp(data);
  await enterPasscode(PASSCODE);
  return runtime;
}
