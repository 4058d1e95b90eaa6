import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, useEffect } from 'react';

import { App } from '@/App';
import { defineBackgroundRefresh } from '@/platform/backgroundTask';
import { deleteStaleCopies } from '@/platform/fileTransfer';
import { startOrientationLock } from '@/platform/orientationLock';
import { createPlatformServices } from '@/platform/platformServices';
import { getRuntime } from '@/runtime';

// <App> hides the splash screen when its first screen is complete.
void preventAutoHideAsync();
startOrientationLock();
deleteStaleCopies();

const services = createPlatformServices();

// On Android, a background launch evaluates this module and mounts no view.
defineBackgroundRefresh(() => getRuntime(services).refreshOutputs());

function Root() {
  useEffect(() => {
    void services.lifecycle.handleRootMount();
  }, []);
  return createElement(App, { services });
}

registerRootComponent(Root);
