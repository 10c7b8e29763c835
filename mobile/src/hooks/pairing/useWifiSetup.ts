import {
  type Hub,
  type WifiCredentials,
  wifiCredentialsSchema,
} from '@lintel/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getErrorMessage } from '../../utils/errors';
import {
  connectHub,
  type ConnectionFailure,
} from '../../utils/pairing/connectHub';
import { type SchemaForm, useSchemaForm } from '../useSchemaForm';
import { useServices } from '../useServices';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';
import { useClaimHub } from './useClaimHub';

interface Failure {
  message: string;
  field?: keyof WifiCredentials;
}

const FAILURES: Record<ConnectionFailure, Failure> = {
  wrongPassword: {
    field: 'password',
    message: 'Your Wi-Fi refused that password. Check it and try again.',
  },
  networkNotFound: {
    field: 'ssid',
    message:
      'The hub can’t see this network. Check the name, or move the hub closer to your router.',
  },
  joinFailed: {
    message:
      'The hub couldn’t join that network. Check the password, or move the hub closer to your router.',
  },
  serverUnreachable: {
    message:
      'The hub joined that network but couldn’t reach your Lintel server from it.',
  },
  wrongHub: {
    message: 'Your phone joined the Wi-Fi of a different hub.',
  },
  hotspotTimeout: {
    message:
      'Timed out looking for the hub. Check that it is on, that your phone is on its Wi-Fi, and that Lintel may use the local network.',
  },
  joinTimeout: {
    message:
      'Timed out waiting for the hub to come online. Check the password, and that your phone is back on the internet.',
  },
};

interface WifiSetup {
  form: SchemaForm<WifiCredentials, WifiCredentials>;
  stage: 'form' | 'hotspot' | 'joining' | 'failed';
  cancel(): void;
}

export function useWifiSetup(
  pairingCode: string,
  onOnline: (hub: Hub) => void,
): WifiSetup {
  const { pairingChannel } = useServices();
  const claimHub = useClaimHub();
  const [stage, setStage] = useState<WifiSetup['stage']>('form');
  const [onlineHub, setOnlineHub] = useState<Hub | null>(null);
  const attempt = useRef<AbortController>(null);
  useEffect(() => () => attempt.current?.abort(), []);

  const form = useSchemaForm({
    schema: wifiCredentialsSchema,
    defaultValues: { ssid: '', password: '' },
    onSubmit: credentials => void runAttempt(credentials),
  });

  // Submitting saves nothing, so the input stays guarded until the hub is online.
  useUnsavedChangesGuard(
    !onlineHub && Object.values(form.watch()).some(Boolean),
  );

  // An effect, so that the guard is off before `onOnline` navigates.
  const reportOnline = useEffectEvent(onOnline);
  useEffect(() => {
    if (onlineHub) {
      reportOnline(onlineHub);
    }
  }, [onlineHub]);

  async function runAttempt(credentials: WifiCredentials): Promise<void> {
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    setStage('hotspot');
    const outcome = await connectHub({
      channel: pairingChannel,
      pairingCode,
      credentials,
      claimHub,
      onCredentialsSent: () => setStage('joining'),
      signal,
    }).then(
      result => ('hub' in result ? result : FAILURES[result.failure]),
      (error: unknown): Failure => ({ message: getErrorMessage(error) }),
    );

    if (signal.aborted) {
      return;
    }
    if ('hub' in outcome) {
      setOnlineHub(outcome.hub);
    } else {
      form.setError(outcome.field ?? 'root', { message: outcome.message });
      setStage('failed');
    }
  }

  function cancel(): void {
    attempt.current?.abort();
    setStage('form');
  }

  return { form, stage, cancel };
}
