import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import EmptyState from '../../components/feedback/EmptyState';
import StatusScreen from './StatusScreen';

const renderFallback = ({ resetErrorBoundary }) => (
  <StatusScreen>
    <EmptyState
      testID="render-error"
      icon={TriangleAlert}
      tone="warning"
      title="This screen could not be shown"
      message="Nothing has been deleted."
      actions={[
        { label: 'Retry', icon: RefreshCw, onPress: resetErrorBoundary },
      ]}
    />
  </StatusScreen>
);

/** An uncaught render error would end the process that the listener runs in. */
const RenderErrorBoundary = ({ children }) => (
  <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>
);

export default memo(RenderErrorBoundary);
