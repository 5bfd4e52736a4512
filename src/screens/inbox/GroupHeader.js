import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/controls/IconButton';
import Touchable from '../../components/controls/Touchable';
import Pill from '../../components/feedback/Pill';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import { formatNumber } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';

const GroupHeader = ({ group, isCollapsed, onChangeLayout, onShowMenu }) => {
  const styles = useStyles();
  const { packageName, appLabel, unreadCount } = group;
  return (
    <View style={styles.header}>
      <Touchable
        testID="inbox-group"
        aria-expanded={!isCollapsed}
        onPress={() =>
          onChangeLayout(packageName, isCollapsed ? null : 'collapsed')
        }
        style={styles.toggle}
      >
        <AppText variant="strong" numberOfLines={1} style={styles.label}>
          {appLabel}
        </AppText>
        {unreadCount > 0 && <Pill label={`${formatNumber(unreadCount)} new`} />}
        <Icon
          icon={isCollapsed ? ChevronDown : ChevronUp}
          style={styles.chevron}
        />
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        size={20}
        label={`Actions for ${appLabel}`}
        onPress={() => onShowMenu(packageName)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
  },
  label: { flexShrink: 1 },
  chevron: { marginStart: 'auto' },
}));

export default memo(GroupHeader);
