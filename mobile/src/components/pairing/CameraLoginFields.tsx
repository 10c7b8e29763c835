import type { ReactElement } from 'react';
import type { CameraLoginForm } from '../../hooks/pairing/useCameraLoginForm';
import { TextField } from '../common';
import { PasswordField, VERBATIM_INPUT_PROPS } from './PasswordField';

interface CameraLoginFieldsProps {
  form: CameraLoginForm;
  /** A discovered camera needs no address field. */
  isAddressKnown?: boolean;
}

export function CameraLoginFields({
  form,
  isAddressKnown = false,
}: CameraLoginFieldsProps): ReactElement {
  return (
    <>
      {!isAddressKnown && (
        <TextField
          {...VERBATIM_INPUT_PROPS}
          control={form.control}
          name="address"
          label="Address"
          hint="The camera’s IP address, or the rtsp:// address of its video."
          placeholder="192.168.1.20"
          keyboardType="url"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('username')}
        />
      )}
      <TextField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        name="username"
        label="User name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Camera password"
        hint="It is encrypted on this phone, and only your hub can read it."
        onSubmitEditing={form.submit}
      />
    </>
  );
}
