import { z } from 'zod';
import { snoozeSchema } from '../alerts/alertSettings';
import { timestampSchema } from '../api/primitives';
import { defineRoute } from '../api/route';
import { caseSummarySchema } from '../cases/emergencyCase';
import { deviceSchema } from '../devices/device';
import { cameraEventSchema } from '../events/event';
import { locationSchema } from '../locations/location';
import { invitationSchema } from '../members/membership';

export const DASHBOARD_EVENT_COUNT = 3;
export const MAX_MISSED_COUNT = 100;

export const dashboardSchema = z.object({
  serverTime: timestampSchema,
  locations: z.array(locationSchema),
  devices: z.array(deviceSchema),
  /** The latest DASHBOARD_EVENT_COUNT events of each location, newest first. */
  latestEvents: z.array(cameraEventSchema),
  /** Capped at MAX_MISSED_COUNT. */
  missedCount: z.int(),
  openCases: z.array(caseSummarySchema),
  snoozes: z.array(snoozeSchema),
  invitations: z.array(invitationSchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardRoutes = {
  getDashboard: defineRoute({
    method: 'GET',
    path: '/dashboard',
    summary: "Get the state of all the user's locations in one read.",
    access: 'user',
    response: dashboardSchema,
  }),
};
