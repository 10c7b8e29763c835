import type {
  CameraProbe,
  DeviceType,
  DiscoveredCamera,
  Hub,
} from '@lintel/domain';
import { AddDeviceScreen } from '../screens/pairing/AddDeviceScreen';
import { CameraLoginScreen } from '../screens/pairing/CameraLoginScreen';
import { ChooseHubScreen } from '../screens/pairing/ChooseHubScreen';
import { DeviceAddedScreen } from '../screens/pairing/DeviceAddedScreen';
import { FindCameraScreen } from '../screens/pairing/FindCameraScreen';
import { HubCodeScreen } from '../screens/pairing/HubCodeScreen';
import { HubsScreen } from '../screens/pairing/HubsScreen';
import { HubWifiScreen } from '../screens/pairing/HubWifiScreen';
import { NameDeviceScreen } from '../screens/pairing/NameDeviceScreen';
import { ReconnectCameraScreen } from '../screens/pairing/ReconnectCameraScreen';
import { Stack } from './Stack';

/** The choices that each step of Add Device passes to the next. */
interface DeviceSetup {
  locationId: string;
  type: DeviceType;
}

export type PairingParamList = {
  AddDevice: { locationId: string };
  ChooseHub: { setup: DeviceSetup };
  HubCode: { setup: DeviceSetup };
  HubWifi: { setup: DeviceSetup; pairingCode: string };
  FindCamera: { setup: DeviceSetup; hub: Hub };
  CameraLogin: { setup: DeviceSetup; hub: Hub; camera?: DiscoveredCamera };
  NameDevice: { setup: DeviceSetup; hubId: string; probe: CameraProbe };
  DeviceAdded: { deviceId: string; locationId: string; name: string };
  ReconnectCamera: { deviceId: string };
  Hubs: { locationId: string };
};

export const pairingScreens = (
  <Stack.Group>
    <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
    <Stack.Screen name="ChooseHub" component={ChooseHubScreen} />
    <Stack.Screen name="HubCode" component={HubCodeScreen} />
    <Stack.Screen name="HubWifi" component={HubWifiScreen} />
    <Stack.Screen name="FindCamera" component={FindCameraScreen} />
    <Stack.Screen name="CameraLogin" component={CameraLoginScreen} />
    <Stack.Screen name="NameDevice" component={NameDeviceScreen} />
    <Stack.Screen name="DeviceAdded" component={DeviceAddedScreen} />
    <Stack.Screen name="ReconnectCamera" component={ReconnectCameraScreen} />
    <Stack.Screen name="Hubs" component={HubsScreen} />
  </Stack.Group>
);
