import type { Location } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMonitoringStatus } from '../../hooks/monitoring/useMonitoring';
import { joinDetails } from '../../utils/text';
import { Banner } from '../common';
import { describeMonitoringStatus } from './monitoringStatusText';

/** Warns on the Dashboard when monitoring is switched on but cannot work. */
export function MonitoringBanner({
  location,
}: {
  location: Location;
}): ReactElement | null {
  const navigation = useNavigation();
  const { data: status } = useMonitoringStatus(location.id);
  if (status?.state !== 'paused' && status?.state !== 'notProtecting') {
    return null;
  }
  const { title, subtitle, ...appearance } = describeMonitoringStatus(status);
  return (
    <Banner
      {...appearance}
      title={joinDetails(title, location.name)}
      message={subtitle}
      action={{
        label: 'Details',
        onPress: () =>
          navigation.navigate('Monitoring', { locationId: location.id }),
      }}
    />
  );
}
