import {
  MAX_LIVE_STREAMS_PER_HUB,
  MINUTE_MS,
  openLiveStreamCommand,
  type LiveOptions,
} from '@lintel/domain';
import type { DeviceManager } from '../devices/deviceManager';
import type { DeviceWorker } from '../devices/deviceWorker';
import { CommandError, type CommandRegistry } from '../uplink/commandRegistry';
import type { ServerCredentials } from '../uplink/serverSocket';
import type { Uplink } from '../uplink/uplink';
import { LiveStream, type StreamVariant } from './liveStream';

/** After congestion, new viewers get the sub-stream for this long. */
const CONGESTION_MEMORY_MS = 5 * MINUTE_MS;

interface StreamCommandOptions {
  commands: CommandRegistry;
  devices: DeviceManager;
  uplink: Uplink;
  credentials: ServerCredentials;
}

export function registerStreamCommands({
  commands,
  devices,
  uplink,
  credentials,
}: StreamCommandOptions): void {
  const streams = new Map<string, LiveStream>();
  let congestedUntilMs = 0;

  function selectVariant(
    { frames }: DeviceWorker,
    { quality, supportsH265 }: LiveOptions,
  ): StreamVariant {
    const codec = frames.getLatestFrames(0)[0]?.format.videoCodec;
    const isPlayable =
      codec !== undefined && (supportsH265 || codec.startsWith('avc1'));
    const isCongested = performance.now() < congestedUntilMs;
    return isPlayable && quality === 'auto' && !isCongested ? 'main' : 'sub';
  }

  function startStream(
    key: string,
    worker: DeviceWorker,
    variant: StreamVariant,
  ): LiveStream {
    if (streams.size >= MAX_LIVE_STREAMS_PER_HUB) {
      throw new CommandError(
        'Too many cameras are being watched. Close one and try again.',
      );
    }
    const stream = new LiveStream({
      worker,
      variant,
      credentials,
      onCongested() {
        worker.logger.info(
          { variant },
          'The uplink is too slow for the live stream',
        );
        congestedUntilMs = performance.now() + CONGESTION_MEMORY_MS;
      },
    });
    streams.set(key, stream);
    void stream.run().then(() => streams.delete(key));
    return stream;
  }

  commands.register(openLiveStreamCommand, ({ deviceId, ...options }) => {
    const worker = devices.requireOnlineWorker(deviceId);
    const variant = selectVariant(worker, options);
    const key = `${deviceId}/${variant}`;
    const stream = streams.get(key) ?? startStream(key, worker, variant);
    return { streamId: stream.id };
  });

  // The next connection may reach another server, where these streams are unknown.
  uplink.on('disconnect', () => {
    congestedUntilMs = 0;
    streams.forEach(stream => stream.close());
  });
}
