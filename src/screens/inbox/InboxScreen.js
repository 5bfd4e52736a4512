import { memo } from 'react';
import Button from '../../components/controls/Button';
import NotificationList from '../../components/notifications/NotificationList';
import UnreadScreen from '../../components/notifications/UnreadScreen';
import { formatNumber } from '../../domain/formatCount';
import GroupHeader from './GroupHeader';
import GroupMenu from './GroupMenu';
import InboxEmptyState from './InboxEmptyState';
import InboxFilters from './InboxFilters';
import useInbox from './useInbox';

const InboxScreen = () => {
  const inbox = useInbox();
  const isInboxEmpty = inbox.allGroups.length === 0;

  const renderGroupItem = ({ type, group, isCollapsed, hiddenCount }) =>
    type === 'header' ? (
      <GroupHeader
        group={group}
        isCollapsed={isCollapsed}
        onChangeLayout={inbox.setGroupLayout}
        onShowMenu={inbox.showMenu}
      />
    ) : (
      <Button
        variant="link"
        label={`Show ${formatNumber(hiddenCount)} more`}
        accessibilityHint={`From ${group.appLabel}`}
        onPress={() => inbox.setGroupLayout(group.packageName, 'full')}
      />
    );

  return (
    <UnreadScreen
      title="Inbox"
      unreadCount={inbox.unreadCount}
      onMarkAllRead={inbox.markAllRead}
      markAllReadTestID="inbox-mark-all-read"
    >
      {!isInboxEmpty && (
        <InboxFilters
          groups={inbox.allGroups}
          filters={inbox.filters}
          onChange={inbox.changeFilters}
        />
      )}
      <NotificationList
        {...inbox.listProps}
        renderGroupItem={renderGroupItem}
        rowTestID="inbox-row"
        emptyState={
          <InboxEmptyState
            isInboxEmpty={isInboxEmpty}
            isSearching={inbox.listProps.foldedQuery !== ''}
            onClearFilters={inbox.clearFilters}
          />
        }
      />
      {inbox.menuGroup && (
        <GroupMenu group={inbox.menuGroup} onClose={inbox.closeMenu} />
      )}
    </UnreadScreen>
  );
};

export default memo(InboxScreen);
