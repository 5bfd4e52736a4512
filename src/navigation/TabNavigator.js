import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Toilet from 'lucide-react-native/icons/toilet';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import useServices from '../hooks/useServices';
import HomeScreen from '../screens/home/HomeScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import MeetUpListScreen from '../screens/meetUp/MeetUpListScreen';
import RestroomsScreen from '../screens/restrooms/RestroomsScreen';
import TextsScreen from '../screens/texts/TextsScreen';
import { selectUnreadCount } from '../store/selectors/inbox';
import { renderScreenLayout } from './renderScreenLayout';
import TabIcon from './TabIcon';
import useTabOptions from './useTabOptions';

const MAX_BADGE_COUNT = 99;

const createOptions = (title, icon, testID) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarButtonTestID: testID,
  tabBarIcon: ({ focused }) => <TabIcon icon={icon} isSelected={focused} />,
});

const createInboxOptions = unreadCount => ({
  ...createOptions('Inbox', Inbox, 'tab-inbox'),
  ...(unreadCount > 0 && {
    tabBarAccessibilityLabel: `Inbox, ${unreadCount} unread`,
    tabBarBadge:
      unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
  }),
});

const Tab = createBottomTabNavigator();

const TabNavigator = () => {
  const { listener } = useServices();
  const unreadCount = useSelector(selectUnreadCount);
  const notificationTabs = [
    ['Home', HomeScreen, createOptions('Home', House, 'tab-home')],
    ['Inbox', InboxScreen, createInboxOptions(unreadCount)],
    [
      'Texts',
      TextsScreen,
      createOptions('Texts', MessageSquareText, 'tab-texts'),
    ],
  ];
  const tabs = [
    ...(listener === null ? [] : notificationTabs),
    [
      'MeetUps',
      MeetUpListScreen,
      createOptions('Meet Up', CalendarHeart, 'tab-meet-up'),
    ],
    [
      'Restrooms',
      RestroomsScreen,
      createOptions('Restrooms', Toilet, 'tab-restrooms'),
    ],
  ];
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={useTabOptions(tabs.length)}
    >
      {tabs.map(([name, component, options]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={options}
        />
      ))}
    </Tab.Navigator>
  );
};

export default memo(TabNavigator);
