import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { CameraError } from '../cameraError';
import { parseProbeMatch } from './discovery';
import {
  fetchStreams,
  listDeviceServiceUrls,
  resolveStreamUrl,
  selectVideoProfiles,
} from './inspectOnvifDevice';
import {
  createNotificationReader,
  isRingNotification,
} from './ringSubscription';

describe('listDeviceServiceUrls', () => {
  it("tries Reolink's port for a bare host", () => {
    expect(listDeviceServiceUrls('http://camera.test')).toContain(
      'http://camera.test:8000/onvif/device_service',
    );
  });

  it('tries only the port that the user entered', () => {
    expect(listDeviceServiceUrls('http://camera.test:81')).toEqual([
      'http://camera.test:81/onvif/device_service',
    ]);
  });
});

describe('resolveStreamUrl', () => {
  it('replaces the reported host and drops its credentials', () => {
    expect(
      resolveStreamUrl(
        'rtsp://a:b@other.test:8554/main?x=1',
        'http://camera.test/onvif',
      ),
    ).toBe('rtsp://camera.test:8554/main?x=1');
  });

  it('refuses a URI that FFmpeg would open with another protocol', () => {
    expect(() =>
      resolveStreamUrl('file:///video.mp4', 'http://camera.test'),
    ).toThrow(/no video/);
  });
});

describe('selectVideoProfiles', () => {
  it("does not use another lens's stream as the sub-stream", () => {
    const buildProfile = (sourceToken, width) => ({
      $: { token: `${sourceToken}-${width}` },
      videoSourceConfiguration: { sourceToken },
      videoEncoderConfiguration: { resolution: { width, height: width } },
    });

    const profiles = selectVideoProfiles([
      buildProfile('first', 640),
      buildProfile('second', 1280),
      buildProfile('first', 1920),
    ]);

    expect(profiles.map(profile => profile.$.token)).toEqual([
      'first-1920',
      'first-640',
    ]);
  });
});

describe('fetchStreams', () => {
  it('skips a profile that the camera refuses', async () => {
    const callOperation = vi
      .fn()
      .mockResolvedValueOnce({ uri: 'rtsp://camera.test/main' })
      .mockRejectedValueOnce(new CameraError('onvifUnavailable'));
    const profiles = [{ $: { token: 'main' } }, { $: { token: 'third' } }];

    expect(
      await fetchStreams({ callOperation }, profiles, 'http://camera.test'),
    ).toMatchObject([{ url: 'rtsp://camera.test/main' }]);
  });
});

describe('createNotificationReader', () => {
  function createResettingReader() {
    const callOperation = () =>
      Promise.reject(new CameraError('unreachable', 'ECONNRESET'));
    return createNotificationReader(
      { callOperation },
      new AbortController().signal,
    );
  }

  it('treats a connection reset as an empty answer', async () => {
    expect(await createResettingReader()()).toEqual([]);
  });

  it('rejects when the next pull is reset at once', async () => {
    const readNotifications = createResettingReader();
    await readNotifications();

    await expect(readNotifications()).rejects.toThrow(/can't reach/);
  });
});

describe('isRingNotification', () => {
  it.each([
    ['Visitor', 'Changed', true, true],
    ['Visitor', 'Changed', false, false],
    ['Visitor', 'Initialized', true, false],
    ['PeopleDetect', 'Changed', true, false],
  ])('%s %s to %s is %s', (rule, PropertyOperation, Value, expected) => {
    const notification = {
      topic: { _: `tns1:RuleEngine/MyRuleDetector/${rule}` },
      message: {
        message: {
          $: { PropertyOperation },
          data: { simpleItem: { $: { Value } } },
        },
      },
    };

    expect(isRingNotification(notification)).toBe(expected);
  });
});

describe('parseProbeMatch', () => {
  const buildAnswer = scopes =>
    `<Envelope><Body><ProbeMatches><ProbeMatch><Scopes>${scopes}</Scopes>
    <XAddrs>http://[fe80::1]:8000/onvif http://other.test/onvif</XAddrs>
    </ProbeMatch></ProbeMatches></Body></Envelope>`;
  const cameraAnswer = buildAnswer('onvif://www.onvif.org/name/100%');

  it("uses the sender's host in place of the announced one", () => {
    expect(parseProbeMatch(cameraAnswer, '192.0.2.5')?.address).toBe(
      'http://192.0.2.5:8000/onvif',
    );
  });

  it('ignores a device that is not ONVIF', () => {
    expect(
      parseProbeMatch(buildAnswer('ldap:///printers'), '192.0.2.5'),
    ).toBeNull();
  });

  it('does not throw on a corrupted answer', () => {
    fc.assert(
      fc.property(
        fc.nat(cameraAnswer.length),
        fc.string(),
        (length, suffix) => {
          const xml = cameraAnswer.slice(0, length) + suffix;

          expect(() => parseProbeMatch(xml, '192.0.2.5')).not.toThrow();
        },
      ),
    );
  });
});
