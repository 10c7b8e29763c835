import type { PushMessage } from '@lintel/domain';
import type { PushChannel } from '../../../mobile/src/services';
import { createEmitter } from './emitter';
import { createId, createTimestamp } from './fixtureBuilders';
import { PERSON_EVENT } from './fixtures';

const PERSON_PUSH: PushMessage = {
  id: createId(),
  category: 'event',
  title: 'Person detected at Front Door',
  body: PERSON_EVENT.locationName,
  imageUrl: PERSON_EVENT.thumbUrl,
  collapseKey: PERSON_EVENT.deviceId,
  sound: true,
  target: { type: 'event', eventId: PERSON_EVENT.id },
  createdAt: createTimestamp(),
};

export function createScriptedPush() {
  const messages = createEmitter<[PushMessage, boolean]>();
  const openedMessages = createEmitter<PushMessage>();
  const tokens = createEmitter<string>();
  const channel = {
    register: jest.fn(async () => 'push-token'),
    unregister: jest.fn(async () => {}),
    onMessage: handler => messages.subscribe(args => handler(...args)),
    onOpen: openedMessages.subscribe,
    onTokenChange: tokens.subscribe,
  } satisfies PushChannel;

  return {
    ...channel,
    deliverMessage: (
      overrides?: Partial<PushMessage>,
      { isDisplayed = true } = {},
    ) => messages.emit([{ ...PERSON_PUSH, ...overrides }, isDisplayed]),
    openMessage: (overrides?: Partial<PushMessage>) =>
      openedMessages.emit({ ...PERSON_PUSH, ...overrides }),
    changeToken: tokens.emit,
  };
}
