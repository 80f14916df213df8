import { BillingError } from '@/services/billing';

export const STORE_TIMEOUT_MS = 15_000;

/** Limits a store query. Never apply it to a call that shows the store's own sheet. */
export function withStoreTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BillingError('timeout', `no answer within ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    query.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
