import { registerAccounts } from './accounts/accountRoutes';
import { registerAlerts } from './alerts/alertRoutes';
import { registerAppSocket } from './apps/appSocketRoutes';
import { registerAuth } from './auth/authRoutes';
import { registerAgentCases } from './cases/agentRoutes';
import { registerCases } from './cases/caseRoutes';
import { registerDashboard } from './dashboard/dashboardRoutes';
import { registerDevices } from './devices/deviceRoutes';
import { registerEvents } from './events/eventRoutes';
import type { FeatureHost } from './featureHost';
import { registerHealth } from './health/healthRoutes';
import { registerHistory } from './history/historyRoutes';
import { registerHubSocket } from './hubs/hubSocketRoutes';
import { registerCameraControls } from './live/controlRoutes';
import { registerLiveVideo } from './live/liveRoutes';
import { registerLocations } from './locations/locationRoutes';
import { registerMedia } from './media/mediaRoutes';
import { registerMembers } from './members/memberRoutes';
import { registerModes } from './modes/modeRoutes';
import { registerMonitoring } from './monitoring/monitoringRoutes';
import { registerLandingPage } from './operations/landingPageRoutes';
import { registerProbes } from './operations/probeRoutes';
import { registerPairing } from './pairing/pairingRoutes';
import { registerPasskeys } from './passkeys/passkeyRoutes';
import { registerAccountPlans } from './plans/accountPlanRoutes';
import { registerPlans } from './plans/planRoutes';
import { registerReceiver } from './receiver/receiverRoutes';
import { registerSchedules } from './schedules/scheduleRoutes';
import { registerConsole } from './staff/consoleRoutes';
import { registerStaff } from './staff/staffRoutes';
import { registerZones } from './zones/zoneRoutes';

/** Express tries routes in order, so the most frequently called features come first. */
export const FEATURES: ((host: FeatureHost) => void)[] = [
  registerLiveVideo,
  registerDashboard,
  registerModes,
  registerEvents,
  registerMedia,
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
  registerCases,
  registerMonitoring,
  registerAgentCases,
  registerReceiver,
  registerStaff,
  registerAccountPlans,
  registerConsole,
  registerHealth,
  registerAlerts,
  registerHubSocket,
  registerAppSocket,
  registerProbes,
  registerLandingPage,
];
