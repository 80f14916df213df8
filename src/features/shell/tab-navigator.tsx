import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/components/ui/use-layout';
import { useTheme } from '@/theme/theme-context';
import { NavigationBar } from './navigation-bar';

export function TabNavigator(): ReactElement {
  const { isCompact, insets } = useLayout();
  const { colors } = useTheme();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: isCompact ? insets.left : 0, paddingRight: insets.right }}
    >
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarPosition: isCompact ? 'bottom' : 'left',
          sceneStyle: { backgroundColor: colors.background },
        }}
        tabBar={({ state, navigation }) => (
          <NavigationBar
            routeName={state.routes[state.index]?.name}
            onNavigate={(routeName) => navigation.navigate(routeName)}
          />
        )}
      />
    </View>
  );
}
