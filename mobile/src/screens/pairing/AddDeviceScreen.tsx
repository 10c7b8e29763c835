import { deviceTypeSchema } from '@lintel/domain';
import type { ReactElement } from 'react';
import { Card, DEVICE_ICONS, QueryContent, Row } from '../../components/common';
import { SetupStep } from '../../components/pairing/SetupStep';
import { useHubs } from '../../hooks/pairing/useHubs';
import type { ScreenProps } from '../../navigation/types';
import { DEVICE_TYPE_TEXTS } from '../../utils/pairing/deviceTypes';

export function AddDeviceScreen({
  navigation,
  route,
}: ScreenProps<'AddDevice'>): ReactElement {
  const { locationId } = route.params;
  const hubs = useHubs();
  return (
    <SetupStep
      step="type"
      heading="What are you adding?"
      message="Lintel works with cameras that support ONVIF or RTSP."
    >
      <QueryContent query={hubs}>
        {({ items }) => (
          <Card variant="rows">
            {deviceTypeSchema.options.map(type => (
              <Row
                key={type}
                icon={DEVICE_ICONS[type]}
                title={DEVICE_TYPE_TEXTS[type].title}
                subtitle={DEVICE_TYPE_TEXTS[type].subtitle}
                onPress={() =>
                  navigation.navigate(items.length ? 'ChooseHub' : 'HubCode', {
                    setup: { locationId, type },
                  })
                }
              />
            ))}
          </Card>
        )}
      </QueryContent>
    </SetupStep>
  );
}
