import type { Device } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Header, IconButton, Pill, Text } from '../common';

interface LiveHeaderProps {
  device: Device;
  isLive: boolean;
  /** In landscape the header is a column beside the video. */
  vertical: boolean;
}

export function LiveHeader({
  device,
  isLive,
  vertical,
}: LiveHeaderProps): ReactElement {
  const navigation = useNavigation();
  const actions = (
    <View style={[styles.actions, !vertical && styles.row]}>
      {isLive && <Pill label="Live" tint="red" icon="circle" />}
      <IconButton
        icon="settings"
        accessibilityLabel="Device settings"
        onPress={() =>
          navigation.navigate('DeviceSettings', { deviceId: device.id })
        }
      />
    </View>
  );

  if (!vertical) {
    return <Header variant="stack" title={device.name} action={actions} />;
  }
  return (
    <View style={styles.column}>
      <IconButton
        icon="arrow-back"
        accessibilityLabel="Back"
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        variant="captionStrong"
        align="center"
        numberOfLines={3}
        style={styles.name}
      >
        {device.name}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', gap: spacing.xs },
  row: { flexDirection: 'row', paddingLeft: spacing.sm },
  column: { width: 80, alignItems: 'center', padding: spacing.sm },
  name: { marginBottom: 'auto', maxWidth: '100%' },
});
