import { getRuntime, type Runtime } from '@/runtime';
import { seedStorage } from './seedStorage';

import { buildData, type DataOverrides } from './builders';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from './fakes/fakeServices';

export interface LaunchOptions extends FakeServicesOptions {
  /** Written to storage before the launch. Without it, the launch is a fresh install. */
  data?: DataOverrides;
  /** The device to launch on. A runtime that is already running on it is stopped first. */
  services?: FakeServices;
}

const runtimesByServices = new Map<FakeServices, Runtime>();

afterEach(() => {
  for (const runtime of runtimesByServices.values()) runtime.stop();
  runtimesByServices.clear();
});

/** Starts the store and its subscribers without React, and does not wait for the launch. */
export async function startRuntime({ data, services, ...options }: LaunchOptions = {}) {
  services ??= createFakeServices(options);
  runtimesByServices.get(services)?.stop();
  if (data) await seedStorage(services, buildData(data));
  // A runtime is cached per services object, so a copy stands for a new process.
  const runtime = getRuntime({ ...services });
  runtimesByServices.set(services, runtime);
  return { ...runtime, services, getState: runtime.app.store.getState };
}

/** Starts the store and its subscribers without React, and waits until they are idle. */
export async function launchRuntime(options?: LaunchOptions) {
  const runtime = await startRuntime(options);
  await runtime.waitUntilIdle();
  return runtime;
}

export type LaunchedRuntime = Awaited<ReturnType<typeof launchRuntime>>;
