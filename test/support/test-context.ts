import { createStore } from 'jotai';
import type { Services } from '@/services/services';
import { createFakeServices } from '../../dev/fake-services';

export type TestContext = ReturnType<typeof createTestContext<object>>;

/** An `AppContext` on new stand-ins. Pass another context's `services` to simulate a restart. */
export function createTestContext<Overrides extends Partial<Services>>(overrides?: Overrides) {
  return { store: createStore(), services: { ...createFakeServices(), ...overrides } };
}
