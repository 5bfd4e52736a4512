import { memo } from 'react';
import { useSelector } from 'react-redux';
import RowGroup from '../../components/layout/RowGroup';
import { selectUnreadContactNames } from '../../store/selectors/inbox';
import ContactsRow from './ContactsRow';
import UnreadRow from './UnreadRow';

const UnreadCard = ({ onOpenInbox, onOpenTexts }) => {
  const contactNames = useSelector(selectUnreadContactNames);
  return (
    <RowGroup testID="unread-card">
      <UnreadRow onPress={onOpenInbox} />
      {contactNames.length > 0 && (
        <ContactsRow names={contactNames} onPress={onOpenTexts} />
      )}
    </RowGroup>
  );
};

export default memo(UnreadCard);
