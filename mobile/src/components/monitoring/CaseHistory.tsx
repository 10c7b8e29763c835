import { CASE_STATUS_NAMES, getCaseTitle } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCaseHistory } from '../../hooks/monitoring/useCaseHistory';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Button, Card, QueryContent, Row, Section } from '../common';

export function CaseHistory({
  locationId,
}: {
  locationId: string;
}): ReactElement {
  const navigation = useNavigation();
  const { formatDayAndTime } = useTimeFormat();
  const history = useCaseHistory(locationId);
  return (
    <Section title="Case history">
      <QueryContent query={history} skeletonHeights={[64]} compactError>
        {cases => (
          <Card variant="rows">
            {cases.length === 0 && (
              <Row
                title="No cases yet"
                subtitle="Alarms and requests for help appear here."
              />
            )}
            {cases.map(emergencyCase => (
              <Row
                key={emergencyCase.id}
                title={getCaseTitle(emergencyCase)}
                subtitle={formatDayAndTime(emergencyCase.createdAt)}
                value={CASE_STATUS_NAMES[emergencyCase.status]}
                onPress={() =>
                  navigation.navigate('CaseStatus', {
                    caseId: emergencyCase.id,
                  })
                }
              />
            ))}
          </Card>
        )}
      </QueryContent>
      {history.hasNextPage && (
        <Button
          label={
            history.error ? 'Could not load. Try again' : 'Show older cases'
          }
          variant="secondary"
          loading={history.isFetching}
          onPress={history.fetchNextPage}
        />
      )}
    </Section>
  );
}
