import type { VerificationContact } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MonitoringEditor } from '../../hooks/monitoring/useMonitoring';
import { spacing } from '../../theme';
import { moveItem } from '../../utils/lists';
import { ReorderButtons, Row } from '../common';

interface ContactRowProps {
  editor: MonitoringEditor;
  contact: VerificationContact;
  index: number;
  onPress(): void;
}

export function ContactRow({
  editor: { monitoring, change },
  contact: { name, phone },
  index,
  onPress,
}: ContactRowProps): ReactElement {
  const { contacts } = monitoring;
  const rowProps = {
    title: `${index + 1}. ${name}`,
    subtitle: phone,
    disabled: change.isPending,
    onPress,
  };

  if (contacts.length === 1) {
    return <Row {...rowProps} />;
  }
  return (
    <View style={styles.contact}>
      <View style={styles.details}>
        <Row {...rowProps} trailing={null} />
      </View>
      <ReorderButtons
        name={name}
        index={index}
        itemCount={contacts.length}
        disabled={change.isPending}
        onMove={toIndex =>
          change.run({ contacts: moveItem(contacts, index, toIndex) })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  contact: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  details: { flex: 1 },
});
