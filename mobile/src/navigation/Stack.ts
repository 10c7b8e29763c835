import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParamList } from './types';

/** The app's only stack. Each `*Screens.tsx` file adds one feature's group to it. */
export const Stack = createNativeStackNavigator<StackParamList>();
