export * from './cameraLogin';
export * from './hotspotProtocol';
export * from './hub';
export * from './pairingCode';
export * from './pairingCommands';
export {
  computePublicKeyMac,
  deriveClaimToken,
  deriveHotspotCredentials,
} from './pairingKeys';
export * from './pairingRoutes';
export * from './sealing';
export * from './wifiCredentials';
