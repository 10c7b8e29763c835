import { capabilitiesSchema } from '@lintel/domain';
import { z } from 'zod';

/** Everything that a driver needs to reach one camera. No URL in it has user info. */
export const cameraConnectionSchema = z.object({
  username: z.string(),
  password: z.string(),
  mainStreamUrl: z.string(),
  subStreamUrl: z.string().nullable(),
  /** The ONVIF device service; null for a camera that was added by its RTSP address. */
  onvifUrl: z.string().nullable(),
  /** The manufacturer's own HTTP interface. */
  vendorApi: z
    .object({ vendor: z.enum(['reolink', 'dahua']), origin: z.string() })
    .nullable(),
  features: capabilitiesSchema.extend({
    ring: z.boolean(),
    battery: z.boolean(),
  }),
});
export type CameraConnection = z.infer<typeof cameraConnectionSchema>;
export type CameraFeatures = CameraConnection['features'];
