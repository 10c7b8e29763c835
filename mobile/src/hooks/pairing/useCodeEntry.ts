import { formatPairingCode, type Hub, pairingCodeSchema } from '@lintel/domain';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { showToast } from '../../utils/toast';
import { usePermission } from '../usePermission';
import { type SchemaForm, useSchemaForm } from '../useSchemaForm';
import { useClaimHub } from './useClaimHub';

const codeFormSchema = z.object({ code: pairingCodeSchema });
type CodeForm = z.infer<typeof codeFormSchema>;

interface CodeEntry {
  form: SchemaForm<CodeForm, CodeForm>;
  cameraState: 'pending' | 'ready' | 'denied' | 'failed';
  handleScan(text: string): void;
  handleCameraError(): void;
}

/** A scanned code goes through the same form as a typed one. `hub` is null when it is not online. */
export function useCodeEntry(
  onCode: (pairingCode: string, hub: Hub | null) => void,
): CodeEntry {
  const claimHub = useClaimHub();
  const { state: permission, request: requestPermission } =
    usePermission('camera');
  const [hasAsked, setHasAsked] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const lastScannedText = useRef('');
  const form = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => onCode(code, await claimHub(code)),
  });

  useEffect(() => {
    void requestPermission().finally(() => setHasAsked(true));
  }, [requestPermission]);

  function getCameraState(): CodeEntry['cameraState'] {
    if (permission === 'granted') {
      return hasCameraFailed ? 'failed' : 'ready';
    }
    // Android still reports `requestable` after the first refusal.
    return hasAsked ? 'denied' : 'pending';
  }

  function handleScan(text: string): void {
    if (text === lastScannedText.current || form.isSubmitting) {
      return;
    }
    lastScannedText.current = text;
    const code = pairingCodeSchema.safeParse(text).data;
    if (code) {
      form.reset({ code: formatPairingCode(code) });
      void form.submit();
    } else {
      showToast('error', 'That isn’t a Lintel hub’s code');
    }
  }

  return {
    form,
    cameraState: getCameraState(),
    handleScan,
    handleCameraError: () => setHasCameraFailed(true),
  };
}
