import { deriveHotspotCredentials } from '@lintel/domain';
import type { ReactElement } from 'react';
import { Card, DetailRow, Icon, Row, Spinner, Text } from '../common';

interface WifiProgressProps {
  pairingCode: string;
  ssid: string;
  hasSentCredentials: boolean;
}

export function WifiProgress({
  pairingCode,
  ssid,
  hasSentCredentials,
}: WifiProgressProps): ReactElement {
  const hotspot = deriveHotspotCredentials(pairingCode);
  return (
    <>
      <Card>
        <DetailRow
          label="Hub’s Wi-Fi"
          value={<Text variant="bodyStrong">{hotspot.ssid}</Text>}
        />
        <DetailRow
          label="Password"
          value={
            <Text selectable variant="bodyStrong">
              {hotspot.password}
            </Text>
          }
        />
      </Card>
      <Card variant="rows" aria-live="polite">
        <Row
          icon="phonelink-ring"
          title="Send the details to the hub"
          subtitle={hasSentCredentials ? 'Sent' : `Waiting for ${hotspot.ssid}`}
          trailing={
            hasSentCredentials ? (
              <Icon name="check-circle" color="success" />
            ) : (
              <Spinner />
            )
          }
        />
        <Row
          icon="wifi"
          tint={hasSentCredentials ? 'blue' : 'gray'}
          title={`Connect the hub to ${ssid}`}
          subtitle={hasSentCredentials ? 'This can take a minute' : undefined}
          trailing={hasSentCredentials && <Spinner />}
        />
      </Card>
      <Text variant="secondary" color="textMuted">
        {hasSentCredentials
          ? `If ${hotspot.ssid} appears again, the hub couldn’t connect. Join it once more to see why.`
          : 'If your phone says that this network has no internet, stay connected.'}
      </Text>
    </>
  );
}
