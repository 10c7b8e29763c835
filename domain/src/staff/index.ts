import { agentRoutes } from './agentRoutes';
import { operatorRoutes } from './operatorRoutes';

export * from './agentCase';
export type { AccountPlan, SearchQuery } from './operatorRoutes';
export * from './receiverHealth';
export * from './staffMember';

export const staffRoutes = { ...agentRoutes, ...operatorRoutes };
