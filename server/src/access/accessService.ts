import { type AccessLevel, idSchema, type Route } from '@lintel/domain';
import type { Request } from 'express';
import type { Context } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import { hashToken, readBearerToken } from '../core/tokens';
import { touchStaffSession } from '../staff/staffSessionQueries';
import {
  findHubCaller,
  findLocationCaller,
  findUserCaller,
  type ResourceReference,
} from './accessQueries';
import type {
  CallerByAccess,
  HubCaller,
  LocationCaller,
  StaffCaller,
} from './callers';

export function requireAuthenticated<Caller>(caller: Caller | null): Caller {
  if (!caller) {
    throw new ApiError('unauthenticated', 'Sign in to continue.');
  }
  return caller;
}

export function createEntitlementError(): ApiError {
  return new ApiError('entitlement', 'This needs a Lintel plan.');
}

export async function authenticateHub(
  { db }: Context,
  token: string,
): Promise<HubCaller> {
  return requireAuthenticated(await findHubCaller(db, hashToken(token)));
}

function readResourceReference(request: Request): ResourceReference {
  const body = request.body as { locationId?: unknown } | undefined;
  const [idName, id] = Object.entries(request.params)[0] ?? [
    'locationId',
    body?.locationId,
  ];
  return {
    idName: idName as ResourceReference['idName'],
    id: idSchema.safeParse(id).data ?? null,
  };
}

async function authorizeMember(
  { db, clock }: Context,
  route: Route,
  token: string,
  resource: ResourceReference,
): Promise<LocationCaller> {
  const caller = requireAuthenticated(
    await findLocationCaller(db, hashToken(token), resource, clock.now()),
  );
  if (caller.locationId === null) {
    throw createNotFoundError(resource.idName.replace(/Id$/, ''));
  }
  if (route.access === 'owner' && caller.role !== 'owner') {
    throw new ApiError('role', 'Only an owner of this location can do that.');
  }
  if (route.requiresPlan && !caller.entitled) {
    throw createEntitlementError();
  }
  return caller;
}

async function authorizeStaff(
  { db, clock }: Context,
  route: Route,
  token: string,
): Promise<StaffCaller> {
  const caller = requireAuthenticated(
    await touchStaffSession(db, hashToken(token), clock.now()),
  );
  if (route.access === 'operator' && caller.role !== 'operator') {
    throw new ApiError('role', 'Only an operator can do that.');
  }
  return caller;
}

/** Enforces the route's declared access level and returns who is calling. */
export async function authorizeRequest(
  context: Context,
  route: Route,
  request: Request,
): Promise<CallerByAccess[AccessLevel]> {
  const token = readBearerToken(request);
  switch (route.access) {
    case 'public':
    case 'signedUrl':
      return null;
    case 'user':
      return requireAuthenticated(
        await findUserCaller(context.db, hashToken(token)),
      );
    case 'member':
    case 'owner':
      return authorizeMember(
        context,
        route,
        token,
        readResourceReference(request),
      );
    case 'hub':
      return authenticateHub(context, token);
    case 'agent':
    case 'operator':
      return authorizeStaff(context, route, token);
  }
}
