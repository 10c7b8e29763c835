import {
  type Device,
  deviceInputSchema,
  type DeviceType,
  idSchema,
} from '@lintel/domain';
import type { z } from 'zod';
import { pairingService } from '../../api/services/pairingService';
import { useApiCall } from '../useApiCall';
import { type SchemaForm, useSchemaForm } from '../useSchemaForm';

const newDeviceSchema = deviceInputSchema.extend({ locationId: idSchema });
type NewDevice = z.infer<typeof newDeviceSchema>;
export type NewDeviceForm = SchemaForm<NewDevice, NewDevice>;

interface NewDeviceOptions {
  locationId: string;
  type: DeviceType;
  hubId: string;
  probeId: string;
  onAdded(device: Device): void;
}

export function useNewDeviceForm({
  locationId: initialLocationId,
  onAdded,
  ...camera
}: NewDeviceOptions): NewDeviceForm {
  const createDevice = useApiCall(pairingService.endpoints.createDevice);
  return useSchemaForm({
    schema: newDeviceSchema,
    defaultValues: {
      name: '',
      placement: 'outdoor',
      locationId: initialLocationId,
    },
    async onSubmit({ locationId, ...input }) {
      onAdded(
        await createDevice({
          params: { locationId },
          body: { ...camera, ...input },
        }),
      );
    },
  });
}
