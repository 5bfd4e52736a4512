import BookUser from 'lucide-react-native/icons/book-user';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { dispatchAndLogFailure } from '../../application/logFailure';
import { requestPermissionOrOpenSettings } from '../../application/permissions';
import Banner from '../feedback/Banner';

/** Shows `message` and a button while the contacts permission is not granted. */
const ContactsAccessBanner = ({ message }) => {
  const dispatch = useDispatch();
  const status = useSelector(state => state.device.permissions.contacts);
  const requestAccess = () =>
    dispatchAndLogFailure(
      dispatch,
      'requestContacts',
      requestPermissionOrOpenSettings('contacts'),
    );
  return (
    status !== 'granted' && (
      <Banner
        icon={BookUser}
        message={message}
        actions={[{ label: 'Allow contacts', onPress: requestAccess }]}
      />
    )
  );
};

export default memo(ContactsAccessBanner);
