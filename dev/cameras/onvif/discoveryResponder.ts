import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { SimulatedCamera } from '../simulatedCamera';
import { buildEnvelope, parseEnvelope } from './soap';

interface DiscoveryResponder {
  /** Replaces the WS-Discovery multicast group. */
  address: { host: string; port: number };
  close(): Promise<void>;
}

function buildProbeMatch({ id, model, onvifUrl }: SimulatedCamera): string {
  const scopes = [
    `onvif://www.onvif.org/name/${encodeURIComponent(model.manufacturer)}`,
    `onvif://www.onvif.org/hardware/${encodeURIComponent(model.model)}`,
  ];
  return `<d:ProbeMatches><d:ProbeMatch>
    <wsa:EndpointReference><wsa:Address>urn:uuid:${id}</wsa:Address></wsa:EndpointReference>
    <d:Types>dn:NetworkVideoTransmitter</d:Types>
    <d:Scopes>${scopes.join(' ')}</d:Scopes>
    <d:XAddrs>${onvifUrl}</d:XAddrs>
    <d:MetadataVersion>1</d:MetadataVersion>
  </d:ProbeMatch></d:ProbeMatches>`;
}

/** Answers WS-Discovery probes on a loopback port for the cameras that are plugged in. */
export async function startDiscoveryResponder(
  getCameras: () => SimulatedCamera[],
): Promise<DiscoveryResponder> {
  const host = '127.0.0.1';
  const socket = createSocket('udp4', (message, sender) => {
    const { Header } = parseEnvelope(message.toString());
    const header = `<wsa:RelatesTo>${Header?.MessageID}</wsa:RelatesTo>`;
    for (const camera of getCameras()) {
      if (camera.state.pluggedIn && camera.model.protocol !== 'rtsp') {
        const reply = buildEnvelope(buildProbeMatch(camera), header);
        socket.send(reply, sender.port, sender.address);
      }
    }
  });
  await once(socket.bind(0, host), 'listening');
  return {
    address: { host, port: socket.address().port },
    close: () => new Promise(resolve => socket.close(resolve)),
  };
}
