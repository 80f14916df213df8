import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { INSTALLATION_STEPS } from '@/sessions/keys/install-key';
import { HopStateIcon } from '../connection/hop-list';
import type { HopRow } from '../connection/hop-rows';
import { STEP_TITLES } from './installation-text';
import type { Installation } from './use-key-installation';

const STATE_LABELS: Record<HopRow['state'], string> = {
  waiting: 'not done',
  active: 'in progress',
  done: 'done',
  failed: 'failed',
};

function getStepState(stepIndex: number, installation: Installation | null): HopRow['state'] {
  const currentIndex = installation ? INSTALLATION_STEPS.indexOf(installation.step) : -1;
  if (stepIndex !== currentIndex) {
    return stepIndex < currentIndex ? 'done' : 'waiting';
  }
  switch (installation?.result?.status) {
    case undefined:
      return 'active';
    case 'installed':
      return 'done';
    case 'cancelled':
      return 'waiting';
    default:
      return 'failed';
  }
}

export function InstallationSteps({
  installation,
}: {
  installation: Installation | null;
}): ReactElement {
  return (
    <View
      role="list"
      aria-label="Steps"
      aria-live="polite"
      className="gap-2.5 rounded-card bg-card px-4 py-3"
    >
      {INSTALLATION_STEPS.map((step, stepIndex) => {
        const state = getStepState(stepIndex, installation);
        return (
          <View
            key={step}
            role="listitem"
            accessible
            aria-label={`${STEP_TITLES[step]}, ${STATE_LABELS[state]}`}
            className="flex-row items-center gap-3"
          >
            <View aria-hidden className="h-6 w-6 items-center justify-center">
              <HopStateIcon state={state} />
            </View>
            <Text tone={state === 'waiting' ? 'muted' : 'foreground'} className="flex-1">
              {STEP_TITLES[step]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
