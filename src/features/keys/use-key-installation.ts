import { useEffect, useRef, useState } from 'react';
import type { Host } from '@/domain/host';
import type { SshKey } from '@/domain/ssh-key';
import {
  installKey,
  type InstallationResult,
  type InstallationStep,
} from '@/sessions/keys/install-key';
import { useAppContext } from '@/state/app-context';

export interface Installation {
  step: InstallationStep;
  /** Null while the installation runs. */
  result: InstallationResult | null;
}

interface KeyInstallation {
  /** Null before the first start. */
  installation: Installation | null;
  startInstallation: (host: Host, key: SshKey) => Promise<void>;
  cancelInstallation: () => void;
}

/** Unmounting cancels a running installation. */
export function useKeyInstallation(): KeyInstallation {
  const context = useAppContext();
  const [installation, setInstallation] = useState<Installation | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startInstallation(host: Host, key: SshKey): Promise<void> {
    if (abortControllerRef.current) {
      return;
    }
    abortControllerRef.current = new AbortController();
    const result = await installKey(context, host, key, {
      signal: abortControllerRef.current.signal,
      onStep: (step) => setInstallation({ step, result: null }),
    });
    abortControllerRef.current = null;
    setInstallation((current) => current && { ...current, result });
  }

  return {
    installation,
    startInstallation,
    cancelInstallation: () => abortControllerRef.current?.abort(),
  };
}
