import type { ReactElement } from 'react';
import { Button, SubmitButton, TextField } from '../../components/common';
import {
  PasswordField,
  VERBATIM_INPUT_PROPS,
} from '../../components/pairing/PasswordField';
import { SetupStep } from '../../components/pairing/SetupStep';
import { WifiProgress } from '../../components/pairing/WifiProgress';
import { useWifiSetup } from '../../hooks/pairing/useWifiSetup';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { ScreenProps } from '../../navigation/types';

const STAGE_TEXTS = {
  hotspot: {
    heading: 'Join the hub’s Wi-Fi',
    message:
      'Open your phone’s Wi-Fi settings, join the network below, and come back here.',
  },
  joining: {
    heading: 'Connecting your hub',
    message: 'Your phone should return to its usual network by itself.',
  },
};

export function HubWifiScreen({ route }: ScreenProps<'HubWifi'>): ReactElement {
  const { setup, pairingCode } = route.params;
  const { replaceScreen } = useScreenExit();
  const { form, stage, cancel } = useWifiSetup(pairingCode, hub =>
    replaceScreen('FindCamera', { setup, hub }),
  );

  if (stage === 'hotspot' || stage === 'joining') {
    return (
      <SetupStep
        step="hub"
        {...STAGE_TEXTS[stage]}
        // The server is expected to be unreachable from the hub's hotspot.
        showsOfflineBanner={false}
        footer={<Button variant="secondary" label="Cancel" onPress={cancel} />}
      >
        <WifiProgress
          pairingCode={pairingCode}
          ssid={form.getValues('ssid')}
          hasSentCredentials={stage === 'joining'}
        />
      </SetupStep>
    );
  }

  return (
    <SetupStep
      step="hub"
      heading="Connect to Wi-Fi"
      message="Your hub isn’t online yet. Enter the network that your cameras use."
      footer={
        <SubmitButton
          label={stage === 'failed' ? 'Retry' : 'Connect'}
          form={form}
        />
      }
    >
      <TextField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        name="ssid"
        label="Network name"
        hint="Capital letters and spaces count."
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Wi-Fi password"
        hint="It goes from this phone to your hub, and never to the server."
        onSubmitEditing={form.submit}
      />
    </SetupStep>
  );
}
