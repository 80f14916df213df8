import { MenuView } from '@react-native-menu/menu';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { ContextMenuProps } from '@/services/context-menu';
import { useTheme } from '@/theme/theme-context';

export function NativeContextMenu({ title, actions, children }: ContextMenuProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <MenuView
      shouldOpenOnLongPress
      title={title}
      themeVariant={colorScheme}
      actions={actions.map((action) => ({
        id: action.title,
        title: action.title,
        image: Platform.OS === 'ios' ? action.symbolName : undefined,
        imageColor: action.isDestructive ? colors.destructive : colors.foreground,
        attributes: { destructive: action.isDestructive },
      }))}
      onPressAction={({ nativeEvent }) =>
        actions.find((action) => action.title === nativeEvent.event)?.onSelect()
      }
    >
      {children}
    </MenuView>
  );
}
