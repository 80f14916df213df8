import type { createStore } from 'jotai';
import { createContext, use } from 'react';
import type { Services } from '@/services/services';

export type Store = ReturnType<typeof createStore>;

/** Everything that an action needs. One instance exists per running app or test. */
export interface AppContext {
  store: Store;
  services: Services;
}

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppReactContext);
  if (!context) {
    throw new Error('useAppContext must be called below AppReactContext');
  }
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}
