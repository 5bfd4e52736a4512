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
  const hasListener = useServices().listener !== null;
  const unreadCount = useSelector(selectUnreadCount);
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={useTabOptions(hasListener ? 5 : 2)}
    >
      {hasListener && (
        <>
          <Tab.Screen
            name="Home"
            component={HomeScreen}
            options={createOptions('Home', House, 'tab-home')}
          />
          <Tab.Screen
            name="Inbox"
            component={InboxScreen}
            options={createInboxOptions(unreadCount)}
          />
          <Tab.Screen
            name="Texts"
            component={TextsScreen}
            options={createOptions('Texts', MessageSquareText, 'tab-texts')}
          />
        </>
      )}
      <Tab.Screen
        name="MeetUps"
        component={MeetUpListScreen}
        options={createOptions('Meet Up', CalendarHeart, 'tab-meet-up')}
      />
      <Tab.Screen
        name="Restrooms"
        component={RestroomsScreen}
        options={createOptions('Restrooms', Toilet, 'tab-restrooms')}
      />
    </Tab.Navigator>
  );
};

export default memo(TabNavigator);
