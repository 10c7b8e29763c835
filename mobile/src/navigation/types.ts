import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FeedFilters } from '../api/services/eventService';
import type { EmergencyParamList } from './emergencyScreens';
import type { HomeParamList } from './homeScreens';
import type { LiveParamList } from './liveScreens';
import type { PairingParamList } from './pairingScreens';
import type { RoutinesParamList } from './routinesScreens';
import type { SettingsParamList } from './settingsScreens';

export type TabParamList = {
  Home: undefined;
  Feed: FeedFilters | undefined;
  Routines: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & EmergencyParamList &
  HomeParamList &
  LiveParamList &
  PairingParamList &
  RoutinesParamList &
  SettingsParamList;

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackParamList {}
  }
}
