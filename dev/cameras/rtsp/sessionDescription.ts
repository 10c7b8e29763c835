import type { CameraContext } from '../cameraContext';
import { FRAME_RATE, type StreamName } from '../video/encoder';
import { getNalType, NAL_TYPE } from '../video/h264';

export const PAYLOAD_TYPES = { video: 96, audio: 0, backchannel: 0 };
export type TrackName = keyof typeof PAYLOAD_TYPES;

function describeAudioTrack(track: TrackName, direction: string): string[] {
  return [
    `m=audio 0 RTP/AVP ${PAYLOAD_TYPES[track]}`,
    `a=rtpmap:${PAYLOAD_TYPES[track]} PCMU/8000`,
    `a=control:${track}`,
    `a=${direction}`,
  ];
}

export function buildSessionDescription(
  { player, state }: CameraContext,
  stream: StreamName,
  hasBackchannel: boolean,
): string {
  const parameterSets = player.idleClip[0]![stream].filter(unit =>
    [NAL_TYPE.sps, NAL_TYPE.pps].includes(getNalType(unit)),
  ).map(unit => unit.toString('base64'));
  return [
    'v=0',
    'o=- 0 0 IN IP4 127.0.0.1',
    's=Simulated camera',
    'c=IN IP4 0.0.0.0',
    't=0 0',
    'a=control:*',
    `m=video 0 RTP/AVP ${PAYLOAD_TYPES.video}`,
    `a=rtpmap:${PAYLOAD_TYPES.video} ${state.videoEncoding}/90000`,
    `a=fmtp:${PAYLOAD_TYPES.video} packetization-mode=1;sprop-parameter-sets=${parameterSets.join(',')}`,
    `a=framerate:${FRAME_RATE}`,
    'a=control:video',
    ...describeAudioTrack('audio', 'recvonly'),
    ...(hasBackchannel ? describeAudioTrack('backchannel', 'sendonly') : []),
    '',
  ].join('\r\n');
}
