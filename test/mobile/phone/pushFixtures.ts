import { randomUUID } from 'node:crypto';
import type { PushMessage } from '@lintel/domain';

export const SESSION = {
  serverUrl: 'https://localhost',
  token: 'session-token',
};

export function buildPush(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    id: randomUUID(),
    category: 'event',
    title: 'Person detected at Front Door',
    body: 'Maple Street',
    imageUrl: null,
    collapseKey: 'front-door',
    sound: true,
    target: { type: 'event', eventId: randomUUID() },
    createdAt: '2027-01-08T12:00:00.000Z',
    ...overrides,
  };
}
