import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function NoResults({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title="No matching hosts"
      message="Try a label, address, username or folder."
    >
      <Button title="Clear search" variant="tinted" onPress={onClear} />
    </EmptyState>
  );
}
