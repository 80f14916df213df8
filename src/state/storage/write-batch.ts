import type { AppContext } from '../app-context';
import type { StoreName } from './collection';
import { getStore } from './stores';

/** A null value means that the key is absent. */
export interface ValueChange {
  storeName: StoreName;
  key: string;
  oldValue: string | null;
  newValue: string | null;
}

/**
 * Applies every change, or restores the old values and rejects. Writes precede removals, and the
 * keychain is written first and removed from last, so that a process that is killed between two
 * steps leaves no record that refers to a missing one.
 */
export async function writeBatch(context: AppContext, changes: ValueChange[]): Promise<void> {
  const selectChanges = (storeName: StoreName, isRemoval: boolean) => ({
    storeName,
    changes: changes.filter(
      (change) => change.storeName === storeName && (change.newValue === null) === isRemoval,
    ),
  });
  const steps = [
    selectChanges('keychain', false),
    selectChanges('keyValueStore', false),
    selectChanges('keyValueStore', true),
    selectChanges('keychain', true),
  ];

  for (const [stepIndex, step] of steps.entries()) {
    try {
      await applyValues(context, step, 'newValue');
    } catch (cause) {
      // The failed step is included, because it can be partly applied.
      for (const startedStep of steps.slice(0, stepIndex + 1).reverse()) {
        await applyValues(context, startedStep, 'oldValue').catch(() => undefined);
      }
      throw new Error(`Failed to apply ${step.changes.length} changes to ${step.storeName}`, {
        cause,
      });
    }
  }
}

async function applyValues(
  context: AppContext,
  { storeName, changes }: { storeName: StoreName; changes: ValueChange[] },
  valueName: 'oldValue' | 'newValue',
): Promise<void> {
  const entries: [string, string][] = [];
  const removedKeys: string[] = [];
  for (const { key, [valueName]: value } of changes) {
    if (value === null) {
      removedKeys.push(key);
    } else {
      entries.push([key, value]);
    }
  }
  const store = getStore(context, storeName);
  if (entries.length > 0) {
    await store.writeValues(entries);
  }
  if (removedKeys.length > 0) {
    await store.removeValues(removedKeys);
  }
}
