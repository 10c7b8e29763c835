import { accountRoutes } from '../accounts/accountRoutes';
import { authRoutes } from '../accounts/authRoutes';
import { alertRoutes } from '../alerts';
import { caseRoutes } from '../cases';
import { dashboardRoutes } from '../dashboard/dashboardRoutes';
import { deviceRoutes } from '../devices/deviceRoutes';
import { eventRoutes } from '../events';
import { liveRoutes } from '../live';
import { locationRoutes } from '../locations/locationRoutes';
import { mediaRoutes } from '../media';
import { memberRoutes } from '../members/memberRoutes';
import { modeRoutes } from '../modes/modeRoutes';
import { pairingRoutes } from '../pairing';
import { planRoutes } from '../plans/planRoutes';
import { scheduleRoutes } from '../schedules/scheduleRoutes';
import { staffRoutes } from '../staff';
import { zoneRoutes } from '../zones/zoneRoutes';

export const routes = {
  ...accountRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...caseRoutes,
  ...dashboardRoutes,
  ...deviceRoutes,
  ...eventRoutes,
  ...liveRoutes,
  ...locationRoutes,
  ...mediaRoutes,
  ...memberRoutes,
  ...modeRoutes,
  ...pairingRoutes,
  ...planRoutes,
  ...scheduleRoutes,
  ...staffRoutes,
  ...zoneRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
