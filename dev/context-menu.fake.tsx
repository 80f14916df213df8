import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDialogs } from '@/components/ui/dialogs';
import type { ContextMenuProps } from '@/services/context-menu';

/** Shows the actions in a sheet after a long press. */
export function FakeContextMenu({ title, actions, children }: ContextMenuProps): ReactElement {
  const dialogs = useDialogs();
  const longPress = Gesture.LongPress()
    .withTestId(`context-menu:${title}`)
    .runOnJS(true)
    .onStart(() =>
      dialogs.showActions({
        title,
        actions: actions.map(({ symbolName: _symbolName, ...action }) => action),
      }),
    );

  return (
    <GestureDetector gesture={longPress}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
