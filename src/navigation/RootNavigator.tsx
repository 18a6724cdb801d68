import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { dismissRootConfirmation } from '../components/ConfirmDialog';
import { blockTapsBriefly, useBlockTapsOnChange } from '../components/TapShield';
import { EditNameScreen } from '../screens/account/EditNameScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { TripDetailScreen } from '../screens/history/TripDetailScreen';
import { TripHistoryScreen } from '../screens/history/TripHistoryScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ProfileStepScreen } from '../screens/onboarding/ProfileStepScreen';
import { SelfieStepScreen } from '../screens/onboarding/SelfieStepScreen';
import { SummaryStepScreen } from '../screens/onboarding/SummaryStepScreen';
import { VehicleStepScreen } from '../screens/onboarding/VehicleStepScreen';
import { FarePreviewScreen } from '../screens/passenger/FarePreviewScreen';
import { MapPinScreen } from '../screens/passenger/MapPinScreen';
import { PlaceSearchScreen } from '../screens/passenger/PlaceSearchScreen';
import { SavedPlaceFormScreen } from '../screens/passenger/SavedPlaceFormScreen';
import { SavedPlacesScreen } from '../screens/passenger/SavedPlacesScreen';
import { BonusFormScreen } from '../screens/reviewer/BonusFormScreen';
import { ReviewCaptainScreen } from '../screens/reviewer/ReviewCaptainScreen';
import { ReviewCaseScreen } from '../screens/reviewer/ReviewCaseScreen';
import { HelpCenterScreen } from '../screens/support/HelpScreen';
import { MyReportsScreen } from '../screens/support/MyReportsScreen';
import { ReportFormScreen } from '../screens/support/ReportFormScreen';
import { ReportSentScreen } from '../screens/support/ReportSentScreen';
import { ReportThreadScreen } from '../screens/support/ReportThreadScreen';
import { CancelTripScreen } from '../screens/trip/CancelTripScreen';
import { ChatScreen } from '../screens/trip/ChatScreen';
import { RateScreen } from '../screens/trip/RateScreen';
import { TopupScreen } from '../screens/wallet/TopupScreen';
import { TopupStatusScreen } from '../screens/wallet/TopupStatusScreen';
import { useFollowedTripStore } from '../store/followedTripStore';
import { useIsRtl } from '../store/settingsStore';
import { colors } from '../themes';
import { MainScreen } from './MainScreen';
import { navigationRef } from './navigationRef';
import type { RootParamList } from './routes';
import { useFlow } from './useFlow';

const Stack = createNativeStackNavigator<RootParamList>();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.background },
};

export function RootNavigator({ onReady }: { onReady?: () => void }) {
  const flow = useFlow();
  const tripId = useFollowedTripStore((followed) => followed.tripId);
  const direction = useIsRtl() ? 'rtl' : 'ltr';
  useBlockTapsOnChange(flow);
  // A question belongs to the flow in which it was asked.
  useEffect(() => dismissRootConfirmation, [flow]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ focus: blockTapsBriefly }}
      >
        <Stack.Screen name="Main" component={MainScreen} />

        {/* These screens close when the flow changes. */}
        <Stack.Group navigationKey={flow}>
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />

          <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
          <Stack.Screen name="MapPin" component={MapPinScreen} />
          <Stack.Screen name="FarePreview" component={FarePreviewScreen} />
          <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
          <Stack.Screen name="SavedPlaceForm" component={SavedPlaceFormScreen} />

          <Stack.Screen name="CancelTrip" component={CancelTripScreen} />
          <Stack.Screen name="Rate" component={RateScreen} />

          <Stack.Screen name="Topup" component={TopupScreen} />
          <Stack.Screen name="TopupStatus" component={TopupStatusScreen} />

          <Stack.Screen name="EditName" component={EditNameScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="ApplicationProfile" component={ProfileStepScreen} />
          <Stack.Screen name="ApplicationVehicle" component={VehicleStepScreen} />
          <Stack.Screen name="ApplicationSelfie" component={SelfieStepScreen} />
          <Stack.Screen name="ApplicationSummary" component={SummaryStepScreen} />

          <Stack.Screen name="TripHistory" component={TripHistoryScreen} />
          <Stack.Screen name="TripDetail" component={TripDetailScreen} />

          <Stack.Screen name="ReviewCaptain" component={ReviewCaptainScreen} />
          <Stack.Screen name="BonusForm" component={BonusFormScreen} />
          <Stack.Screen name="ReviewCase" component={ReviewCaseScreen} />
        </Stack.Group>

        {/* These screens stay open when a trip ends, and close when a new one starts. */}
        <Stack.Group navigationKey={tripId}>
          <Stack.Screen name="Chat" component={ChatScreen} />

          <Stack.Screen name="HelpCenter" component={HelpCenterScreen} />
          <Stack.Screen name="ReportForm" component={ReportFormScreen} />
          <Stack.Screen name="ReportSent" component={ReportSentScreen} />
          <Stack.Screen name="MyReports" component={MyReportsScreen} />
          <Stack.Screen name="ReportThread" component={ReportThreadScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
