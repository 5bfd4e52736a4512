import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import { SEARCH_SCOPE_MESSAGE } from './SearchScopeNote';

const NO_MATCH = {
  icon: SearchX,
  title: 'No matches',
  message: SEARCH_SCOPE_MESSAGE,
};
const NO_UNREAD = {
  icon: CheckCheck,
  title: 'Nothing unread',
  message: 'Clear the filters to see what you have already read.',
};

const InboxEmptyState = ({ isInboxEmpty, isSearch, onClearFilters }) => {
  const navigation = useNavigation();
  return isInboxEmpty ? (
    <EmptyState
      icon={Inbox}
      title="Nothing collected yet"
      message="Notifications wait here while Collect All is on, or when you set an app to Collect."
      actions={[
        {
          label: 'Choose apps',
          variant: 'secondary',
          onPress: () => navigation.navigate('Rules'),
        },
      ]}
    />
  ) : (
    <EmptyState
      {...(isSearch ? NO_MATCH : NO_UNREAD)}
      actions={[
        {
          label: 'Clear filters',
          variant: 'secondary',
          onPress: onClearFilters,
        },
      ]}
    />
  );
};

export default memo(InboxEmptyState);
