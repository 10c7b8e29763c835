import type { Label, NotificationPref } from '@lintel/domain';
import type { ReactElement } from 'react';
import {
  useNotificationPrefs,
  useSetNotificationPref,
} from '../../hooks/settings/useNotificationPrefs';
import { useLocations } from '../../hooks/useLocations';
import { formatList } from '../../utils/text';
import {
  Card,
  LABEL_APPEARANCES,
  QueryContent,
  Section,
  SwitchRow,
} from '../common';
import { TestAlertRow } from './TestAlertRow';

const LABEL_TITLES: Record<Label, string> = {
  ring: 'Doorbell rings',
  person: 'People',
  package: 'Packages',
  vehicle: 'Vehicles',
  animal: 'Animals',
  motion: 'Other motion',
};

function PreferenceRow({
  pref: { label, enabled },
  warning,
}: {
  pref: NotificationPref;
  warning?: string;
}): ReactElement {
  const change = useSetNotificationPref(label);
  return (
    <SwitchRow
      {...LABEL_APPEARANCES[label]}
      title={LABEL_TITLES[label]}
      warning={warning}
      value={enabled}
      disabled={change.isPending}
      onValueChange={change.run}
    />
  );
}

export function NotificationSection(): ReactElement {
  const query = useNotificationPrefs();
  const namesWithoutPlan = useLocations()
    .filter(({ entitled }) => !entitled)
    .map(({ name }) => name);
  const motionWarning =
    namesWithoutPlan.length > 0
      ? `Without a plan, this includes people at ${formatList(namesWithoutPlan)}`
      : undefined;

  return (
    <Section title="Notify me about">
      <QueryContent query={query} skeletonHeights={[392]} compactError>
        {({ items: prefs }) => (
          <Card variant="rows">
            {prefs.map(pref => (
              <PreferenceRow
                key={pref.label}
                pref={pref}
                warning={pref.label === 'motion' ? motionWarning : undefined}
              />
            ))}
          </Card>
        )}
      </QueryContent>
      <Card variant="rows">
        <TestAlertRow />
      </Card>
    </Section>
  );
}
