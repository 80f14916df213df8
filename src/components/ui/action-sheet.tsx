import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { Button } from './button';
import { Card } from './card';
import type { IconComponent } from './icon';
import { Row } from './row';
import { Sheet } from './sheet';
import { useLayout } from './use-layout';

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

/** A short window fits this many rows above the Cancel button. */
const SHORT_WINDOW_ROW_COUNT = 4;

export function ActionSheet({
  title,
  subtitle,
  actions,
  onClose,
}: ActionRequest & { onClose: () => void }): ReactElement {
  const { isShort } = useLayout();
  const splitIndex = Math.ceil(actions.length / 2);
  const columns =
    isShort && actions.length > SHORT_WINDOW_ROW_COUNT
      ? [actions.slice(0, splitIndex), actions.slice(splitIndex)]
      : [actions];

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button title="Cancel" variant="secondary" onPress={onClose} />}
    >
      <View className="flex-row items-start gap-3">
        {columns.map((columnActions, columnIndex) => (
          <Card key={columnIndex} className="flex-1">
            {columnActions.map((action) => (
              <ActionRow key={action.title} action={action} onClose={onClose} />
            ))}
          </Card>
        ))}
      </View>
    </Sheet>
  );
}

interface ActionRowProps {
  action: SheetAction;
  onClose: () => void;
}

function ActionRow({ action, onClose }: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  const { icon: Icon, isDestructive, onSelect, ...rowProps } = action;
  return (
    <Row
      {...rowProps}
      tone={isDestructive ? 'destructive' : 'foreground'}
      leading={Icon && <Icon size={20} color={isDestructive ? colors.destructive : colors.muted} />}
      onPress={() => {
        onClose();
        onSelect();
      }}
    />
  );
}
