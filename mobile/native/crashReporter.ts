// Named imports let Metro defer loading the SDK until its first call.
import {
  addBreadcrumb,
  captureException,
  init,
  type ErrorEvent,
  type Exception,
} from '@sentry/react-native';
import { Platform } from 'react-native';
import { version } from '../package.json';
import type { CrashReporter } from '../src/services';

const FAILED_CALL_CATEGORY = 'failed-call';

/**
 * Copies an allowlist of fields. Error messages are omitted, because no pattern
 * can recognize a street address in free text.
 */
function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    breadcrumbs: event.breadcrumbs,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: {
      values: event.exception?.values?.map(redactException),
    },
  };
}

function redactException({
  type,
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    // The stack parser also turns URLs in a multi-line message into frames. Those have no column.
    stacktrace: {
      frames: stacktrace?.frames?.filter(frame => frame.colno !== undefined),
    },
  };
}

/** With a null `dsn` the SDK is never loaded. */
export function createCrashReporter(dsn: string | null): CrashReporter {
  if (dsn === null) {
    return { reportError() {}, recordFailedCall() {} };
  }
  init({
    dsn,
    release: `lintel@${version}`,
    dist: Platform.OS,
    // The native SDKs bypass `beforeSend`, record request URLs and queue reports on disk.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeBreadcrumb: breadcrumb =>
      breadcrumb.category === FAILED_CALL_CATEGORY ? breadcrumb : null,
    beforeSend: redactEvent,
  });
  return {
    reportError(error) {
      captureException(error);
    },
    recordFailedCall({ routeName, status, reason }) {
      addBreadcrumb({
        category: FAILED_CALL_CATEGORY,
        level: 'warning',
        data: { routeName, status, reason },
      });
    },
  };
}
