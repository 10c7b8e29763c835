import type { LiveSession } from '@lintel/domain';
import { useQuery } from '@tanstack/react-query';
import { TimerOff } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { callApi, hasErrorReason } from '../../lib/apiClient';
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
  onStall(): void;
}

function LiveVideo({ session, label, onStall }: LiveVideoProps): ReactNode {
  const { videoRef, isPlaying } = useLiveStream(session.playlistUrl, onStall);
  const remainingMs = Date.parse(session.expiresAt) - useServerTime();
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
  const [{ attempt, reconnect }, setRequest] = useState({
    attempt: 0,
    reconnect: false,
  });
  const query = useQuery({
    ...VIDEO_QUERY_OPTIONS,
    queryKey: ['live', deviceId, attempt],
    queryFn: () =>
      callApi('startAgentLiveSession', {
        params: { caseId, deviceId },
        body: { reconnect },
      }),
  });

  if (hasErrorReason(query.error, 'gone')) {
    return (
      <EmptyState
        icon={TimerOff}
        title="Live video has stopped"
        message="Live access lasts 20 minutes at a time."
      >
        <Button
          variant="primary"
          onClick={() => setRequest({ attempt: attempt + 1, reconnect: false })}
        >
          Watch again
        </Button>
      </EmptyState>
    );
  }
  return (
    <QueryContent query={query}>
      {session => (
        <LiveVideo
          session={session}
          label={label}
          onStall={() => setRequest({ attempt: attempt + 1, reconnect: true })}
        />
      )}
    </QueryContent>
  );
}
