import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field, useControlStyles } from './Field';
import { Icon } from './Icon';
import { type SearchOption, SearchPicker } from './SearchPicker';
import { Text } from './Text';
import type { FormFieldProps } from './TextField';
import { Touchable } from './Touchable';

/** A form field whose value is chosen in a `SearchPicker`. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormFieldProps<Values, Output> & { options: SearchOption[] }): ReactElement {
  const controlStyles = useControlStyles();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedTitle =
    options.find(({ value }) => value === field.value)?.title ??
    (field.value || 'Choose');

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}, ${selectedTitle}`}
        onPress={() => setIsPickerOpen(true)}
        style={[
          controlStyles.control,
          fieldState.invalid && controlStyles.invalid,
        ]}
      >
        <Text numberOfLines={1} style={styles.value}>
          {selectedTitle}
        </Text>
        <Icon name="expand-more" color="textMuted" />
      </Touchable>
      {isPickerOpen && (
        <SearchPicker
          title={label}
          options={options}
          selectedValue={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontSize: 16 } });
