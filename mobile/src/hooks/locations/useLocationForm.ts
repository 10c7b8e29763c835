import {
  type Location,
  type LocationInput,
  locationInputSchema,
} from '@lintel/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import type { z } from 'zod';
import { locationService } from '../../api/services/locationService';
import { useApiCall } from '../useApiCall';
import { usePreference } from '../usePreference';
import { type SchemaForm, useSchemaForm } from '../useSchemaForm';
import { useServices } from '../useServices';

export type LocationForm = SchemaForm<
  z.input<typeof locationInputSchema>,
  LocationInput
>;

/** Starts at the phone's country and time zone. The Dashboard switches to the saved location. */
export function useNewLocationForm(
  onSaved?: (location: Location) => void,
): LocationForm {
  const { countryCode, timeZone } = useServices().phone;
  const [, setLocationSelection] = usePreference('locationSelection');
  const createLocation = useApiCall(locationService.endpoints.createLocation);
  // Saving again after a timeout must not create a second location.
  const [idempotencyKey] = useState(() => nanoid());
  return useSchemaForm({
    schema: locationInputSchema,
    defaultValues: { name: '', dispatchAddress: '', countryCode, timeZone },
    async onSubmit(values) {
      const body = { ...values, idempotencyKey };
      const location = await createLocation({ body });
      setLocationSelection(location.id);
      onSaved?.(location);
    },
  });
}

export function useEditLocationForm(
  location: Location,
  onSaved: () => void,
): LocationForm {
  const {
    id: locationId,
    name,
    dispatchAddress,
    countryCode,
    timeZone,
  } = location;
  const updateLocation = useApiCall(locationService.endpoints.updateLocation);
  return useSchemaForm({
    schema: locationInputSchema,
    defaultValues: { name, dispatchAddress, countryCode, timeZone },
    async onSubmit(body) {
      await updateLocation({ params: { locationId }, body });
      onSaved();
    },
  });
}
