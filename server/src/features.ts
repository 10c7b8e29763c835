import { registerAccounts } from './accounts/accountRoutes';
import { registerAppSocket } from './apps/appSocketRoutes';
import { registerAuth } from './auth/authRoutes';
import { registerDashboard } from './dashboard/dashboardRoutes';
import { registerDevices } from './devices/deviceRoutes';
import type { FeatureHost } from './featureHost';
import { registerHistory } from './history/historyRoutes';
import { registerHubSocket } from './hubs/hubSocketRoutes';
import { registerCameraControls } from './live/controlRoutes';
import { registerLiveVideo } from './live/liveRoutes';
import { registerLocations } from './locations/locationRoutes';
import { registerMembers } from './members/memberRoutes';
import { registerModes } from './modes/modeRoutes';
import { registerProbes } from './operations/probeRoutes';
import { registerPairing } from './pairing/pairingRoutes';
import { registerPasskeys } from './passkeys/passkeyRoutes';
import { registerPlans } from './plans/planRoutes';
import { registerSchedules } from './schedules/scheduleRoutes';
import { registerZones } from './zones/zoneRoutes';

/** Express tries routes in order, so the most frequently called features come first. */
export const FEATURES: ((host: FeatureHost) => void)[] = [
  registerLiveVideo,
  registerDashboard,
  registerModes,
  registerAuth,
  registerPasskeys,
  registerAccounts,
  registerPlans,
  registerLocations,
  registerMembers,
  registerDevices,
  registerPairing,
  registerCameraControls,
  registerZones,
  registerSchedules,
  registerHistory,
  registerHubSocket,
  registerAppSocket,
  registerProbes,
];
