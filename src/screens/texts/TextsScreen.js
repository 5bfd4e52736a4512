import { memo } from 'react';
import SegmentedControl from '../../components/controls/SegmentedControl';
import NotificationList from '../../components/notifications/NotificationList';
import UnreadScreen from '../../components/notifications/UnreadScreen';
import { formatNumber } from '../../domain/formatCount';
import ContactsBanner from './ContactsBanner';
import TextsEmptyState from './TextsEmptyState';
import useTexts from './useTexts';

const createOption = (value, name, count) => ({
  value,
  label: `${name} · ${formatNumber(count)}`,
  testID: `texts-${value}`,
});

const TextsScreen = () => {
  const texts = useTexts();
  return (
    <UnreadScreen
      title="Texts"
      unreadCount={texts.unreadCount}
      onMarkAllRead={texts.markAllRead}
      markAllReadTestID="texts-mark-all-read"
    >
      <SegmentedControl
        label="Sender"
        options={[
          createOption('contacts', 'Contacts', texts.contactCount),
          createOption('unknown', 'Unknown', texts.unknownCount),
        ]}
        value={texts.segment}
        onChange={texts.selectSegment}
      />
      <NotificationList
        groups={texts.groups}
        filterKey={texts.segment}
        showsSender
        rowTestID="text-row"
        header={
          texts.isPermissionMissing ? (
            <ContactsBanner isBlocked={texts.isPermissionBlocked} />
          ) : null
        }
        emptyState={<TextsEmptyState segment={texts.segment} />}
      />
    </UnreadScreen>
  );
};

export default memo(TextsScreen);
