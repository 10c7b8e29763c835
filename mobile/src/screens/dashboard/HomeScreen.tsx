import type { ReactElement } from 'react';
import { QueryContent, Screen } from '../../components/common';
import { CallEmergencyButton } from '../../components/emergency/CallEmergencyButton';
import { useDashboardQuery } from '../../hooks/dashboard/useDashboardQuery';
import { useAppSelector } from '../../hooks/useStore';
import { selectLocations } from '../../store/selectors';
import { FirstLocationScreen } from '../locations/FirstLocationScreen';
import { DashboardScreen } from './DashboardScreen';

function FirstLoadScreen(): ReactElement {
  const query = useDashboardQuery();
  return (
    <Screen title="Home" footer={query.error ? <CallEmergencyButton /> : null}>
      <QueryContent query={query} skeletonHeights={[84, 132, 132, 84]}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

export function HomeScreen(): ReactElement {
  const invitations = useAppSelector(
    state => state.dashboard.data?.invitations,
  );
  const hasLocations = useAppSelector(
    state => selectLocations(state).length > 0,
  );
  if (hasLocations) {
    return <DashboardScreen />;
  }
  return invitations ? (
    <FirstLocationScreen invitations={invitations} />
  ) : (
    <FirstLoadScreen />
  );
}
