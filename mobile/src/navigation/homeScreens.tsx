import { EventDetailScreen } from '../screens/feed/EventDetailScreen';
import { AddLocationScreen } from '../screens/locations/AddLocationScreen';
import { EditLocationScreen } from '../screens/locations/EditLocationScreen';
import { Stack } from './Stack';

export type HomeParamList = {
  AddLocation: undefined;
  EditLocation: { locationId: string };
  EventDetail: { eventId: string };
};

export const homeScreens = (
  <Stack.Group>
    <Stack.Screen name="AddLocation" component={AddLocationScreen} />
    <Stack.Screen name="EditLocation" component={EditLocationScreen} />
    <Stack.Screen
      name="EventDetail"
      component={EventDetailScreen}
      // Android's full-screen player rotates only if the activity does.
      options={{ orientation: 'default' }}
    />
  </Stack.Group>
);
