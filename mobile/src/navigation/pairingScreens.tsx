import { AddDeviceScreen } from '../screens/pairing/AddDeviceScreen';
import { HubsScreen } from '../screens/pairing/HubsScreen';
import { Stack } from './Stack';

export type PairingParamList = {
  AddDevice: { locationId: string };
  Hubs: { locationId: string };
};

export const pairingScreens = (
  <Stack.Group>
    <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
    <Stack.Screen name="Hubs" component={HubsScreen} />
  </Stack.Group>
);
