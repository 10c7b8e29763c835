import type { Location } from '@lintel/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Arming, ArmingAttempt } from '../../hooks/modes/useArming';
import { createThemedStyles, radii, spacing } from '../../theme';
import { isRetryable } from '../../utils/modes/armingOutcome';
import { Text } from '../common';
import { ArmingResultRow } from './ArmingResultRow';

/** With more results than this, a failure can lie below the visible part of the sheet. */
const MAX_RESULTS_WITHOUT_SUMMARY = 2;

interface ArmingResultsProps {
  locations: Location[];
  attempts: ArmingAttempt[];
  onRetry: Arming['applyMode'];
}

export function ArmingResults({
  locations,
  attempts,
  onRetry,
}: ArmingResultsProps): ReactElement {
  const styles = useStyles();
  const failureCount = attempts.filter(isRetryable).length;
  return (
    <View style={styles.results}>
      {failureCount > 0 && attempts.length > MAX_RESULTS_WITHOUT_SUMMARY && (
        <Text variant="bodyStrong" color="danger">
          {failureCount} of {attempts.length} locations not confirmed
        </Text>
      )}
      <View role="list" aria-label="Results" style={styles.list}>
        {attempts.map(attempt => {
          const location = locations.find(
            ({ id }) => id === attempt.mode.locationId,
          );
          return (
            location && (
              <ArmingResultRow
                key={location.id}
                location={location}
                attempt={attempt}
                onRetry={onRetry}
              />
            )
          );
        })}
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
