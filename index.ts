import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, useEffect, type ReactElement } from 'react';

import { defineBackgroundTask } from './src/adapters/backgroundTask';
import { createDeviceServices } from './src/adapters/createDeviceServices';
import { AppRoot } from './src/AppRoot';
import { createRuntime } from './src/runtime/createRuntime';
import { createHouseholdClient } from './src/services/household/createHouseholdClient';
import { createGlucoseSourceClient } from './src/services/source/createGlucoseSourceClient';

// expo-router holds the splash screen only from its own entry point, which this file replaces.
void SplashScreen.preventAutoHideAsync();

const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
const deviceServices = createDeviceServices();

// Created at module scope, because the background task and the notification's Snooze action need
// the monitor when no component is mounted.
const runtime = createRuntime({
  ...deviceServices,
  glucoseSource: createGlucoseSourceClient(deviceServices),
  household: backendUrl ? createHouseholdClient(backendUrl) : null,
});

defineBackgroundTask(runtime.runBackgroundCycle, deviceServices.lifecycle);

function App(): ReactElement {
  // In an effect, because after a background launch the splash screen appears later than `loaded`.
  useEffect(() => {
    void runtime.loaded.then(SplashScreen.hide);
  }, []);
  return createElement(AppRoot, { runtime });
}

registerRootComponent(App);
