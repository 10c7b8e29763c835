import type { CameraProbe, DeviceType } from '@lintel/domain';
import type { ReactElement } from 'react';
import { listLimitations } from '../../utils/pairing/deviceTypes';
import { joinDetails } from '../../utils/text';
import { Banner, Card, Row } from '../common';

interface ProbeSummaryProps {
  type: DeviceType;
  probe: CameraProbe;
}

export function ProbeSummary({ type, probe }: ProbeSummaryProps): ReactElement {
  const { talk, siren, light } = probe.capabilities;
  const features = joinDetails(
    'Video',
    probe.supportsRing && 'Ring',
    talk && 'Talk',
    siren && 'Siren',
    light && 'Light',
  );
  return (
    <>
      <Card variant="rows">
        <Row
          icon="check"
          tint="green"
          title={probe.model}
          subtitle={features}
        />
      </Card>
      {listLimitations(type, probe).map(message => (
        <Banner key={message} icon="info" tint="orange" message={message} />
      ))}
    </>
  );
}
