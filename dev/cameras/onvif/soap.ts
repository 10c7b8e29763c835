import { createHash } from 'node:crypto';
import { XMLParser } from 'fast-xml-parser';
import { type CameraContext, getCameraTime } from '../cameraContext';

const MAX_CLOCK_SKEW_MS = 10_000;

export const NAMESPACES = {
  env: 'http://www.w3.org/2003/05/soap-envelope',
  d: 'http://schemas.xmlsoap.org/ws/2005/04/discovery',
  dn: 'http://www.onvif.org/ver10/network/wsdl',
  tds: 'http://www.onvif.org/ver10/device/wsdl',
  ter: 'http://www.onvif.org/ver10/error',
  tev: 'http://www.onvif.org/ver10/events/wsdl',
  tns1: 'http://www.onvif.org/ver10/topics',
  trt: 'http://www.onvif.org/ver10/media/wsdl',
  tt: 'http://www.onvif.org/ver10/schema',
  wsa: 'http://www.w3.org/2005/08/addressing',
  wsnt: 'http://docs.oasis-open.org/wsn/b-2',
  wstop: 'http://docs.oasis-open.org/wsn/t-1',
};

type UsernameToken = Record<
  'Username' | 'Password' | 'Nonce' | 'Created',
  string
>;

interface Envelope {
  Header?: { MessageID?: string; Security?: { UsernameToken: UsernameToken } };
  Body: Record<string, Record<string, string>>;
}

interface SoapRequest {
  origin: string;
  path: string;
  parameters: Record<string, string>;
}

/** Each operation returns the content of the response's Body. */
export type SoapOperations = Record<
  string,
  (request: SoapRequest) => string | Promise<string>
>;

export function parseEnvelope(xml: string): Envelope {
  const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });
  return parser.parse(xml).Envelope;
}

export function buildEnvelope(body: string, header = ''): string {
  const declarations = Object.entries(NAMESPACES).map(
    ([prefix, uri]) => `xmlns:${prefix}="${uri}"`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?><env:Envelope ${declarations.join(' ')}><env:Header>${header}</env:Header><env:Body>${body}</env:Body></env:Envelope>`;
}

export function buildFault(subcode: string, reason: string): string {
  return `<env:Fault>
    <env:Code><env:Value>env:Sender</env:Value><env:Subcode><env:Value>ter:${subcode}</env:Value></env:Subcode></env:Code>
    <env:Reason><env:Text xml:lang="en">${reason}</env:Text></env:Reason>
  </env:Fault>`;
}

/** Verifies a WS-Security password digest, and its timestamp against the camera's clock. */
export function isAuthorized(
  camera: CameraContext,
  envelope: Envelope,
): boolean {
  const token = envelope.Header?.Security?.UsernameToken;
  if (!token) {
    return false;
  }
  const expectedDigest = createHash('sha1')
    .update(Buffer.from(token.Nonce, 'base64'))
    .update(token.Created + camera.password)
    .digest('base64');
  const skewMs = Date.parse(token.Created) - getCameraTime(camera).getTime();
  return (
    token.Username === camera.username &&
    token.Password === expectedDigest &&
    Math.abs(skewMs) <= MAX_CLOCK_SKEW_MS
  );
}
