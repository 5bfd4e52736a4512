import { memo } from 'react';
import { useSelector } from 'react-redux';
import Banner from '../../components/feedback/Banner';
import { selectIsInboxFull } from '../../store/selectors/inbox';

const InboxFullBanner = ({ onOpenInbox }) =>
  useSelector(selectIsInboxFull) && (
    <Banner
      tone="warning"
      title="Your inbox is full"
      message="New notifications stay in the status bar. Clear an app, or keep notifications for fewer days in Settings."
      actions={[{ label: 'Open Inbox', onPress: onOpenInbox }]}
    />
  );

export default memo(InboxFullBanner);
