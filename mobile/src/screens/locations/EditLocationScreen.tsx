import type { Location } from '@lintel/domain';
import type { ReactElement } from 'react';
import {
  DestructiveButton,
  Screen,
  SubmitButton,
} from '../../components/common';
import { LocationFields } from '../../components/locations/LocationFields';
import { LocationGate } from '../../components/locations/LocationGate';
import { useDeleteLocation } from '../../hooks/locations/useDeleteLocation';
import { useEditLocationForm } from '../../hooks/locations/useLocationForm';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/toast';

const TITLE = 'Edit location';

function LocationEditor({ location }: { location: Location }): ReactElement {
  const { closeScreen, returnToTabs } = useScreenExit();
  const form = useEditLocationForm(location, () => {
    showToast('success', 'Location saved');
    closeScreen();
  });
  const deletion = useDeleteLocation(location, returnToTabs);
  useUnsavedChangesGuard(form.hasUnsavedChanges && !deletion.isPending);

  return (
    <Screen title={TITLE} footer={<SubmitButton label="Save" form={form} />}>
      <LocationFields form={form} />
      <DestructiveButton label="Delete location" action={deletion} />
    </Screen>
  );
}

export function EditLocationScreen({
  route,
}: ScreenProps<'EditLocation'>): ReactElement {
  return (
    <LocationGate locationId={route.params.locationId} title={TITLE}>
      {location => <LocationEditor location={location} />}
    </LocationGate>
  );
}
