import '../test/mobile/phone/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('./app.json', () => ({
  name: 'Lintel',
  defaultServerUrl: 'localhost',
  passkeyDomain: null,
  sentryDsn: null,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-audio-api', () =>
  jest.requireActual('react-native-audio-api/mock'),
);
jest.mock('react-native-vision-camera', () => ({}));

test('the phone entry renders Sign in with its own adapters', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  const PhoneApp = registerComponent.mock.lastCall![1]();

  render(<PhoneApp />);

  expect(
    await screen.findByRole('button', { name: 'Email me a code' }),
  ).toBeOnTheScreen();
});
