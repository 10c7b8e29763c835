import { Platform } from 'react-native';
import {
  getCountry,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { PhoneInfo } from '../src/services';

function getPhoneName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function getPhoneInfo(): PhoneInfo {
  // Getters, because the Android process keeps running while the time zone or system settings change.
  return {
    name: getPhoneName(),
    get timeZone() {
      return getTimeZone();
    },
    get countryCode() {
      return getCountry();
    },
    get uses24HourClock() {
      return uses24HourClock();
    },
  };
}
