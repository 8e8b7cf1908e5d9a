import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { CONTENT_COLUMN, createStylesHook, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const TABS = [
  { name: 'index', labelKey: 'garage.title', icon: Warehouse },
  { name: 'statistics', labelKey: 'statistics.title', icon: ChartColumn },
  { name: 'settings', labelKey: 'settings.title', icon: Settings },
] as const;

/** The navigator's own bar has a fixed height, which cuts off large text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} size={24} />
              <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
}));
