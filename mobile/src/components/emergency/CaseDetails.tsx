import type { EmergencyCase } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { radii, spacing, useTheme } from '../../theme';
import {
  CASE_HEADLINES,
  explainCaseStatus,
} from '../../utils/emergency/caseHeadline';
import { Card, Row, Text } from '../common';
import { AddressRow } from './AddressRow';
import { getCaseFill } from './caseFill';
import { CaseNotices } from './CaseNotices';
import { CaseTimeline } from './CaseTimeline';

export function CaseDetails({
  emergencyCase,
}: {
  emergencyCase: EmergencyCase;
}): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatDayAndTime } = useTimeFormat();
  const { status, events, locationName, dispatchAddress, createdAt } =
    emergencyCase;
  useAnnouncement(CASE_HEADLINES[status]);
  return (
    <>
      <View
        accessible
        style={[
          styles.status,
          { backgroundColor: colors[getCaseFill(emergencyCase)] },
        ]}
      >
        <Text variant="secondaryStrong" color="onFill" numberOfLines={1}>
          {locationName}
        </Text>
        <Text role="heading" variant="screen" color="onFill">
          {CASE_HEADLINES[status]}
        </Text>
        <Text variant="secondary" color="onFill">
          {explainCaseStatus(emergencyCase)}
        </Text>
      </View>
      <CaseNotices emergencyCase={emergencyCase} />

      {events.length > 0 && (
        <Card variant="rows">
          {events.map(({ id: eventId, deviceName, startedAt }) => (
            <Row
              key={eventId}
              icon="play-arrow"
              title={`Person at ${deviceName}`}
              subtitle={formatDayAndTime(startedAt)}
              accessibilityHint="Plays the clip"
              onPress={() => navigation.navigate('EventDetail', { eventId })}
            />
          ))}
        </Card>
      )}
      <CaseTimeline emergencyCase={emergencyCase} />
      <Card variant="rows">
        <AddressRow
          locationName={locationName}
          dispatchAddress={dispatchAddress}
        />
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        Opened: {formatDayAndTime(createdAt)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.lg, borderRadius: radii.card },
});
