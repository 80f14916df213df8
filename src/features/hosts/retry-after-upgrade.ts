import { requestProUpgrade } from '@/sessions/feature-prompts';
import type { AppContext } from '@/state/app-context';

/** Runs `addHost`. If the free limit refuses it, opens the Paywall and retries after an unlock. */
export async function retryAfterUpgrade<Result extends { status: string }>(
  context: AppContext,
  addHost: () => Promise<Result>,
): Promise<Result> {
  const result = await addHost();
  const canRetry = result.status === 'hostLimit' && (await requestProUpgrade(context, 'hostLimit'));
  return canRetry ? addHost() : result;
}
