import { DeviceSettingsScreen } from '../screens/devices/DeviceSettingsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { InviteMemberScreen } from '../screens/members/InviteMemberScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { LocationSettingsScreen } from '../screens/settings/LocationSettingsScreen';
import { PasskeysScreen } from '../screens/settings/PasskeysScreen';
import { SessionsScreen } from '../screens/settings/SessionsScreen';
import { ActivityZonesScreen } from '../screens/zones/ActivityZonesScreen';
import { Stack } from './Stack';

export type SettingsParamList = {
  Plan: undefined;
  Passkeys: undefined;
  Sessions: undefined;
  DeleteAccount: undefined;
  LocationSettings: { locationId: string };
  Members: { locationId: string };
  InviteMember: { locationId: string };
  History: { locationId: string };
  DeviceSettings: { deviceId: string };
  ActivityZones: { deviceId: string };
};

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Plan" component={PlanScreen} />
    <Stack.Screen name="Passkeys" component={PasskeysScreen} />
    <Stack.Screen name="Sessions" component={SessionsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="LocationSettings" component={LocationSettingsScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
    <Stack.Screen
      name="ActivityZones"
      component={ActivityZonesScreen}
      // iOS would treat dragging a point to the right as its back swipe.
      options={{ gestureEnabled: false }}
    />
  </Stack.Group>
);
