import { memo } from 'react';
import { useSelector } from 'react-redux';
import RowGroup from '../../components/layout/RowGroup';
import {
  selectUnreadContactNames,
  selectUnreadGroupContactNames,
} from '../../store/selectors/inbox';
import ContactsRow from './ContactsRow';
import UnreadRow from './UnreadRow';

const UnreadCard = ({ onOpenInbox, onOpenTexts }) => {
  const directNames = useSelector(selectUnreadContactNames);
  const isInGroups = directNames.length === 0;
  const contactNames = useSelector(state =>
    isInGroups ? selectUnreadGroupContactNames(state) : directNames,
  );
  return (
    <RowGroup testID="unread-card">
      <UnreadRow onPress={onOpenInbox} />
      {contactNames.length > 0 && (
        <ContactsRow
          names={contactNames}
          isInGroups={isInGroups}
          onPress={onOpenTexts}
        />
      )}
    </RowGroup>
  );
};

export default memo(UnreadCard);
