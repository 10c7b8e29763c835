import { type ZoneInput, zoneInputSchema } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import {
  findZoneError,
  type ZoneDraftProps,
} from '../../utils/zones/zoneDraft';
import { Card, IconButton, RenameDialog, Row } from '../common';
import { PointControls } from './PointControls';

interface ZoneCardProps extends ZoneDraftProps {
  zone: ZoneInput;
  zoneIndex: number;
}

export function ZoneCard({
  zone,
  zoneIndex,
  draft,
  actions,
}: ZoneCardProps): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  const isSelected = zoneIndex === draft.zoneIndex;
  const pointIndex = isSelected ? draft.pointIndex : null;
  const isExpanded = pointIndex !== null;

  return (
    <Card variant="rows">
      <View style={styles.header}>
        <View style={styles.summary}>
          <Row
            icon="pentagon"
            tint={isSelected ? 'blue' : 'gray'}
            title={zone.name}
            subtitle={formatCount(zone.polygon.length, 'point')}
            warning={findZoneError(zone)}
            trailing={null}
            aria-expanded={isExpanded}
            accessibilityHint="Shows buttons that move, add and remove points"
            onPress={() =>
              actions.setSelection({
                zoneIndex,
                pointIndex: isExpanded ? null : 0,
              })
            }
          />
        </View>
        <IconButton
          icon="edit"
          color="textMuted"
          accessibilityLabel={`Rename ${zone.name}`}
          onPress={() => setIsRenaming(true)}
        />
        <IconButton
          icon="delete"
          color="textMuted"
          accessibilityLabel={`Delete ${zone.name}`}
          onPress={() => actions.deleteZone(zoneIndex)}
        />
      </View>
      {isExpanded && (
        <PointControls
          draft={draft}
          actions={actions}
          pointIndex={pointIndex}
        />
      )}
      {isRenaming && (
        <RenameDialog
          title="Rename zone"
          nameSchema={zoneInputSchema.shape.name}
          currentName={zone.name}
          onSave={name => void actions.renameZone({ zoneIndex, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  summary: { flex: 1 },
});
