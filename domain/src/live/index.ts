export * from './controls';
export * from './liveRoutes';
export * from './playerConfig';
export * from './relayProtocol';
export * from './talkProtocol';
