import { describe, expect, it } from 'vitest';
import { startTestCamera } from '../../../test/support/cameras';
import { probeCamera } from './probeCamera';

describe('probeCamera', () => {
  it('picks the largest stream as the main stream and the next as the sub-stream', async () => {
    const { login, mainStreamUrl, subStreamUrl } = await startTestCamera();

    const { connection } = await probeCamera(login);

    expect(connection).toMatchObject({ mainStreamUrl, subStreamUrl });
  });

  it('reports the model and the firmware', async () => {
    const { login } = await startTestCamera({ model: 'amcrestDoorbell' });

    const { description } = await probeCamera(login);

    expect(description).toMatchObject({
      model: 'Amcrest AD410',
      firmware: '1.000.0000000.8.R',
    });
  });

  it.each([
    'rtspCamera',
    'onvifCamera',
    'onvifPanTilt',
    'onvifDoorbell',
    'reolinkDoorbell',
    'reolinkFloodlight',
    'amcrestDoorbell',
    'amcrestFloodlight',
  ] as const)('finds exactly the features of %s', async model => {
    const camera = await startTestCamera({ model });

    const { features } = (await probeCamera(camera.login)).connection;

    const found = Object.keys(features).filter(name => features[name]);
    expect(found.sort()).toEqual(camera.model.features);
  });

  it('offers no zones on a pan-tilt model', async () => {
    const { login } = await startTestCamera({ model: 'onvifPanTilt' });

    expect((await probeCamera(login)).description.supportsZones).toBe(false);
  });

  it('finds the device service from a host and a port', async () => {
    const { login, onvifUrl } = await startTestCamera();
    const address = new URL(onvifUrl).origin;

    const { connection } = await probeCamera({ ...login, address });

    expect(connection.onvifUrl).toBe(onvifUrl);
  });

  it.each(['wsSecurity', 'httpDigest'] as const)(
    'sends a non-ASCII password as UTF-8 in %s',
    async authentication => {
      const camera = await startTestCamera({ password: 'pässword密码' });
      camera.state.onvifAuthentication = authentication;

      const { connection } = await probeCamera(camera.login);

      expect(connection.mainStreamUrl).toBe(camera.mainStreamUrl);
    },
  );

  it('reports an HTTP server that is not ONVIF', async () => {
    const { login, onvifUrl } = await startTestCamera({ model: 'rtspCamera' });

    await expect(probeCamera({ ...login, address: onvifUrl })).rejects.toThrow(
      /not as an ONVIF camera/,
    );
  });

  it('reports an RTSP path that does not exist', async () => {
    const { login } = await startTestCamera({ model: 'rtspCamera' });
    const address = `${login.address}-missing`;

    await expect(probeCamera({ ...login, address })).rejects.toThrow(
      /no video at that address/,
    );
  });

  describe.each(['rtspCamera', 'onvifCamera'] as const)('%s', model => {
    it('reports a wrong password', async () => {
      const { login } = await startTestCamera({ model });

      await expect(
        probeCamera({ ...login, password: 'wrong' }),
      ).rejects.toThrow(/refused that user name or password/);
    });

    it('reports a missing password as a wrong one', async () => {
      const { login } = await startTestCamera({ model });

      await expect(
        probeCamera({ ...login, username: '', password: '' }),
      ).rejects.toThrow(/refused that user name or password/);
    });

    it('reports a closed port as unreachable', async () => {
      const camera = await startTestCamera({ model });
      await camera.close();

      await expect(probeCamera(camera.login)).rejects.toThrow(
        /can't reach the camera/,
      );
    });

    it('reports an unsupported codec', async () => {
      const camera = await startTestCamera({ model });
      camera.state.videoEncoding = 'JPEG';

      await expect(probeCamera(camera.login)).rejects.toThrow(/H.264 or H.265/);
    });
  });
});
