import { useSetAtom } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/ui/logo';
import { TAB_BAR_HEIGHT, useLayout } from '@/components/ui/use-layout';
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
      <View style={[styles.floatingArea, { bottom: tabBarOffset }]}>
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
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
