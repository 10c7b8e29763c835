import { describe, expect, it } from 'vitest';
import { findBackchannelFormat } from './backchannel';
import { parseStreamDescription } from './streamTracks';

const BASE_URL = 'rtsp://camera.test/live?channel=1/';

function findFormat(...mediaLines) {
  const sdp = ['v=0', ...mediaLines].join('\r\n');
  return findBackchannelFormat(parseStreamDescription(sdp, BASE_URL).formats);
}

describe('findBackchannelFormat', () => {
  it('picks PCMU among the formats of a track', () => {
    const format = findFormat(
      'm=audio 0 RTP/AVP 97 8 0',
      'a=rtpmap:97 MPEG4-GENERIC/16000',
      'a=sendonly',
    );

    expect(format).toMatchObject({ payloadType: 0 });
  });

  it.each([
    ['trackID=5', 'rtsp://camera.test/live?channel=1/trackID=5'],
    ['5', 'rtsp://camera.test/live?channel=1/5'],
    ['rtsp://camera.test/talk', 'rtsp://camera.test/talk'],
  ])('resolves the control %s', (control, controlUrl) => {
    const format = findFormat(
      'm=audio 0 RTP/AVP 8',
      `a=control:${control}`,
      'a=sendonly',
    );

    expect(format).toMatchObject({ controlUrl });
  });

  it('ignores G.711 at another sample rate', () => {
    expect(
      findFormat(
        'm=audio 0 RTP/AVP 98',
        'a=rtpmap:98 PCMU/16000',
        'a=sendonly',
      ),
    ).toBeUndefined();
  });

  it('ignores a server that marks all its tracks sendonly', () => {
    expect(
      findFormat(
        'm=video 0 RTP/AVP 96',
        'a=sendonly',
        'm=audio 0 RTP/AVP 0',
        'a=sendonly',
      ),
    ).toBeUndefined();
  });
});
