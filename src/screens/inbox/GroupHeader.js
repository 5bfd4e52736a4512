import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/Button';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import { formatAppLabel } from '../../domain/apps';
import { formatGroupCount } from '../../domain/inbox/recordCounts';
import { getGroupApp } from '../../domain/inbox/rowGroups';
import createThemedStyles from '../../hooks/createThemedStyles';
import GroupMenuButton from './GroupMenuButton';

/** The first line of an app's card. Pressing its label collapses the card. */
const GroupHeader = ({ section, actions }) => {
  const styles = useStyles();
  const { group } = section;
  const appLabel = formatAppLabel(getGroupApp(group));
  const isCollapsed = section.rowLimit === 0;
  return (
    <View style={styles.header}>
      <Touchable
        testID="inbox-group"
        aria-expanded={!isCollapsed}
        onPress={() =>
          actions.setRowLimit(section, isCollapsed ? undefined : 0)
        }
        style={styles.toggle}
      >
        <AppText variant="strong" numberOfLines={1} style={styles.label}>
          {appLabel}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatGroupCount(group)}
        </AppText>
        {isCollapsed && <Icon icon={ChevronDown} size={16} />}
      </Touchable>
      {group.newRows.length > 0 && group.matchCount === undefined && (
        <Button
          variant="link"
          icon={Check}
          label="Done"
          aria-label={`Done with ${appLabel}`}
          testID={`inbox-done-${group.id}`}
          onPress={() => actions.markRowsRead(group.newRows, appLabel)}
          style={styles.doneButton}
        />
      )}
      <GroupMenuButton group={group} actions={actions} />
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { maxWidth: '100%' },
  doneButton: { gap: spacing.xs, paddingEnd: spacing.xs },
}));

export default memo(GroupHeader);
