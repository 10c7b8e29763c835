import {
  CASE_ENTRY_TITLES,
  type CaseEntry,
  type EmergencyCase,
  isCaseActionAllowed,
  isCaseOpen,
} from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useSession';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Card, Icon, Text } from '../common';

const STEP_ICONS = {
  completed: <Icon name="check-circle" color="success" />,
  current: <Icon name="radio-button-checked" color="primary" />,
  upcoming: <Icon name="radio-button-unchecked" color="textMuted" />,
  failed: <Icon name="error" color="danger" />,
};

const FAILURE_KINDS: CaseEntry['kind'][] = [
  'unanswered',
  'handOffFailed',
  'cancelFailed',
];

interface StepProps {
  state: keyof typeof STEP_ICONS;
  title: string;
  details: string;
  /** What the agent or the server wrote. */
  message?: string;
}

function Step({ state, title, details, message }: StepProps): ReactElement {
  return (
    <View accessible role="listitem" style={styles.step}>
      {STEP_ICONS[state]}
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          color={state === 'upcoming' ? 'textMuted' : 'text'}
        >
          {title}
        </Text>
        {message ? <Text>{message}</Text> : null}
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {details}
        </Text>
      </View>
    </View>
  );
}

export function CaseTimeline({
  emergencyCase,
}: {
  emergencyCase: EmergencyCase;
}): ReactElement {
  const { formatTimeWithSeconds } = useTimeFormat();
  const { timeline, dispatchable, createdBy } = emergencyCase;
  const isOwnRequest = useProfile().data?.id === createdBy;

  function getStepState(entry: CaseEntry): StepProps['state'] {
    if (FAILURE_KINDS.includes(entry.kind)) {
      return 'failed';
    }
    return entry === timeline.at(-1) && isCaseOpen(emergencyCase)
      ? 'current'
      : 'completed';
  }

  return (
    <Card role="list" aria-label="Timeline">
      {timeline.map((entry, index) => (
        <Step
          key={index}
          state={getStepState(entry)}
          title={CASE_ENTRY_TITLES[entry.kind]}
          details={joinDetails(
            formatTimeWithSeconds(entry.at),
            index === 0 && isOwnRequest ? 'by you' : entry.actorName,
          )}
          message={entry.kind === 'note' ? `“${entry.text}”` : entry.text}
        />
      ))}
      {dispatchable && isCaseActionAllowed(emergencyCase, 'cancel') && (
        <Step
          state="upcoming"
          title="Dispatch"
          details="Not yet. You can cancel until then."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
