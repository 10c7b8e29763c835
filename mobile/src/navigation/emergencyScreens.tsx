import { CaseStatusScreen } from '../screens/emergency/CaseStatusScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { MonitoringScreen } from '../screens/monitoring/MonitoringScreen';
import { Stack } from './Stack';

export type EmergencyParamList = {
  Emergency: { locationId?: string; practice?: boolean };
  CaseStatus: { caseId: string };
  Monitoring: { locationId: string };
};

export const emergencyScreens = (
  <Stack.Group>
    <Stack.Screen name="Emergency" component={EmergencyScreen} />
    <Stack.Screen name="CaseStatus" component={CaseStatusScreen} />
    <Stack.Screen name="Monitoring" component={MonitoringScreen} />
  </Stack.Group>
);
