import type { ReactElement } from 'react';
import { Screen, SubmitButton } from '../../components/common';
import { LocationFields } from '../../components/locations/LocationFields';
import { useNewLocationForm } from '../../hooks/locations/useLocationForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';

export function AddLocationScreen({
  navigation,
}: ScreenProps<'AddLocation'>): ReactElement {
  const form = useNewLocationForm(location => {
    // If the user has gone back meanwhile, `replace` would remove the tabs.
    if (navigation.isFocused()) {
      navigation.replace('AddDevice', { locationId: location.id });
    }
  });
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
