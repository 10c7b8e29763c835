export interface CameraModel {
  manufacturer: string;
  model: string;
  firmware: string;
  /** `reolink` and `dahua` cameras also speak ONVIF. */
  protocol: 'rtsp' | 'onvif' | 'reolink' | 'dahua';
  features: ('battery' | 'light' | 'panTilt' | 'ring' | 'siren' | 'talk')[];
}

const GENERIC = { manufacturer: 'Simulated', firmware: '2.4.1' };
const REOLINK = { manufacturer: 'Reolink', firmware: 'v3.0.0.4110' };
const AMCREST = { manufacturer: 'Amcrest', firmware: '1.000.0000000.8.R' };

export const CAMERA_MODELS = {
  rtspCamera: {
    ...GENERIC,
    model: 'Basic 100',
    protocol: 'rtsp',
    features: [],
  },
  onvifCamera: {
    ...GENERIC,
    model: 'Dome 200',
    protocol: 'onvif',
    features: ['talk'],
  },
  onvifPanTilt: {
    ...GENERIC,
    model: 'Pan-Tilt 300',
    protocol: 'onvif',
    features: ['panTilt'],
  },
  onvifDoorbell: {
    ...GENERIC,
    model: 'Entry 400',
    protocol: 'onvif',
    features: ['ring', 'talk'],
  },
  reolinkDoorbell: {
    ...REOLINK,
    model: 'Reolink Video Doorbell',
    protocol: 'reolink',
    features: ['battery', 'ring', 'siren', 'talk'],
  },
  reolinkFloodlight: {
    ...REOLINK,
    model: 'Reolink Duo Floodlight',
    protocol: 'reolink',
    features: ['light', 'siren', 'talk'],
  },
  amcrestDoorbell: {
    ...AMCREST,
    model: 'AD410',
    protocol: 'dahua',
    features: ['ring', 'talk'],
  },
  amcrestFloodlight: {
    ...AMCREST,
    model: 'Spotlight Camera',
    protocol: 'dahua',
    features: ['light', 'siren', 'talk'],
  },
} satisfies Record<string, CameraModel>;

export type CameraModelName = keyof typeof CAMERA_MODELS;
