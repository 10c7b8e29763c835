import {
  type EmergencyCase,
  getCaseTitle,
  isCaseActionAllowed,
  isCaseOpen,
} from '@lintel/domain';
import type { ReactElement } from 'react';
import { Banner, Button, QueryContent, Screen } from '../../components/common';
import { CallEmergencyButton } from '../../components/emergency/CallEmergencyButton';
import { CaseDetails } from '../../components/emergency/CaseDetails';
import { useCancelCase, useCase } from '../../hooks/emergency/useCase';
import { useLocation } from '../../hooks/useLocations';
import type { ScreenProps } from '../../navigation/types';

function CancelCaseButton({
  emergencyCase,
}: {
  emergencyCase: EmergencyCase;
}): ReactElement {
  const cancellation = useCancelCase(emergencyCase);
  const label =
    emergencyCase.type === 'alarm' ? 'Cancel alarm' : 'Cancel request';
  return (
    <Button
      label={emergencyCase.practice ? 'End practice' : label}
      variant="dangerOutline"
      loading={cancellation.isPending}
      onPress={cancellation.run}
    />
  );
}

export function CaseStatusScreen({
  route,
}: ScreenProps<'CaseStatus'>): ReactElement {
  const query = useCase(route.params.caseId);
  const emergencyCase = query.data;
  const location = useLocation(emergencyCase?.locationId);
  const hasFailed = query.error !== undefined;
  const mayNeedHelp =
    !emergencyCase || (isCaseOpen(emergencyCase) && !emergencyCase.practice);

  return (
    <Screen
      title={emergencyCase ? getCaseTitle(emergencyCase) : 'Case'}
      showsOfflineBanner={!hasFailed}
      footer={
        <>
          {emergencyCase && isCaseActionAllowed(emergencyCase, 'cancel') && (
            <CancelCaseButton emergencyCase={emergencyCase} />
          )}
          <CallEmergencyButton
            countryCode={location?.countryCode}
            prominent={mayNeedHelp && (hasFailed || emergencyCase?.unanswered)}
          />
        </>
      }
    >
      {emergencyCase && hasFailed && (
        <Banner
          icon="sync-problem"
          tint="orange"
          message="This status may be out of date. Trying again…"
        />
      )}
      <QueryContent query={query} skeletonHeights={[84, 210]}>
        {loadedCase => <CaseDetails emergencyCase={loadedCase} />}
      </QueryContent>
    </Screen>
  );
}
