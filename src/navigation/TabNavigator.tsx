import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import type { TabParamList } from '@/navigation/routes';
import { TabBar } from '@/navigation/TabBar';
import { BusesScreen } from '@/screens/BusesScreen';
import { ContactsScreen } from '@/screens/ContactsScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { SafetyRatingsScreen } from '@/screens/SafetyRatingsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

const Tab = createBottomTabNavigator<TabParamList>();

type TabIconName = 'home' | 'bus' | 'people' | 'shield-checkmark' | 'settings';

function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size="lg"
        color={focused ? 'brand' : 'secondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), 'home')}
      />
      <Tab.Screen
        name="Buses"
        component={BusesScreen}
        options={createTabOptions(t('common.tabs.buses'), 'bus')}
      />
      <Tab.Screen
        name="Contacts"
        component={ContactsScreen}
        options={createTabOptions(t('common.tabs.contacts'), 'people')}
      />
      <Tab.Screen
        name="Ratings"
        component={SafetyRatingsScreen}
        options={createTabOptions(t('common.tabs.ratings'), 'shield-checkmark')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
