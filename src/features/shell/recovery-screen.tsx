import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function RecoveryScreen({ title, message, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow justify-center">
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        <Button title="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
