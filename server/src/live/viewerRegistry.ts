import type { ServerResponse } from 'node:http';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { isGrantValid, watchGrant, type LiveGrant } from './liveGrant';

/** Also ends the downloads of a viewer that has stopped reading. */
const VIEWER_IDLE_TIMEOUT_MS = 30_000;
const MAX_OPEN_RESPONSE_COUNT = 32;

interface Viewer {
  responses: Set<ServerResponse>;
  idleTimer: NodeJS.Timeout;
  /** The registry's `revocationCount` when a request last checked the grant. */
  checkedRevocationCount?: number;
  close(): void;
}

export function createAccessEndedError(): ApiError {
  return new ApiError('forbidden', 'This live view has ended. Open it again.');
}

/** Tracks each viewer's open responses, and destroys them when its access ends. */
export class ViewerRegistry {
  private readonly viewers = new Map<string, Viewer>();
  private revocationCount = 0;

  constructor(private readonly context: Context) {}

  async admitRequest(
    grant: LiveGrant,
    response: ServerResponse,
  ): Promise<void> {
    const key = `${grant.kind}/${grant.grantId}/${grant.deviceId}`;
    const { revocationCount } = this;
    const isChecked =
      this.viewers.get(key)?.checkedRevocationCount === revocationCount;
    if (!isChecked && !(await isGrantValid(this.context, grant))) {
      throw createAccessEndedError();
    }

    const viewer = this.viewers.get(key) ?? this.addViewer(key, grant);
    const { responses, idleTimer } = viewer;
    viewer.checkedRevocationCount = revocationCount;
    if (responses.size >= MAX_OPEN_RESPONSE_COUNT) {
      throw new ApiError(
        'rateLimited',
        `A viewer can have ${MAX_OPEN_RESPONSE_COUNT} open requests.`,
      );
    }
    idleTimer.refresh();
    if (!response.closed) {
      responses.add(response);
      response.on('close', () => responses.delete(response));
    }
  }

  /** Makes each viewer's next request check its grant, without waiting for the next poll. */
  invalidateChecks(): void {
    this.revocationCount++;
  }

  close(): void {
    this.viewers.forEach(viewer => viewer.close());
  }

  private addViewer(key: string, grant: LiveGrant): Viewer {
    const close = (): void => {
      if (this.viewers.get(key) === viewer) {
        this.viewers.delete(key);
      }
      stopWatching();
      clearTimeout(viewer.idleTimer);
      viewer.responses.forEach(response => response.destroy());
    };
    const stopWatching = watchGrant(this.context, grant, close);
    const viewer: Viewer = {
      responses: new Set(),
      idleTimer: setTimeout(close, VIEWER_IDLE_TIMEOUT_MS),
      close,
    };
    this.viewers.set(key, viewer);
    return viewer;
  }
}
