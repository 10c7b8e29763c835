import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { unescape } from 'node:querystring';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  cameraAddressSchema,
  type DiscoveredCamera,
  MAX_DISCOVERED_CAMERAS,
} from '@lintel/domain';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

/** UDP can be lost, and a camera may delay its answer by up to 500 ms. */
const PROBE_COUNT = 2;
const PROBE_INTERVAL_MS = 650;

export interface DiscoveryTarget {
  host: string;
  port: number;
  /** A probe is sent from each of these addresses. */
  getLocalAddresses(): string[];
}

export const MULTICAST_DISCOVERY_TARGET: DiscoveryTarget = {
  host: '239.255.255.250',
  port: 3702,
  getLocalAddresses: () =>
    Object.values(networkInterfaces())
      .flatMap(addresses => addresses ?? [])
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => address),
};

type ProbeMatch = Omit<DiscoveredCamera, 'added'>;

const responseSchema = z.object({
  Envelope: z.object({
    Body: z.object({
      ProbeMatches: z.object({
        ProbeMatch: z.object({
          // Printers and Windows computers answer probes for any type.
          Scopes: z.string().includes('onvif://'),
          XAddrs: z.string(),
        }),
      }),
    }),
  }),
});

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  processEntities: false,
});

function buildProbe(): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<s:Envelope xmlns:s="http://www.w3.org/2003/05/soap-envelope"
  xmlns:a="http://schemas.xmlsoap.org/ws/2004/08/addressing"
  xmlns:d="http://schemas.xmlsoap.org/ws/2005/04/discovery"
  xmlns:dn="http://www.onvif.org/ver10/network/wsdl">
  <s:Header>
    <a:Action>http://schemas.xmlsoap.org/ws/2005/04/discovery/Probe</a:Action>
    <a:MessageID>urn:uuid:${randomUUID()}</a:MessageID>
    <a:To>urn:schemas-xmlsoap-org:ws:2005:04:discovery</a:To>
  </s:Header>
  <s:Body><d:Probe><d:Types>dn:NetworkVideoTransmitter</d:Types></d:Probe></s:Body>
</s:Envelope>`;
}

function readScope(scopes: string, category: string): string {
  const pattern = new RegExp(`onvif\\.org/${category}/(\\S+)`);
  return unescape(pattern.exec(scopes)?.[1] ?? '');
}

/** Joins a manufacturer and a model, unless one already contains the other. */
export function formatModelName(manufacturer: string, model: string): string {
  if (model.toLowerCase().includes(manufacturer.toLowerCase())) {
    return model || 'ONVIF camera';
  }
  return manufacturer.includes(model)
    ? manufacturer
    : `${manufacturer} ${model}`;
}

/** Returns null unless `xml` is a camera's answer. The address always has the sender's host. */
export function parseProbeMatch(xml: string, host: string): ProbeMatch | null {
  try {
    const { Scopes, XAddrs } = responseSchema.parse(xmlParser.parse(xml))
      .Envelope.Body.ProbeMatches.ProbeMatch;
    const url = new URL(/https?:\S+/.exec(XAddrs)?.[0] ?? '');
    url.hostname = host;
    return {
      address: cameraAddressSchema.parse(url.href),
      host,
      name: formatModelName(
        readScope(Scopes, 'name'),
        readScope(Scopes, 'hardware'),
      ),
    };
  } catch {
    return null;
  }
}

async function probeFromAddress(
  localAddress: string,
  { host, port }: DiscoveryTarget,
  onMatch: (match: ProbeMatch) => void,
): Promise<void> {
  const socket = createSocket('udp4', (message, sender) => {
    const match = parseProbeMatch(message.toString(), sender.address);
    if (match) {
      onMatch(match);
    }
  });
  try {
    await once(socket.bind(0, localAddress), 'listening');
    // An interface that cannot send multicast finds no cameras.
    socket.on('error', () => undefined);
    for (let count = 0; count < PROBE_COUNT; count++) {
      socket.send(buildProbe(), port, host);
      await sleep(PROBE_INTERVAL_MS);
    }
  } finally {
    socket.close();
  }
}

/** WS-Discovery. The `onvif` package has it too, but only for its fixed multicast address. */
export async function discoverCameras(
  target: DiscoveryTarget,
): Promise<ProbeMatch[]> {
  const matches = new Map<string, ProbeMatch>();
  await Promise.allSettled(
    target.getLocalAddresses().map(localAddress =>
      probeFromAddress(localAddress, target, match => {
        if (matches.size < MAX_DISCOVERED_CAMERAS) {
          matches.set(match.address, match);
        }
      }),
    ),
  );
  return [...matches.values()].sort((first, second) =>
    first.host.localeCompare(second.host, 'en', { numeric: true }),
  );
}
