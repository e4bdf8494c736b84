import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUnreadRevealCount } from '@/api/ownRooms';
import type { IconName } from '@/components';
import { useTranslation } from '@/i18n';
import { MiniPlayer } from '@/player/MiniPlayer';
import { AreaContext, createStylesHook, spacing, type Area } from '@/theme';

import type { TabParamList } from './routes';
import { TabBarItem } from './TabBarItem';

const TABS: { name: keyof TabParamList; area: Area; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Write', area: 'write', icon: 'create-outline', selectedIcon: 'create' },
  { name: 'Radio', area: 'radio', icon: 'radio-outline', selectedIcon: 'radio' },
  { name: 'MyStories', area: 'write', icon: 'library-outline', selectedIcon: 'library' },
  {
    name: 'Profile',
    area: 'profile',
    icon: 'person-circle-outline',
    selectedIcon: 'person-circle',
  },
];

/** The mini player and the tabs. Both take part in layout, so neither covers a screen's content. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadStoryCount = useUnreadRevealCount();

  function selectTab(name: keyof TabParamList) {
    const target = state.routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={styles.container}>
      <AreaContext value="radio">
        <MiniPlayer />
      </AreaContext>
      <View
        role="tablist"
        style={[styles.tabs, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {TABS.map(({ name, area, icon, selectedIcon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          return (
            <AreaContext key={name} value={area}>
              <TabBarItem
                label={t(`common.tabs.${name}`)}
                icon={isSelected ? selectedIcon : icon}
                isSelected={isSelected}
                unreadCount={name === 'MyStories' ? unreadStoryCount : 0}
                onPress={() => selectTab(name)}
              />
            </AreaContext>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { backgroundColor: colors.background },
  tabs: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
}));
