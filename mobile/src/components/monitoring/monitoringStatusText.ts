import {
  MONITORING_PROBLEM_MESSAGES,
  type MonitoringStatus,
} from '@lintel/domain';
import type { IconAppearance } from '../common';

interface StatusDescription extends IconAppearance {
  title: string;
  subtitle: string;
}

export function describeMonitoringStatus({
  state,
  problem,
}: MonitoringStatus): StatusDescription {
  switch (state) {
    case 'off':
      return {
        icon: 'remove-moderator',
        tint: 'gray',
        title: 'Monitoring is off',
        subtitle: 'No agent is told when a camera sees a person.',
      };
    case 'paused':
      return {
        icon: 'pause-circle',
        tint: 'orange',
        title: 'Monitoring is paused',
        subtitle: 'The plan has ended, so no alarms go to agents.',
      };
    case 'notProtecting':
      return {
        icon: 'gpp-bad',
        tint: 'red',
        title: 'Not protecting',
        subtitle: problem ? MONITORING_PROBLEM_MESSAGES[problem] : '',
      };
    case 'active':
      return {
        icon: 'verified-user',
        tint: 'green',
        title: 'Monitoring is on',
        subtitle:
          'In Armed Away, a person on camera opens an alarm for an agent to review.',
      };
  }
}
