import { type Location, MAX_MODES_PER_LOCATION } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDevices } from '../../hooks/useDevices';
import { describeMode } from '../../utils/modes/describeMode';
import { AddButton, Card, MODE_APPEARANCES, Row, Text } from '../common';

export function ModesPanel({ location }: { location: Location }): ReactElement {
  const navigation = useNavigation();
  const { id: locationId, modes } = location;
  const devices = useDevices(locationId);
  return (
    <>
      <Text variant="secondary" color="textMuted">
        A mode says which cameras detect motion, record and notify. Switch modes
        on the Home tab.
      </Text>
      <Card variant="rows">
        {modes.map(mode => (
          <Row
            key={mode.id}
            {...MODE_APPEARANCES[mode.kind]}
            title={mode.name}
            subtitle={describeMode(mode, devices)}
            value={mode.id === location.currentModeId ? 'Current' : undefined}
            onPress={() =>
              navigation.navigate('ModeEditor', { locationId, modeId: mode.id })
            }
          />
        ))}
      </Card>
      <AddButton
        label="Add custom mode"
        isAtLimit={modes.length >= MAX_MODES_PER_LOCATION}
        limitMessage={`A location can have at most ${MAX_MODES_PER_LOCATION} modes.`}
        onPress={() => navigation.navigate('ModeEditor', { locationId })}
      />
    </>
  );
}
