import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppPhase } from '@/services/app-lifecycle';

function toPhase(status: AppStateStatus): AppPhase {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const deviceAppLifecycle: AppLifecycle = {
  getPhase: () => toPhase(AppState.currentState),
  addPhaseListener(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toPhase(status)));
    return () => subscription.remove();
  },
};
