import { capabilitiesSchema } from '@lintel/domain';
import { z } from 'zod';

const vendorEndpointSchema = z.object({
  vendor: z.enum(['reolink', 'dahua']),
  origin: z.string(),
});
export type VendorEndpoint = z.infer<typeof vendorEndpointSchema>;

const cameraFeaturesSchema = capabilitiesSchema.extend({
  ring: z.boolean(),
  battery: z.boolean(),
  panTilt: z.boolean(),
});
export type CameraFeatures = z.infer<typeof cameraFeaturesSchema>;

/** Everything that a driver needs to reach one camera. No URL in it has user info. */
export const cameraConnectionSchema = z.object({
  username: z.string(),
  password: z.string(),
  mainStreamUrl: z.string(),
  subStreamUrl: z.string().nullable(),
  /** The ONVIF device service; null for a camera that was added by its RTSP address. */
  onvifUrl: z.string().nullable(),
  /** The manufacturer's own HTTP interface. */
  vendorApi: vendorEndpointSchema.nullable(),
  features: cameraFeaturesSchema,
});
export type CameraConnection = z.infer<typeof cameraConnectionSchema>;
