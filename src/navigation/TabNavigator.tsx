import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../components/Icon';
import { TabBar } from '../components/TabBar';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { useUnreadCount } from '../screens/chat/useUnreadCount';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICON_BY_TAB: Record<keyof TabRoutes, IconName> = {
  Home: 'home-outline',
  Records: 'clipboard-text-outline',
  Chat: 'message-outline',
  More: 'dots-horizontal',
};

export function TabNavigator() {
  const { t } = useTranslation('startup');
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: ({ color, size }) => (
          <Icon name={ICON_BY_TAB[route.name]} color={color} size={size} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="Chat" component={ChatScreen} options={{ tabBarBadge: unreadCount }} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
