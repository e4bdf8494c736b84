import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { MyStoriesScreen } from '@/screens/MyStories/MyStoriesScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';
import { RadioScreen } from '@/screens/Radio/RadioScreen';
import { WriteScreen } from '@/screens/Write/WriteScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Write" component={WriteScreen} />
      <Tabs.Screen name="Radio" component={RadioScreen} />
      <Tabs.Screen name="MyStories" component={MyStoriesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
