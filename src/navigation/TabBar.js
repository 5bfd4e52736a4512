import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import SnackbarAnchor from '../components/feedback/SnackbarAnchor';
import createThemedStyles from '../hooks/createThemedStyles';
import { selectUnreadCount } from '../store/selectors/inbox';
import TabBarItem from './TabBarItem';

/** Reads the screen options `title`, `tabBarIcon` and `tabBarButtonTestID`. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles();
  const unreadCount = useSelector(selectUnreadCount);

  const selectRoute = route => {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <SnackbarAnchor role="tablist" style={styles.items}>
        {state.routes.map((route, index) => {
          const { options } = descriptors[route.key];
          return (
            <TabBarItem
              key={route.key}
              label={options.title}
              icon={options.tabBarIcon}
              testID={options.tabBarButtonTestID}
              unreadCount={route.name === 'Inbox' ? unreadCount : 0}
              isSelected={index === state.index}
              onPress={() => selectRoute(route)}
            />
          );
        })}
      </SnackbarAnchor>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  items: { flexDirection: 'row' },
}));

export default memo(TabBar);
