import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRingEventScanner } from './dahuaApi';
import { listVendorEndpoints } from './vendors';

describe('listVendorEndpoints', () => {
  it("looks for Reolink's interface on the web ports, HTTPS first", () => {
    const endpoints = listVendorEndpoints({
      deviceUrl: 'http://camera.test:8000/onvif/device_service',
      manufacturer: 'Reolink',
      model: 'RLC-811A',
    });

    expect(endpoints.map(({ origin }) => origin)).toEqual([
      'https://camera.test',
      'http://camera.test',
    ]);
  });

  it.each([
    ['', 'reolink'],
    ['Hikvision', undefined],
  ])(
    "on Reolink's port, the manufacturer %j selects %s",
    (manufacturer, expected) => {
      const [endpoint] = listVendorEndpoints({
        deviceUrl: 'http://camera.test:8000/onvif/device_service',
        manufacturer,
        model: 'RLC-811A',
      });

      expect(endpoint?.vendor).toBe(expected);
    },
  );
});

describe('createRingEventScanner', () => {
  it.each([
    ['Code=CallNoAnswered;action=Start;index=0', 1],
    ['Code=_DoTalkAction_;action=Invite', 1],
    [
      'Code=_DoTalkAction_;action=Pulse;index=0;data={\n"Action" : "Invite"}',
      1,
    ],
    ['Code=CallNoAnswered;action=Stop;index=0', 0],
    [
      'Code=_DoTalkAction_;data={"Action":"Hangup"}\r\nCode=Other;data={"Name":"Invite"}',
      0,
    ],
  ])('finds in %j %d rings, wherever it is split', (event, expectedCount) => {
    fc.assert(
      fc.property(fc.nat(event.length), splitIndex => {
        const chunks = [
          event.slice(0, splitIndex),
          event.slice(splitIndex),
          'Heartbeat',
        ];

        expect(chunks.filter(createRingEventScanner())).toHaveLength(
          expectedCount,
        );
      }),
    );
  });
});
