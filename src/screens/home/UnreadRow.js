import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppIcon from '../../components/apps/AppIcon';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/typography/Icon';
import createThemedStyles from '../../hooks/createThemedStyles';
import { selectUnreadApps } from '../../store/selectors/inbox';
import UnreadSummary from './UnreadSummary';

const MAX_ICON_COUNT = 3;
const ICON_SIZE = 24;
// How far a work badge extends beyond its icon.
const BADGE_OVERHANG = 7;

const UnreadRow = ({ onPress }) => {
  const styles = useStyles();
  const apps = useSelector(selectUnreadApps);
  return (
    <Touchable
      accessibilityHint="Opens the Inbox"
      onPress={onPress}
      style={styles.row}
    >
      <UnreadSummary appCount={apps.length} />
      <View style={styles.icons}>
        <View style={styles.spacer} />
        {apps.slice(0, MAX_ICON_COUNT).map(app => (
          <AppIcon key={app.appId} {...app} size={ICON_SIZE} />
        ))}
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
  },
  // An icon that does not fit beside the text wraps out of view.
  icons: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    rowGap: ICON_SIZE,
    height: ICON_SIZE + 2 * BADGE_OVERHANG,
    paddingVertical: BADGE_OVERHANG,
    paddingEnd: BADGE_OVERHANG,
    marginEnd: -spacing.xs,
    overflow: 'hidden',
  },
  // The first item of a line never wraps.
  spacer: { height: ICON_SIZE },
}));

export default memo(UnreadRow);
