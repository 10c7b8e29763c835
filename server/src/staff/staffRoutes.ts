import { HOUR_MS, routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { getClientAddress } from '../http/clientAddress';
import {
  addStaffMember,
  listStaff,
  removeStaffMember,
  requireOtherStaffMember,
  setStaffRole,
} from './staffService';
import {
  purgeStaffSessions,
  sendStaffCode,
  setOnDuty,
  signOutStaff,
  verifyStaffCode,
} from './staffSessionService';

export function registerStaff({
  context,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.requestStaffCode, ({ body, request }) =>
    sendStaffCode(context, {
      ...body,
      clientAddress: getClientAddress(request),
    }),
  );
  handleRoute(routes.verifyStaffCode, ({ body, request }) =>
    verifyStaffCode(context, {
      ...body,
      clientAddress: getClientAddress(request),
    }),
  );
  handleRoute(routes.signOutStaff, ({ caller }) =>
    signOutStaff(context, caller.sessionId),
  );
  handleRoute(routes.setOnDuty, ({ caller, body }) =>
    setOnDuty(context, caller.sessionId, body.onDuty),
  );

  handleRoute(routes.listStaff, () => listStaff(context));
  handleRoute(routes.addStaffMember, ({ body }) =>
    addStaffMember(context, body),
  );
  handleRoute(routes.setStaffRole, ({ caller, params, body }) => {
    requireOtherStaffMember(caller, params.staffId);
    return setStaffRole(context, params.staffId, body.role);
  });
  handleRoute(routes.removeStaffMember, ({ caller, params }) => {
    requireOtherStaffMember(caller, params.staffId);
    return removeStaffMember(context, params.staffId);
  });
  addSweep({
    name: 'staffSessions',
    intervalMs: HOUR_MS,
    run: () => purgeStaffSessions(context),
  });
}
