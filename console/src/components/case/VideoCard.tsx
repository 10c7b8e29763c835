import type { Premises } from '@lintel/domain';
import { Cctv, CirclePlay, VideoOff } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { formatTime } from '../../lib/time';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TitleCell } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { ClipPlayer } from './ClipPlayer';
import { LivePlayer } from './LivePlayer';

export function VideoCard({
  caseId,
  premises,
}: {
  caseId: string;
  premises: Premises;
}): ReactNode {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const sources = [
    ...premises.armedCameras.map(({ id, name, online }) => ({
      id,
      name,
      icon: Cctv,
      detail: online ? 'Watch live' : 'Offline',
      isAvailable: online,
      player: (
        <LivePlayer
          key={id}
          caseId={caseId}
          deviceId={id}
          label={`Live video from ${name}`}
        />
      ),
    })),
    ...premises.events.map(({ id, deviceName, startedAt }) => ({
      id,
      name: deviceName,
      icon: CirclePlay,
      detail: `Clip · ${formatTime(startedAt)}`,
      isAvailable: true,
      player: (
        <ClipPlayer
          key={id}
          caseId={caseId}
          eventId={id}
          label={`Clip from ${deviceName}`}
        />
      ),
    })),
  ];
  const selected = sources.find(({ id }) => id === selectedId);

  return (
    <Card
      title="Video"
      description="Each view is recorded in the household’s history."
      action={
        selected && (
          <Button onClick={() => setSelectedId(null)}>Stop watching</Button>
        )
      }
    >
      {selected?.player}
      {sources.length === 0 ? (
        <EmptyState
          icon={VideoOff}
          title="No video"
          message="This case has no clips, and no camera at this home is armed."
        />
      ) : (
        <div className="-m-1 grid max-h-72 grid-cols-[repeat(auto-fill,minmax(12rem,1fr))] gap-2 overflow-y-auto p-1">
          {sources.map(({ id, name, icon, detail, isAvailable }) => (
            <Button
              key={id}
              icon={icon}
              disabled={!isAvailable}
              aria-pressed={id === selectedId}
              className="justify-start gap-3 aria-pressed:border-primary aria-pressed:text-primary"
              onClick={() => setSelectedId(id)}
            >
              <TitleCell title={name} subtitle={detail} />
            </Button>
          ))}
        </div>
      )}
    </Card>
  );
}
