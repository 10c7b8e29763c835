import { getEmergencyRestriction, type Location } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCreateCase } from '../../hooks/emergency/useCreateCase';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Card, Row, Section } from '../common';

export function PracticeRuns({
  location,
}: {
  location: Location;
}): ReactElement {
  const navigation = useNavigation();
  const createCase = useCreateCase();
  const locationId = location.id;
  const practiceAlarm = useAsyncAction(
    'Could not start the practice',
    async () => {
      const { id: caseId } = await createCase({
        locationId,
        type: 'alarm',
        practice: true,
      });
      navigation.navigate('CaseStatus', { caseId });
    },
  );

  return (
    <Section
      title="Practice"
      footnote="A practice run is marked as such for everyone, and never sends help."
    >
      <Card variant="rows">
        <Row
          icon="school"
          title="Practice an alarm"
          subtitle="See how a case unfolds"
          disabled={practiceAlarm.isPending}
          onPress={practiceAlarm.run}
        />
        {getEmergencyRestriction(location) === null && (
          <Row
            icon="touch-app"
            title="Practice asking for help"
            subtitle="Try the Emergency button"
            onPress={() =>
              navigation.navigate('Emergency', { locationId, practice: true })
            }
          />
        )}
      </Card>
    </Section>
  );
}
