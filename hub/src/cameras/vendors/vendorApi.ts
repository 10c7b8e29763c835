import type { CameraFeatures } from '../cameraConnection';
import type { EventWatcher } from '../eventWatcher';

/** What a manufacturer's HTTP interface adds to ONVIF. */
export interface VendorApi {
  /** The values that it returns override those that ONVIF reported. */
  detectFeatures(): Promise<Partial<CameraFeatures>>;
  setSiren(on: boolean): Promise<void>;
  setLight(on: boolean): Promise<void>;
  /** Replaces the ONVIF subscription. */
  watchRings?: EventWatcher;
  watchBattery?: EventWatcher;
}
