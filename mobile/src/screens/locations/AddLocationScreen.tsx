import type { ReactElement } from 'react';
import { Screen, SubmitButton } from '../../components/common';
import { LocationFields } from '../../components/locations/LocationFields';
import { useNewLocationForm } from '../../hooks/locations/useLocationForm';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';

export function AddLocationScreen(): ReactElement {
  const { replaceScreen } = useScreenExit();
  const form = useNewLocationForm(location =>
    replaceScreen('AddDevice', { locationId: location.id }),
  );
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return (
    <Screen
      title="Add location"
      footer={<SubmitButton label="Save" form={form} />}
    >
      <LocationFields form={form} />
    </Screen>
  );
}
