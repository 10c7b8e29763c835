import { createEntitlementError } from '../access/accessService';
import { findViewableEvent } from '../cases/videoAccessQueries';
import type { Context } from '../core/context';
import { createNotFoundError, requireFound } from '../core/errors';
import { findSessionAccess } from './mediaAccessQueries';
import type { MediaSubject } from './mediaKeys';
import type { MediaViewer } from './mediaUrls';

/** Reads current rows, so a revocation applies at once on every server. */
export async function requireMediaAccess(
  context: Context,
  viewer: MediaViewer,
  subject: MediaSubject,
): Promise<void> {
  const { db, clock } = context;
  if (viewer.kind === 'agent') {
    const isViewable =
      subject.kind !== 'snapshot' &&
      (await findViewableEvent(db, viewer.id, subject.id, clock.now()));
    if (!isViewable) {
      throw createNotFoundError(subject.kind);
    }
    return;
  }
  const { canPlayClip } = requireFound(
    await findSessionAccess(db, viewer.id, subject, clock.now()),
    subject.kind,
  );
  if (subject.kind === 'clip' && !canPlayClip) {
    throw createEntitlementError();
  }
}
