import { isProAtom, refreshEntitlement } from '@/state/entitlement';
import { trustNewHostKeys } from '../../../test/support/connection-prompts';
import { grantPro } from '../../../test/support/grant-pro';
import { connectToHost } from '../../../test/support/shell-sessions';
import { storeHost } from '../../../test/support/store-host';
import { createTestContext } from '../../../test/support/test-context';

it('connects to each of 5 hosts after a lapse', async () => {
  const context = createTestContext();
  const hostIds = ['a', 'b', 'c', 'd', 'e'];
  trustNewHostKeys(context);
  await grantPro(context);
  await Promise.all(hostIds.map((id) => storeHost(context, { id, password: 'secret' })));

  context.services.billing.lapse();
  await refreshEntitlement(context);
  const sessions = await Promise.all(hostIds.map((id) => connectToHost(context, id)));

  expect(context.store.get(isProAtom)).toBe(false);
  expect(sessions.map(({ state }) => state)).toEqual(Array(5).fill('open'));
});
