import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { LocationForm } from '../../hooks/locations/useLocationForm';
import { SelectField, TextField } from '../common';
import { listCountryOptions, listTimeZoneOptions } from './locationOptions';

export function LocationFields({ form }: { form: LocationForm }): ReactElement {
  const [countryOptions] = useState(listCountryOptions);
  const [timeZone, countryCode] = useWatch({
    control: form.control,
    name: ['timeZone', 'countryCode'],
  });
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(timeZone, countryCode),
    [timeZone, countryCode],
  );
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Home, Lake Cabin, Mom’s house"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('dispatchAddress')}
      />
      <TextField
        control={form.control}
        name="dispatchAddress"
        label="Street address"
        hint="Optional, but help can’t be sent without it."
        placeholder="Street, city and postal code"
        autoComplete="street-address"
        autoCapitalize="words"
        // The whole address must be visible for checking.
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <SelectField
        control={form.control}
        name="countryCode"
        label="Country"
        options={countryOptions}
      />
      <SelectField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Schedules follow this time zone."
        options={timeZoneOptions}
      />
    </>
  );
}
