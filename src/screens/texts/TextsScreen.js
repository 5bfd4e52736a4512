import { memo } from 'react';
import SegmentedControl from '../../components/controls/SegmentedControl';
import NotificationList from '../../components/notifications/list/NotificationList';
import UnreadScreen from '../../components/notifications/UnreadScreen';
import { formatNumber } from '../../domain/formatCount';
import ContactsBanner from './ContactsBanner';
import TextsEmptyState from './TextsEmptyState';
import useTexts from './useTexts';

const TextsScreen = () => {
  const texts = useTexts();
  // No text can appear under Contacts, and the banner gives the reason.
  const isSegmentUnavailable =
    texts.isPermissionMissing && texts.segment === 'contacts';
  return (
    <UnreadScreen
      title="Texts"
      subtitle={`${formatNumber(texts.unreadCount)} unread`}
      hasUnreadRows={texts.hasUnreadRows}
      onMarkAllRead={texts.markAllRead}
      markAllReadTestID="texts-mark-all-read"
    >
      <SegmentedControl
        label="Sender"
        options={texts.segmentOptions}
        value={texts.segment}
        onChange={texts.selectSegment}
      />
      <NotificationList
        {...texts.listProps}
        showsSender
        rowTestID="text-row"
        header={
          texts.isPermissionMissing ? (
            <ContactsBanner isBlocked={texts.isPermissionBlocked} />
          ) : null
        }
        emptyState={
          isSegmentUnavailable ? null : (
            <TextsEmptyState segment={texts.segment} />
          )
        }
      />
    </UnreadScreen>
  );
};

export default memo(TextsScreen);
