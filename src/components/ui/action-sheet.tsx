import type { ReactElement } from 'react';
import { useTheme } from '@/theme/theme-context';
import { Button } from './button';
import { Card } from './card';
import type { IconComponent } from './icon';
import { Row } from './row';
import { Sheet } from './sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  /** Makes the action a toggle, with a tick when true. */
  isChecked?: boolean;
  disabled?: boolean;
  onSelect: () => void;
}

export interface ActionRequest {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({
  title,
  subtitle,
  actions,
  onClose,
}: ActionRequest & { onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button title="Cancel" variant="secondary" onPress={onClose} />}
    >
      <Card>
        {actions.map(({ icon: Icon, isDestructive, onSelect, ...rowProps }) => (
          <Row
            key={rowProps.title}
            {...rowProps}
            tone={isDestructive ? 'destructive' : 'foreground'}
            leading={
              Icon && <Icon size={20} color={isDestructive ? colors.destructive : colors.muted} />
            }
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
