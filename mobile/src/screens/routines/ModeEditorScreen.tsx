import type { Location } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import {
  Banner,
  DestructiveButton,
  EmptyState,
  Screen,
  SubmitButton,
  TextField,
} from '../../components/common';
import { LocationGate } from '../../components/locations/LocationGate';
import { DeviceRuleCard } from '../../components/routines/DeviceRuleCard';
import { useModeEditor } from '../../hooks/routines/useModeEditor';
import type { ScreenProps } from '../../navigation/types';

interface ModeFormProps {
  location: Location;
  modeId?: string;
}

function ModeForm({ location, modeId }: ModeFormProps): ReactElement {
  // Read once, so that a deletion on another phone does not turn the edit into a new mode.
  const [mode] = useState(location.modes.find(({ id }) => id === modeId));
  const { form, deletion } = useModeEditor(location.id, mode);
  const deviceRules = form.getValues('deviceRules');
  const isCustom = !mode || mode.kind === 'custom';

  return (
    <Screen
      title={mode?.name ?? 'New mode'}
      footer={<SubmitButton label="Save" form={form} />}
    >
      {modeId === location.currentModeId && (
        <Banner
          icon="info"
          tint="blue"
          message={`${location.name} is in this mode, so changes apply when you save.`}
        />
      )}
      {isCustom && (
        <TextField
          control={form.control}
          name="name"
          label="Mode name"
          placeholder="Night, Vacation, Pet sitter…"
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      {deviceRules.map(({ deviceId }, ruleIndex) => (
        <DeviceRuleCard
          key={deviceId}
          control={form.control}
          ruleIndex={ruleIndex}
        />
      ))}
      {deviceRules.length === 0 && (
        <EmptyState
          icon="videocam"
          title="No devices yet"
          message={`Add a device to ${location.name}, then choose here what it does in this mode.`}
        />
      )}
      {mode && isCustom && (
        <DestructiveButton label="Delete mode" action={deletion} />
      )}
    </Screen>
  );
}

export function ModeEditorScreen({
  route,
}: ScreenProps<'ModeEditor'>): ReactElement {
  const { locationId, modeId } = route.params;
  return (
    <LocationGate locationId={locationId} title="Mode">
      {location => <ModeForm location={location} modeId={modeId} />}
    </LocationGate>
  );
}
