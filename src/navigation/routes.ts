import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Schemas } from '../api/types';

export type TabParamList = {
  Home: undefined;
  MyRides: undefined;
  Wallet: undefined;
  Performance: undefined;
  Help: undefined;
  Reports: undefined;
  Captains: undefined;
  Bonuses: undefined;
  Profile: undefined;
};

export type PlacePickerParams = {
  /** What the chosen place becomes. */
  target: 'pickup' | 'dropoff' | Schemas['SavedPlaceKind'];
  /** Continues to the fare preview afterwards, instead of returning. */
  startsBooking?: boolean;
};

/** The server's refusal of one field of the step, as translated text. */
export type ApplicationStepParams = { refusal: { field: string; message: string } } | undefined;

export type RootParamList = {
  /** The bottom of the stack. It shows the tabs, or the screen of the current flow. */
  Main: NavigatorScreenParams<TabParamList> | undefined;

  // Sign-in
  CodeEntry: undefined;

  // Booking
  PlaceSearch: PlacePickerParams;
  MapPin: PlacePickerParams & { approximatePlace?: Schemas['Place'] };
  FarePreview: undefined;
  SavedPlaces: undefined;
  SavedPlaceForm: { place: Schemas['SavedPlace']; isNew: boolean };

  // Trip
  Chat: { tripId: string };
  CancelTrip: { reason?: Schemas['CancelReason'] } | undefined;
  Rate: { tripId: string };

  // Wallet
  Topup: undefined;
  TopupStatus: { transactionId: string };

  // Account
  Onboarding: undefined;
  ApplicationProfile: ApplicationStepParams;
  ApplicationVehicle: ApplicationStepParams;
  ApplicationSelfie: undefined;
  ApplicationSummary: undefined;
  EditName: undefined;
  Privacy: undefined;

  // History and support
  TripHistory: undefined;
  TripDetail: { tripId: string };
  HelpCenter: undefined;
  ReportForm:
    { tripId?: string; category?: Schemas['ReportCategory']; description?: string } | undefined;
  ReportSent: { reportId: string };
  MyReports: undefined;
  ReportThread: { reportId: string };

  // Reviewer
  ReviewCase: { reportId: string };
  ReviewCaptain: { captainId: string };
  BonusForm: { bonus?: Schemas['Bonus'] } | undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootParamList>;
