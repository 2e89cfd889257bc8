import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {createElement, type ReactNode} from 'react';

import {App} from 'App';
import {createHttpClient} from 'network/httpClient';
import {runBackgroundTask} from 'notifications/backgroundTask';
import {loadRuntime} from 'runtime';
import {defineBackgroundTask} from 'services/native/backgroundTask';
import {createNativeServices, createNativeViews, createRequestHeaders} from 'services/native/deviceServices';

// The app hides the splash screen when its first screen is ready.
void preventAutoHideAsync();

const services = createNativeServices(createHttpClient({headers: createRequestHeaders()}));
const nativeViews = createNativeViews();

function Root(): ReactNode {
  return createElement(App, {services, nativeViews});
}

defineBackgroundTask(async () => runBackgroundTask(await loadRuntime(services)));
registerRootComponent(Root);
