import { createStore } from 'jotai';
import { Platform } from 'react-native';
import { getSystemColorScheme } from '@/features/shell/use-startup';
import type { Services } from '@/services/services';
import { loadState } from '@/state/load-state';
import { connectLiveServices } from './bridge/live-services';
import { createBrowserServices, readBrowserParams } from './browser-entry';
import { chooseBrowserFile } from './browser-file-chooser';
import { createFakeServices, type FakeServices } from './fake-services';
import { seedSampleData } from './sample-data';
import { addSampleDocuments } from './sample-files';

export interface DevApp {
  /** What the app runs on: `fakes`, with the real engine where the URL names a bridge. */
  services: Services;
  fakes: FakeServices;
  hasControls: boolean;
}

export async function startDevApp(): Promise<DevApp> {
  const isBrowser = Platform.OS === 'web';
  const params = isBrowser ? readBrowserParams() : new URLSearchParams('controls');
  const scenario = params.get('scenario') ?? 'sample';
  const fakes = {
    ...createFakeServices(),
    ...(isBrowser
      ? createBrowserServices(scenario)
      : (await import('./native-entry')).NATIVE_VIEWS),
  };
  const services = { ...fakes, ...(await connectLiveServices(params)) };

  if (isBrowser) {
    fakes.fileSystem.chooseFile = chooseBrowserFile;
  }
  if (scenario === 'sample') {
    addSampleDocuments(fakes.fileSystem);
  }
  if (scenario === 'sample' || params.has('pro')) {
    fakes.billing.grant('annual');
  }
  if (scenario === 'sample' && fakes.keyValueStore.values.size === 0) {
    const context = { store: createStore(), services: fakes };
    await loadState(context, getSystemColorScheme());
    await seedSampleData(context);
  }
  // End-to-end tests and the browser console drive the stand-ins through this global.
  Object.assign(globalThis, { fairlead: { services } });
  return { services, fakes, hasControls: params.has('controls') };
}
