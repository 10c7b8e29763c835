import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  type ArmingAttempt,
  type ArmingRequest,
  groupByOutcome,
  isEndedBySchedule,
  needsAttention,
} from '../../utils/modes/armingAttempts';
import { isRetryable } from '../../utils/modes/armingOutcome';
import { Text } from '../common';
import { ArmingResultRow } from './ArmingResultRow';
import { ScheduleNotice } from './ScheduleNotice';

/** With more rows than this, a failure could lie below the visible part of the sheet. */
const MAX_RESULTS_WITHOUT_SUMMARY = 3;

interface ArmingResultsProps {
  attempts: ArmingAttempt[];
  onRetry(request: ArmingRequest): void;
}

/** A long list starts with the locations that need attention, and groups the others by outcome. */
export function ArmingResults({
  attempts,
  onRetry,
}: ArmingResultsProps): ReactElement {
  const styles = useStyles();
  const isSummarized = attempts.length > MAX_RESULTS_WITHOUT_SUMMARY;
  const isGrouped = (attempt: ArmingAttempt): boolean =>
    isSummarized && !needsAttention(attempt);
  const failureCount = attempts.filter(isRetryable).length;

  function renderAttempt(attempt: ArmingAttempt): ReactElement {
    const { locationName, mode } = attempt;
    return (
      <ArmingResultRow
        key={mode.locationId}
        locationNames={[locationName]}
        outcome={attempt}
        onRetry={
          isRetryable(attempt)
            ? () => onRetry({ locationName, mode })
            : undefined
        }
      >
        {isEndedBySchedule(attempt) && (
          <ScheduleNotice locationId={mode.locationId} />
        )}
      </ArmingResultRow>
    );
  }

  return (
    <View style={styles.results}>
      {isSummarized && failureCount > 0 && (
        <Text variant="bodyStrong" color="danger">
          {failureCount} of {attempts.length} locations not confirmed
        </Text>
      )}
      <View role="list" aria-label="Results" style={styles.list}>
        {attempts.filter(attempt => !isGrouped(attempt)).map(renderAttempt)}
        {groupByOutcome(attempts.filter(isGrouped)).map(group => (
          <ArmingResultRow
            key={group.message}
            locationNames={group.locationNames}
            outcome={group}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  results: {
    gap: spacing.md,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  list: { gap: spacing.md },
}));
