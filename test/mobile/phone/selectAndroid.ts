// Import this first: some libraries read the platform when they load.
import { Platform } from 'react-native';

Platform.OS = 'android';
