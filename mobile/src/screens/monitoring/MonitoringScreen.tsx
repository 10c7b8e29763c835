import type { ReactElement } from 'react';
import { Banner, PlanBanner, Screen, Upsell } from '../../components/common';
import { LocationGate } from '../../components/locations/LocationGate';
import { CaseHistory } from '../../components/monitoring/CaseHistory';
import { DispatchLimitBanner } from '../../components/monitoring/DispatchLimitBanner';
import { MonitoringSettings } from '../../components/monitoring/MonitoringSettings';
import { PracticeRuns } from '../../components/monitoring/PracticeRuns';
import { useHasNoResponder } from '../../hooks/emergency/useHasNoResponder';
import type { ScreenProps } from '../../navigation/types';

const TITLE = 'Monitoring';

export function MonitoringScreen({
  route,
  navigation,
}: ScreenProps<'Monitoring'>): ReactElement {
  const hasNoResponder = useHasNoResponder();
  return (
    <LocationGate locationId={route.params.locationId} title={TITLE}>
      {location => (
        <Screen title={TITLE}>
          {location.monitoringEnabled &&
            location.entitled &&
            hasNoResponder && (
              <Banner
                icon="warning"
                tint="orange"
                message="No agent is on duty right now, so an alarm may go unanswered."
              />
            )}
          {location.monitoringEnabled && !location.entitled && (
            <PlanBanner
              locationId={location.id}
              message="Monitoring resumes with a plan."
            />
          )}
          <DispatchLimitBanner location={location} />
          {location.entitled || location.monitoringEnabled ? (
            <MonitoringSettings location={location} />
          ) : (
            <Upsell
              title="Monitoring needs a plan"
              location={location}
              onDismiss={navigation.goBack}
            />
          )}
          {location.entitled && <PracticeRuns location={location} />}
          <CaseHistory locationId={location.id} />
        </Screen>
      )}
    </LocationGate>
  );
}
