import { LiveViewScreen } from '../screens/live/LiveViewScreen';
import { Stack } from './Stack';

export type LiveParamList = {
  LiveView: { deviceId: string };
};

export const liveScreens = (
  <Stack.Group screenOptions={{ orientation: 'default' }}>
    <Stack.Screen name="LiveView" component={LiveViewScreen} />
  </Stack.Group>
);
