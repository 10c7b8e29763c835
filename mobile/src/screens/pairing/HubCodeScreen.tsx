import { type ReactElement, useState } from 'react';
import {
  Banner,
  Button,
  SubmitButton,
  TextField,
} from '../../components/common';
import { VERBATIM_INPUT_PROPS } from '../../components/pairing/PasswordField';
import { ScannerFrame } from '../../components/pairing/ScannerFrame';
import { SetupStep } from '../../components/pairing/SetupStep';
import { useCodeEntry } from '../../hooks/pairing/useCodeEntry';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useServices } from '../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';

const HUB_EXPLANATION =
  'The hub is the small computer that connects your cameras to Lintel. It shows its code when it starts.';

export function HubCodeScreen({ route }: ScreenProps<'HubCode'>): ReactElement {
  const { setup } = route.params;
  const { replaceScreen } = useScreenExit();
  const { permissions } = useServices();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const { form, cameraState, handleScan, handleCameraError } = useCodeEntry(
    (pairingCode, hub) =>
      hub
        ? replaceScreen('FindCamera', { setup, hub })
        : replaceScreen('HubWifi', { setup, pairingCode }),
  );
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  const canScan = cameraState === 'pending' || cameraState === 'ready';

  if (canScan && !prefersTyping) {
    return (
      <SetupStep
        step="hub"
        heading="Scan your hub’s code"
        message={HUB_EXPLANATION}
        footer={
          <>
            {form.submitError ? (
              <SubmitButton label="Retry" form={form} />
            ) : null}
            <Button
              variant="secondary"
              icon="keyboard"
              label="Type the code"
              onPress={() => setPrefersTyping(true)}
            />
          </>
        }
      >
        <ScannerFrame
          hasPermission={cameraState === 'ready'}
          isBusy={form.isSubmitting}
          onScan={handleScan}
          onError={handleCameraError}
        />
      </SetupStep>
    );
  }

  return (
    <SetupStep
      step="hub"
      heading="Type your hub’s code"
      message={HUB_EXPLANATION}
      footer={<SubmitButton label="Continue" form={form} />}
    >
      <TextField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        name="code"
        label="Hub code"
        hint="Seven groups of four, below the QR code. Dashes are optional."
        autoCapitalize="characters"
        autoFocus={prefersTyping}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {canScan && (
        <Button
          variant="text"
          icon="qr-code-scanner"
          label="Scan the code"
          onPress={() => setPrefersTyping(false)}
        />
      )}
      {cameraState === 'denied' && (
        <Banner
          icon="no-photography"
          tint="gray"
          message="To scan the code instead, let Lintel use the camera."
          action={{
            label: 'Open settings',
            onPress: () => void permissions.openSystemSettings(),
          }}
        />
      )}
      {cameraState === 'failed' && (
        <Banner
          icon="no-photography"
          tint="gray"
          message="The camera didn’t start, so the code can’t be scanned."
        />
      )}
    </SetupStep>
  );
}
