import Import from 'lucide-react-native/icons/import';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

interface NoKeysStateProps {
  onAddKey: (method: 'generate' | 'import') => void;
  className?: string;
}

export function NoKeysState({ onAddKey, className }: NoKeysStateProps): ReactElement {
  return (
    <EmptyState
      icon={KeyRound}
      title="No keys yet"
      message="Sign in to your servers without a password. Private keys stay in this device’s keychain."
      className={className}
    >
      <Button title="Generate a key" icon={Plus} onPress={() => onAddKey('generate')} />
      <Button
        title="Import a key"
        variant="plain"
        icon={Import}
        onPress={() => onAddKey('import')}
      />
    </EmptyState>
  );
}
