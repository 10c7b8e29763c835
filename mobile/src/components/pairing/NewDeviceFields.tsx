import { type DeviceType, placementSchema } from '@lintel/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { NewDeviceForm } from '../../hooks/pairing/useNewDeviceForm';
import { useLocations } from '../../hooks/useLocations';
import { spacing } from '../../theme';
import { PLACEMENT_NAMES } from '../../utils/devices/deviceText';
import { DEVICE_TYPE_TEXTS } from '../../utils/pairing/deviceTypes';
import { Chip, Field, SelectField, TextField } from '../common';

interface NewDeviceFieldsProps {
  form: NewDeviceForm;
  type: DeviceType;
}

export function NewDeviceFields({
  form,
  type,
}: NewDeviceFieldsProps): ReactElement {
  const { control, setValue } = form;
  const values = useWatch({ control });
  const locationOptions = useLocations()
    .filter(({ role }) => role === 'owner')
    .map(({ id, name }) => ({ value: id, title: name }));

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <View
        role="radiogroup"
        aria-label="Suggestions"
        style={[styles.chips, styles.suggestions]}
      >
        {DEVICE_TYPE_TEXTS[type].suggestedNames.map(name => (
          <Chip
            key={name}
            role="radio"
            label={name}
            selected={name === values.name}
            onPress={() => setValue('name', name, { shouldValidate: true })}
          />
        ))}
      </View>
      <SelectField
        control={control}
        name="locationId"
        label="Location"
        options={locationOptions}
      />
      <Field
        label="Placement"
        hint="Armed Home keeps outdoor devices on and turns indoor ones off."
      >
        <View role="radiogroup" aria-label="Placement" style={styles.chips}>
          {placementSchema.options.map(placement => (
            <Chip
              key={placement}
              role="radio"
              label={PLACEMENT_NAMES[placement]}
              selected={placement === values.placement}
              onPress={() => setValue('placement', placement)}
            />
          ))}
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  suggestions: { marginTop: -spacing.md },
});
