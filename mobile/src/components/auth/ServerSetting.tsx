import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Button, Dialog, Text, Touchable } from '../common';
import { ServerForm } from './ServerForm';

export function ServerSetting({
  serverUrl,
}: {
  serverUrl: string;
}): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <Touchable onPress={() => setIsDialogOpen(true)} style={styles.setting}>
        <Text variant="caption" color="textMuted" align="center">
          Server: {serverUrl.replace(/^https?:\/\//, '')} ·{' '}
          <Text variant="captionStrong" color="primary">
            Change
          </Text>
        </Text>
      </Touchable>
      {isDialogOpen && (
        <Dialog title="Change server" onClose={closeDialog}>
          <ServerForm onSaved={closeDialog} />
          <Button label="Cancel" variant="secondary" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  setting: {
    marginTop: 'auto',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
