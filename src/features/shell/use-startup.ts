import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Appearance } from 'react-native';
import type { AppContext } from '@/state/app-context';
import { loadEntitlement, watchEntitlement } from '@/state/entitlement';
import { deleteOrphans, loadState } from '@/state/load-state';
import { FONT_ASSETS } from '@/theme/fonts';

type StartupStatus = 'loading' | 'ready' | 'failed';

export function getSystemColorScheme(): 'dark' | 'light' {
  return Appearance.getColorScheme() === 'light' ? 'light' : 'dark';
}

async function loadStoredData(context: AppContext): Promise<void> {
  await Promise.all([loadState(context, getSystemColorScheme()), loadEntitlement(context)]);
}

/** Loads the fonts and the stored data behind the splash screen. */
export function useStartup(context: AppContext): { status: StartupStatus; retry: () => void } {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [dataStatus, setDataStatus] = useState<StartupStatus>('loading');
  const status = areFontsLoaded || fontError ? dataStatus : 'loading';

  useEffect(() => {
    if (dataStatus === 'loading') {
      loadStoredData(context).then(
        () => setDataStatus('ready'),
        () => setDataStatus('failed'),
      );
    }
  }, [context, dataStatus]);

  useEffect(() => {
    if (status !== 'loading') {
      hideSplashScreen();
    }
  }, [status]);

  useEffect(() => {
    if (status !== 'ready') {
      return undefined;
    }
    void deleteOrphans(context);
    return watchEntitlement(context);
  }, [context, status]);

  return { status, retry: () => setDataStatus('loading') };
}
