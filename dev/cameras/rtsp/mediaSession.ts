import type { Socket } from 'node:net';
import alawmulaw from 'alawmulaw';
import {
  createRtpPacketizer,
  RTP_HEADER_BYTES,
  type RtpPacketizer,
} from '../../../hub/src/cameras/rtsp/rtpPacketizer';
import type { InterleavedPacket } from '../../../hub/src/cameras/rtsp/rtspMessage';
import type { CameraContext } from '../cameraContext';
import type { MediaFrame } from '../video/clipPlayer';
import { FRAME_RATE, type StreamName } from '../video/encoder';
import { fragmentNalUnit, isKeyframe } from '../video/h264';
import { PAYLOAD_TYPES, type TrackName } from './sessionDescription';

const VIDEO_TICKS_PER_FRAME = 90_000 / FRAME_RATE;

/** The RTP traffic of one RTSP connection, in both directions. */
export class MediaSession {
  private readonly tracks: Partial<
    Record<TrackName, { channel: number; packetize: RtpPacketizer }>
  > = {};
  private firstFrame?: MediaFrame;
  private playing = false;

  constructor(
    private readonly camera: CameraContext,
    private readonly socket: Socket,
  ) {}

  addTrack(track: TrackName, channel: number): void {
    const packetize = createRtpPacketizer(channel, PAYLOAD_TYPES[track]);
    this.tracks[track] = { channel, packetize };
  }

  startPlayback(stream: StreamName): void {
    if (this.playing) {
      return;
    }
    this.playing = true;
    const { player, state } = this.camera;
    const onFrame = (frame: MediaFrame): void => this.sendFrame(frame, stream);
    player.on('frame', onFrame);
    this.socket.once('close', () => player.off('frame', onFrame));
    if (this.tracks.backchannel) {
      state.talkSamples = [];
      state.talkChannelCount++;
      this.socket.once('close', () => state.talkChannelCount--);
    }
  }

  receivePacket({ channel, packet }: InterleavedPacket): void {
    if (this.playing && channel === this.tracks.backchannel?.channel) {
      const samples = alawmulaw.mulaw.decode(packet.subarray(RTP_HEADER_BYTES));
      this.camera.state.talkSamples.push(...samples);
    }
  }

  private sendFrame(frame: MediaFrame, stream: StreamName): void {
    if (isKeyframe(frame.video[stream])) {
      this.firstFrame ??= frame;
    }
    const { firstFrame, socket } = this;
    if (!firstFrame || this.camera.state.stalled || !socket.writable) {
      return;
    }
    const { video, audio } = this.tracks;
    const packets: Buffer[] = [];
    if (video) {
      const ticks = (frame.index - firstFrame.index) * VIDEO_TICKS_PER_FRAME;
      const payloads = frame.video[stream].flatMap(fragmentNalUnit);
      for (const payload of payloads) {
        const endsFrame = payload === payloads.at(-1);
        packets.push(video.packetize(payload, ticks, endsFrame));
      }
    }
    if (audio) {
      const ticks = frame.audioStartSample - firstFrame.audioStartSample;
      packets.push(audio.packetize(frame.audio, ticks, false));
    }
    socket.write(Buffer.concat(packets));
  }
}
