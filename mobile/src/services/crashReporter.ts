import type { RouteName } from '@lintel/domain';

/** Carries no URL, body or message, since those can hold addresses and tokens. */
interface FailedCall {
  routeName: RouteName;
  /** Null when no response arrived. */
  status: number | null;
  reason: string;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  recordFailedCall(call: FailedCall): void;
}
