import { useEffect, useState } from 'react';
import { useAppContext } from '@/state/app-context';
import { loadCatalog, type CatalogResult } from '@/state/purchases';

export type CatalogState = CatalogResult | { type: 'loading' };

/** Loads the store's products on mount, and again on `reloadCatalog`. */
export function useCatalog(): { catalogState: CatalogState; reloadCatalog: () => void } {
  const context = useAppContext();
  const [catalogState, setCatalogState] = useState<CatalogState>({ type: 'loading' });
  const isLoading = catalogState.type === 'loading';

  useEffect(() => {
    if (isLoading) {
      void loadCatalog(context).then(setCatalogState);
    }
  }, [context, isLoading]);

  return { catalogState, reloadCatalog: () => setCatalogState({ type: 'loading' }) };
}
