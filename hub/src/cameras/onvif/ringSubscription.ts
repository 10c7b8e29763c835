import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import type { CameraError } from '../cameraError';
import type { Credentials } from '../credentials';
import type { EventWatcher } from '../eventWatcher';
import { createOnvifClient, type OnvifClient } from './onvifClient';
import { createXmlListSchema } from './xmlList';

/** ONVIF defines no doorbell topic. Reolink's is `RuleEngine/MyRuleDetector/Visitor`. */
export const RING_TOPIC_PATTERN = /\b(Visitor|DoorBell)\b/i;

/** The library asks the camera to answer a pull within 60 s, and for a subscription of 120 s. */
const PULL_TIMEOUT_MS = 65_000;
const RENEW_INTERVAL_MS = 30_000;
/** Some cameras answer an empty pull at once. */
const MIN_PULL_INTERVAL_MS = 100;
/** Connection resets closer together than this mean that the subscription is lost. */
const MIN_RESET_INTERVAL_MS = 2000;
const UNSUBSCRIBE_TIMEOUT_MS = 1000;

const ringNotificationSchema = z.object({
  topic: z
    .union([z.string(), z.object({ _: z.string() }).transform(({ _ }) => _)])
    .pipe(z.string().regex(RING_TOPIC_PATTERN)),
  message: z.object({
    message: z.object({
      $: z.object({ PropertyOperation: z.string().optional() }),
      data: z.object({
        simpleItem: createXmlListSchema(
          z.object({ $: z.object({ Value: z.unknown() }) }),
        ),
      }),
    }),
  }),
});

const pullResponseSchema = z.object({
  notificationMessage: createXmlListSchema(z.unknown()),
});

export function isRingNotification(notification: unknown): boolean {
  const message =
    ringNotificationSchema.safeParse(notification).data?.message.message;
  // `Initialized` repeats the current state to every new subscription.
  if (!message || message.$.PropertyOperation === 'Initialized') {
    return false;
  }
  return message.data.simpleItem.some(
    ({ $: { Value } }) => Value === true || Value === 1,
  );
}

/**
 * Some cameras close the connection of an idle pull. That counts as an empty answer, because
 * a new subscription would lose the rings queued in this one.
 */
export function createNotificationReader(
  client: OnvifClient,
  signal: AbortSignal,
): () => Promise<unknown[]> {
  let resetAtMs = -Infinity;
  return async () => {
    try {
      // The library pulls through Node's global agent, whose TCP keep-alive detects a dead camera.
      const response = await client.callOperation(
        camera => camera.pullMessages({ messageLimit: 50 }),
        pullResponseSchema,
        { timeoutMs: PULL_TIMEOUT_MS, signal },
      );
      return response.notificationMessage;
    } catch (error) {
      const isRepeated = performance.now() - resetAtMs < MIN_RESET_INTERVAL_MS;
      if ((error as CameraError).detail !== 'ECONNRESET' || isRepeated) {
        throw error;
      }
      resetAtMs = performance.now();
      return [];
    }
  };
}

async function pullRings(
  client: OnvifClient,
  onRing: () => void,
  signal: AbortSignal,
): Promise<void> {
  let renewedAtMs = performance.now();
  const readNotifications = createNotificationReader(client, signal);
  while (!signal.aborted) {
    if ((await readNotifications()).some(isRingNotification)) {
      onRing();
    }
    if (performance.now() - renewedAtMs > RENEW_INTERVAL_MS) {
      // Renew is optional in ONVIF. If the subscription has expired, the next pull fails.
      await client
        .callOperation(camera => camera.renew(), z.unknown(), { signal })
        .catch(() => undefined);
      renewedAtMs = performance.now();
    }
    await sleep(MIN_PULL_INTERVAL_MS, undefined, { signal });
  }
}

/** Watches a PullPoint subscription for presses of the doorbell button. */
export function createOnvifRingWatcher(
  deviceUrl: string,
  credentials: Credentials,
): EventWatcher {
  return async (listener, signal) => {
    const client = createOnvifClient(deviceUrl, credentials);
    // `connect` reads the camera's clock, on which WS-Security timestamps are then based.
    await client.callOperation(camera => camera.connect(), z.unknown(), {
      signal,
    });
    // Not aborted, because only its response gives the address to unsubscribe from.
    await client.callOperation(
      camera => camera.createPullPointSubscription(),
      z.unknown(),
    );
    try {
      await pullRings(client, () => listener.onRing(), signal);
    } finally {
      // Cameras allow few subscriptions. One that cannot be ended here expires by itself.
      await client
        .callOperation(camera => camera.unsubscribe(), z.unknown(), {
          timeoutMs: UNSUBSCRIBE_TIMEOUT_MS,
        })
        .catch(() => undefined);
    }
  };
}
