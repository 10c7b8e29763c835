import { ModeEditorScreen } from '../screens/routines/ModeEditorScreen';
import { ScheduleRuleScreen } from '../screens/routines/ScheduleRuleScreen';
import { Stack } from './Stack';

export type RoutinesParamList = {
  ModeEditor: { locationId: string; modeId?: string };
  ScheduleRule: { locationId: string; ruleId?: string };
};

export const routinesScreens = (
  <Stack.Group>
    <Stack.Screen name="ModeEditor" component={ModeEditorScreen} />
    <Stack.Screen name="ScheduleRule" component={ScheduleRuleScreen} />
  </Stack.Group>
);
