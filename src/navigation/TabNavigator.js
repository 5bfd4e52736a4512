import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Toilet from 'lucide-react-native/icons/toilet';
import { memo } from 'react';
import useServices from '../hooks/useServices';
import HomeScreen from '../screens/home/HomeScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import MeetUpListScreen from '../screens/meetUp/MeetUpListScreen';
import RestroomsScreen from '../screens/restrooms/RestroomsScreen';
import TextsScreen from '../screens/texts/TextsScreen';
import FocusedStoreProvider from './FocusedStoreProvider';
import TabBar from './TabBar';

const NOTIFICATION_TABS = [
  {
    name: 'Home',
    component: HomeScreen,
    options: {
      title: 'Home',
      tabBarIcon: House,
      tabBarButtonTestID: 'tab-home',
    },
  },
  {
    name: 'Inbox',
    component: InboxScreen,
    options: {
      title: 'Inbox',
      tabBarIcon: Inbox,
      tabBarButtonTestID: 'tab-inbox',
    },
  },
  {
    name: 'Texts',
    component: TextsScreen,
    options: {
      title: 'Texts',
      tabBarIcon: MessageSquareText,
      tabBarButtonTestID: 'tab-texts',
    },
  },
];

const PLACE_TABS = [
  {
    name: 'MeetUps',
    component: MeetUpListScreen,
    options: {
      title: 'Meet Up',
      tabBarIcon: CalendarHeart,
      tabBarButtonTestID: 'tab-meet-up',
    },
  },
  {
    name: 'Restrooms',
    component: RestroomsScreen,
    options: {
      title: 'Restrooms',
      tabBarIcon: Toilet,
      tabBarButtonTestID: 'tab-restrooms',
    },
  },
];

const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;
const renderScreenLayout = props => <FocusedStoreProvider {...props} />;

const TabNavigator = () => {
  const { listener } = useServices();
  const tabs =
    listener === null ? PLACE_TABS : [...NOTIFICATION_TABS, ...PLACE_TABS];
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(tab => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
};

export default memo(TabNavigator);
