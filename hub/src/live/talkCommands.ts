import {
  startTalkCommand,
  stopTalkCommand,
  writeTalkAudioCommand,
} from '@lintel/domain';
import type { TalkChannel } from '../cameras/cameraDriver';
import type { DeviceManager } from '../devices/deviceManager';
import { CommandError, type CommandRegistry } from '../uplink/commandRegistry';

/** Many doorbells ignore their button while the channel is open, so it must not outlive a lost link. */
const TALK_IDLE_TIMEOUT_MS = 8000;

interface Talk {
  id: string;
  channel: Promise<TalkChannel>;
  idleTimer: NodeJS.Timeout;
  closing: Promise<void> | null;
}

function decodePcm(base64: string): Int16Array {
  const bytes = Buffer.from(base64, 'base64');
  return Int16Array.from({ length: bytes.length >> 1 }, (_value, index) =>
    bytes.readInt16LE(index * 2),
  );
}

/** Returns a function that closes every open channel. */
export function registerTalkCommands(
  commands: CommandRegistry,
  devices: DeviceManager,
): () => Promise<void> {
  const talks = new Map<string, Talk>();

  function stopTalk(deviceId: string, talk: Talk): Promise<void> {
    clearTimeout(talk.idleTimer);
    talk.closing ??= talk.channel
      .then(channel => channel.close())
      .catch(() => undefined)
      .finally(() => talks.delete(deviceId));
    return talk.closing;
  }

  commands.register(startTalkCommand, async ({ deviceId, talkId }) => {
    await talks.get(deviceId)?.closing;
    if (talks.has(deviceId)) {
      throw new CommandError('Someone else is talking through this camera.');
    }
    const stop = (): void => void stopTalk(deviceId, talk);
    const talk: Talk = {
      id: talkId,
      channel: devices.requireOnlineWorker(deviceId).driver.openTalkChannel(),
      idleTimer: setTimeout(stop, TALK_IDLE_TIMEOUT_MS),
      closing: null,
    };
    talks.set(deviceId, talk);
    talk.channel.then(channel => channel.closed).then(stop, stop);
    await talk.channel;
    return null;
  });

  commands.register(
    writeTalkAudioCommand,
    async ({ deviceId, talkId, pcm }) => {
      const talk = talks.get(deviceId);
      if (talk?.id !== talkId || talk.closing) {
        throw new CommandError('The camera ended the call.');
      }
      talk.idleTimer.refresh();
      (await talk.channel).writeSamples(decodePcm(pcm));
      return null;
    },
  );

  commands.register(stopTalkCommand, async ({ deviceId, talkId }) => {
    const talk = talks.get(deviceId);
    if (talk?.id === talkId) {
      await stopTalk(deviceId, talk);
    }
    return null;
  });

  return async () => {
    await Promise.all([...talks].map(entry => stopTalk(...entry)));
  };
}
