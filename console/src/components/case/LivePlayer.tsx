import { type LiveSession, SECOND_MS } from '@lintel/domain';
import { useQuery } from '@tanstack/react-query';
import { TimerOff } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { callApi } from '../../lib/apiClient';
import { useLiveStream } from '../../lib/hooks/useLiveStream';
import { useServerTime } from '../../lib/hooks/useQueue';
import { formatElapsedTime } from '../../lib/time';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Pill } from '../ui/Pill';
import { QueryContent } from '../ui/QueryContent';
import { VIDEO_CLASSES, VIDEO_QUERY_OPTIONS } from './videoOptions';

interface LiveVideoProps {
  session: LiveSession;
  label: string;
  onRestart(): void;
}

function LiveVideo({ session, label, onRestart }: LiveVideoProps): ReactNode {
  const { videoRef, isPlaying } = useLiveStream(session.playlistUrl, onRestart);
  return (
    <div className="relative">
      <video
        ref={videoRef}
        aria-label={label}
        className={VIDEO_CLASSES}
        controls
        autoPlay
        muted
        playsInline
      />
      <span role="status" className="absolute top-3 left-3">
        {isPlaying ? (
          <Pill tint="red">Live</Pill>
        ) : (
          <Pill tint="grey">Not live</Pill>
        )}
      </span>
    </div>
  );
}

function TimeLimitedVideo(props: LiveVideoProps): ReactNode {
  const remainingMs = Date.parse(props.session.expiresAt) - useServerTime();
  if (remainingMs < SECOND_MS) {
    return (
      <EmptyState
        icon={TimerOff}
        title="Live video has stopped"
        message="Live access lasts 20 minutes at a time."
      >
        <Button variant="primary" onClick={props.onRestart}>
          Watch again
        </Button>
      </EmptyState>
    );
  }
  return (
    <div>
      <LiveVideo {...props} />
      <p className="mt-2 text-sm text-muted tabular-nums">
        Live access ends in {formatElapsedTime(remainingMs)}
      </p>
    </div>
  );
}

export function LivePlayer({
  caseId,
  deviceId,
  label,
}: {
  caseId: string;
  deviceId: string;
  label: string;
}): ReactNode {
  const [attempt, setAttempt] = useState(0);
  const query = useQuery({
    ...VIDEO_QUERY_OPTIONS,
    queryKey: ['live', deviceId, attempt],
    queryFn: () =>
      callApi('startAgentLiveSession', {
        params: { caseId, deviceId },
        body: {},
      }),
  });
  return (
    <QueryContent query={query}>
      {session => (
        <TimeLimitedVideo
          session={session}
          label={label}
          onRestart={() => setAttempt(attempt + 1)}
        />
      )}
    </QueryContent>
  );
}
