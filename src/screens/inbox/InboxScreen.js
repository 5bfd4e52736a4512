import { memo } from 'react';
import NotificationList from '../../components/notifications/list/NotificationList';
import UnreadScreen from '../../components/notifications/UnreadScreen';
import CaughtUp from './CaughtUp';
import EarlierHeader from './EarlierHeader';
import GestureHint from './GestureHint';
import GroupHeader from './GroupHeader';
import GroupMenu from './GroupMenu';
import InboxEmptyState from './InboxEmptyState';
import InboxFilters from './InboxFilters';
import SearchScopeNote from './SearchScopeNote';
import useInbox from './useInbox';

const SECTION_COMPONENTS = {
  app: GroupHeader,
  caughtUp: CaughtUp,
  earlierApp: EarlierHeader,
};

const InboxScreen = () => {
  const inbox = useInbox();
  const { list, actions } = inbox.listProps;
  return (
    <UnreadScreen
      title="Inbox"
      subtitle={inbox.subtitle}
      hasUnreadRows={inbox.hasUnreadRows}
      onMarkAllRead={inbox.markAllRead}
      markAllReadTestID="inbox-mark-all-read"
    >
      <NotificationList
        {...inbox.listProps}
        sectionComponents={SECTION_COMPONENTS}
        rowTestID="inbox-row"
        header={
          inbox.isEmpty ? null : (
            <>
              <InboxFilters {...inbox.filterProps} />
              {inbox.hasNewRows && <GestureHint />}
            </>
          )
        }
        footer={inbox.isSearch ? <SearchScopeNote /> : null}
        emptyState={
          <InboxEmptyState
            isInboxEmpty={inbox.isEmpty}
            isSearch={inbox.isSearch}
            onClearFilters={inbox.clearFilters}
          />
        }
      />
      {list.menuGroup && (
        <GroupMenu
          group={list.menuGroup}
          isFiltered={inbox.isSearch || inbox.filterProps.filters.isUnreadOnly}
          actions={actions}
        />
      )}
    </UnreadScreen>
  );
};

export default memo(InboxScreen);
