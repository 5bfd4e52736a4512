import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import useServices from '../hooks/useServices';
import AllowlistScreen from '../screens/allowlist/AllowlistScreen';
import MeetUpDetailScreen from '../screens/meetUp/MeetUpDetailScreen';
import MeetUpEditorScreen from '../screens/meetUp/MeetUpEditorScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import RulesScreen from '../screens/rules/RulesScreen';
import ScheduleEditorScreen from '../screens/schedules/ScheduleEditorScreen';
import SchedulesScreen from '../screens/schedules/SchedulesScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { renderScreenLayout } from './renderScreenLayout';
import TabNavigator from './TabNavigator';
import useDeepLinks from './useDeepLinks';
import useNavigationTheme from './useNavigationTheme';

const Stack = createNativeStackNavigator();

const RootNavigator = ({ hasReadLaunchUrlRef }) => {
  const { listener } = useServices();
  const hasCompletedOnboarding = useSelector(
    state => state.settings.hasCompletedOnboarding,
  );
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigationRef, isReady, hasReadLaunchUrlRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {hasCompletedOnboarding || listener === null ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Rules" component={RulesScreen} />
            <Stack.Screen name="Allowlist" component={AllowlistScreen} />
            <Stack.Screen name="Schedules" component={SchedulesScreen} />
            <Stack.Screen
              name="ScheduleEditor"
              component={ScheduleEditorScreen}
            />
            <Stack.Screen name="Reports" component={ReportsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="MeetUpEditor" component={MeetUpEditorScreen} />
            <Stack.Screen name="MeetUpDetail" component={MeetUpDetailScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default memo(RootNavigator);
