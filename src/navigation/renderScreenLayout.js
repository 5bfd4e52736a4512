import RenderErrorBoundary from '../screens/startup/RenderErrorBoundary';
import FocusedStoreProvider from './FocusedStoreProvider';

/** The `screenLayout` of both navigators. */
export const renderScreenLayout = ({ navigation, children }) => (
  <RenderErrorBoundary>
    <FocusedStoreProvider navigation={navigation}>
      {children}
    </FocusedStoreProvider>
  </RenderErrorBoundary>
);
