import type { Plan } from '@/domain/products';
import type { AppContext } from '@/state/app-context';
import { refreshEntitlement } from '@/state/entitlement';
import type { FakeBilling } from '../../dev/billing.fake';

export async function grantPro(
  context: AppContext & { services: { billing: FakeBilling } },
  plan: Plan = 'annual',
): Promise<void> {
  context.services.billing.grant(plan);
  await refreshEntitlement(context);
}
