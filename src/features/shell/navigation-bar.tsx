import { LinearGradient } from 'expo-linear-gradient';
import { useSetAtom } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/ui/logo';
import { TAB_BAR_HEIGHT, useLayout } from '@/components/ui/use-layout';
import { applyOpacity } from '@/theme/color';
import { useTheme } from '@/theme/theme-context';
import { FLOATING_SHADOW } from '@/theme/tokens';
import { APP_TABS, currentRouteNameAtom } from './app-tabs';
import { TabButton } from './tab-button';

interface NavigationBarProps {
  routeName: string | undefined;
  onNavigate: (routeName: string) => void;
}

/** The floating tab bar in a compact window, and the rail in a regular one. */
export function NavigationBar({ routeName, onNavigate }: NavigationBarProps): ReactElement {
  const { isCompact, isShort, insets, railEnd, tabBarOffset } = useLayout();
  const { colors } = useTheme();
  const setCurrentRouteName = useSetAtom(currentRouteNameAtom);
  useEffect(() => setCurrentRouteName(routeName), [routeName, setCurrentRouteName]);

  const buttons = APP_TABS.map((tab) => (
    <TabButton
      key={tab.routeName}
      title={tab.title}
      icon={tab.icon}
      isSelected={tab.routeName === routeName}
      onPress={() => onNavigate(tab.routeName)}
      className={isCompact ? 'flex-1 rounded-full' : 'h-14 w-[62px] rounded-card'}
    />
  ));

  if (isCompact) {
    return (
      <View style={[styles.floatingArea, { paddingBottom: tabBarOffset }]}>
        <LinearGradient
          colors={[applyOpacity(colors.background, 0), colors.background]}
          locations={[0, 0.7]}
          style={[StyleSheet.absoluteFill, styles.fade]}
        />
        <View
          role="tablist"
          aria-label="Sections"
          className="w-full max-w-[340px] flex-row rounded-full border border-border bg-card p-[5px]"
          style={{ height: TAB_BAR_HEIGHT, boxShadow: FLOATING_SHADOW }}
        >
          {buttons}
        </View>
      </View>
    );
  }
  return (
    <View
      className="items-center gap-5"
      style={{ width: railEnd, paddingLeft: insets.left, paddingTop: insets.top + 15 }}
    >
      {!isShort && <Logo size={38} />}
      <View role="tablist" aria-label="Sections" className="gap-2">
        {buttons}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  floatingArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 16,
    paddingTop: 20,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
});
