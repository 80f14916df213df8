import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { LegalSheet } from './legal-sheet';
import type { LegalPage } from './legal-text';
import type { StoreActions } from './use-store-actions';

export function PaywallLinks({ actions }: { actions: StoreActions }): ReactElement {
  const [page, setPage] = useState<LegalPage | null>(null);
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        title="Restore"
        variant="plain"
        size="small"
        isBusy={actions.isRestoring}
        onPress={actions.restore}
        className="px-2.5"
      />
      <Button
        title="Terms"
        variant="plain"
        size="small"
        onPress={() => setPage('terms')}
        className="px-2.5"
      />
      <Button
        title="Privacy"
        variant="plain"
        size="small"
        onPress={() => setPage('privacy')}
        className="px-2.5"
      />
      {page && <LegalSheet page={page} onClose={() => setPage(null)} />}
    </View>
  );
}
