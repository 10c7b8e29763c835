import { DeviceSettingsScreen } from '../screens/devices/DeviceSettingsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { ActivityZonesScreen } from '../screens/zones/ActivityZonesScreen';
import { Stack } from './Stack';

export type SettingsParamList = {
  Plan: undefined;
  Members: { locationId: string };
  History: { locationId: string };
  DeviceSettings: { deviceId: string };
  ActivityZones: { deviceId: string };
};

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Plan" component={PlanScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
    <Stack.Screen name="ActivityZones" component={ActivityZonesScreen} />
  </Stack.Group>
);
