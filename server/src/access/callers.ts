import type { Role, StaffRole } from '@lintel/domain';

export interface UserCaller {
  sessionId: string;
  userId: string;
  email: string;
  displayName: string;
}

/** An active member of the location that the request names. */
export interface LocationCaller extends UserCaller {
  locationId: string;
  role: Role;
  entitled: boolean;
}

export interface HubCaller {
  hubId: string;
  /** Null while the hub is unclaimed. */
  ownerId: string | null;
}

export interface StaffCaller {
  sessionId: string;
  staffId: string;
  displayName: string;
  role: StaffRole;
}

export interface CallerByAccess {
  public: null;
  signedUrl: null;
  user: UserCaller;
  member: LocationCaller;
  owner: LocationCaller;
  hub: HubCaller;
  agent: StaffCaller;
  operator: StaffCaller;
}
