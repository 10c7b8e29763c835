import { SECOND_MS } from '@lintel/domain';
import { useQuery } from '@tanstack/react-query';
import { CloudUpload } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { callApi } from '../../lib/apiClient';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ErrorState, QueryContent } from '../ui/QueryContent';
import { VIDEO_CLASSES, VIDEO_QUERY_OPTIONS } from './videoOptions';

/** The server waits for the first part of a clip that has only just started. */
const CLIP_TIMEOUT_MS = 20 * SECOND_MS;

export function ClipPlayer({
  caseId,
  eventId,
  label,
}: {
  caseId: string;
  eventId: string;
  label: string;
}): ReactNode {
  const [attempt, setAttempt] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const query = useQuery({
    ...VIDEO_QUERY_OPTIONS,
    queryKey: ['clip', eventId, attempt],
    queryFn: () =>
      callApi(
        'openCaseClip',
        { params: { caseId, eventId } },
        AbortSignal.timeout(CLIP_TIMEOUT_MS),
      ),
  });

  function reloadClip(): void {
    setHasFailed(false);
    setAttempt(attempt + 1);
  }

  if (hasFailed) {
    return (
      <ErrorState
        error={new Error('The recording has not arrived, or cannot be played.')}
        onRetry={reloadClip}
      />
    );
  }
  return (
    <QueryContent query={query}>
      {({ clipUrl, thumbUrl, uploading }) => (
        <>
          {clipUrl ? (
            <video
              aria-label={label}
              src={clipUrl}
              className={VIDEO_CLASSES}
              controls
              controlsList="nodownload"
              autoPlay
              muted
              playsInline
              onError={() => setHasFailed(true)}
            />
          ) : (
            <figure>
              <img
                alt={label}
                src={thumbUrl}
                className={VIDEO_CLASSES}
                onError={() => setHasFailed(true)}
              />
              <figcaption className="mt-2 text-sm text-muted">
                Only a picture of this event is stored.
              </figcaption>
            </figure>
          )}
          {uploading && (
            <Banner
              tint="blue"
              icon={CloudUpload}
              title="This clip was still arriving"
              action={
                <Button variant="primary" onClick={reloadClip}>
                  Load the latest
                </Button>
              }
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
