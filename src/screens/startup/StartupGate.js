import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/feedback/EmptyState';
import LoadingState from '../../components/feedback/LoadingState';
import StatusScreen from './StatusScreen';

const LOAD_ERRORS = {
  read_failed: {
    title: 'Your data could not be opened',
    message:
      'Nothing has been changed or deleted. Try again, and restart your phone if this keeps happening.',
  },
  newer_format: {
    title: 'Afterbell needs an update',
    message:
      'Your data was saved by a newer version. Update the app to open it. Nothing has been changed or deleted.',
  },
};

/** Renders `children` once storage has loaded, and the load status until then. */
const StartupGate = ({ onRetry, children }) => {
  const loadStatus = useSelector(state => state.storageStatus.loadStatus);
  if (loadStatus === 'ready') {
    return children;
  }
  return (
    <StatusScreen>
      {loadStatus === 'loading' ? (
        <LoadingState label="Opening Afterbell" />
      ) : (
        <EmptyState
          testID="load-error"
          icon={DatabaseZap}
          actions={[{ label: 'Retry', icon: RefreshCw, onPress: onRetry }]}
          {...LOAD_ERRORS[loadStatus]}
        />
      )}
    </StatusScreen>
  );
};

export default memo(StartupGate);
