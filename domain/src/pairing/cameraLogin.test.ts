import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cameraAddressSchema } from './cameraLogin';

describe('cameraAddressSchema', () => {
  it.each([
    [' 192.168.1.20\n', 'http://192.168.1.20'],
    ['camera.local:8000', 'http://camera.local:8000'],
    ['ONVIF://[fd00::2]', 'http://[fd00::2]'],
    [
      'Rtsp://10.0.0.2:554/Live?channel=1&subtype=0',
      'rtsp://10.0.0.2:554/Live?channel=1&subtype=0',
    ],
    ['rtsps://camera/main', 'rtsps://camera/main'],
  ])('reads %j as %s', (text, expected) => {
    expect(cameraAddressSchema.parse(text)).toBe(expected);
  });

  it.each([
    ['', /Enter an address/],
    ['file:///video.mp4', /only rtsp/],
    ['udp://camera:5000', /only rtsp/],
    ['concat:a|b', /Enter an address/],
    ['-i video.mp4', /Enter an address/],
    ['rtsp://camera/main\r\nHeader: value', /Enter an address/],
    ['rtsp://admin:secret@camera/main', /out of the address/],
    ['rtsp://admin:12/34@camera/main', /out of the address/],
  ])('refuses %j', (text, expectedMessage) => {
    expect(() => cameraAddressSchema.parse(text)).toThrow(expectedMessage);
  });

  it('accepts its own output, which the hub parses again', () => {
    fc.assert(
      fc.property(fc.oneof(fc.ipV4(), fc.domain()), text => {
        const address = cameraAddressSchema.parse(text);

        expect(cameraAddressSchema.parse(address)).toBe(address);
      }),
    );
  });
});
