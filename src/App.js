import { useRef } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import SnackbarHost from './components/feedback/SnackbarHost';
import PortalHost from './components/overlays/PortalHost';
import createThemedStyles from './hooks/createThemedStyles';
import { ServicesContext } from './hooks/useServices';
import useTheme from './hooks/useTheme';
import RootNavigator from './navigation/RootNavigator';
import RenderErrorBoundary from './screens/startup/RenderErrorBoundary';
import StartupGate from './screens/startup/StartupGate';

/** `runtime` is the result of `createRuntime`. */
export default function App({ runtime }) {
  const { isDark } = useTheme();
  // Above the error boundary, so that Retry does not reopen the launch URL.
  const hasReadLaunchUrlRef = useRef(false);
  return (
    <GestureHandlerRootView style={useStyles().root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <RenderErrorBoundary>
          <ServicesContext value={runtime.services}>
            <Provider store={runtime.store}>
              <StartupGate onRetry={runtime.retryLoad}>
                <PortalHost>
                  <SnackbarHost>
                    <RootNavigator hasReadLaunchUrlRef={hasReadLaunchUrlRef} />
                  </SnackbarHost>
                </PortalHost>
              </StartupGate>
            </Provider>
          </ServicesContext>
        </RenderErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
