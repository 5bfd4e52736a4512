import BookUser from 'lucide-react-native/icons/book-user';
import { memo } from 'react';
import { useDispatch } from 'react-redux';
import { dispatchAndLogFailure } from '../../application/logFailure';
import { requestPermissionOrOpenSettings } from '../../application/permissions';
import Banner from '../../components/feedback/Banner';
import createThemedStyles from '../../hooks/createThemedStyles';

const ContactsBanner = ({ isBlocked }) => {
  const dispatch = useDispatch();
  const requestContacts = () =>
    dispatchAndLogFailure(
      dispatch,
      'requestPermission',
      requestPermissionOrOpenSettings('contacts'),
    );
  return (
    <Banner
      testID="contacts-banner"
      icon={BookUser}
      title="Contacts access is off"
      message="Afterbell cannot tell who you know, so every message is under Unknown. Your contacts stay on this phone."
      actions={[
        {
          label: isBlocked ? 'Open settings' : 'Allow contacts',
          onPress: requestContacts,
        },
      ]}
      style={useStyles().banner}
    />
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  banner: { marginBottom: spacing.md },
}));

export default memo(ContactsBanner);
