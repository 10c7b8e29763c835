import {
  accountNumberSchema,
  createIntegerSettingSchema,
} from '@lintel/domain';
import { z } from 'zod';

const receiverUrlSchema = z
  .url({ protocol: /^tcp$/, error: 'Expected tcp://host:port.', abort: true })
  .regex(/:[1-9]\d*\/?$/, 'Expected a port, as in tcp://host:port.')
  .optional();

const routingNumberSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{1,6}$/, 'Expected 1 to 6 hexadecimal digits.')
  .default('0');

export const RECEIVER_SETTINGS = {
  RECEIVER_URL: receiverUrlSchema,
  RECEIVER_BACKUP_URL: receiverUrlSchema,
  RECEIVER_KEY: z
    .string()
    .regex(
      /^([0-9a-f]{16}){2,4}$/i,
      'Expected an AES key of 32, 48 or 64 hexadecimal digits.',
    )
    .transform(hex => Buffer.from(hex, 'hex'))
    .optional(),
  RECEIVER_NUMBER: routingNumberSchema,
  RECEIVER_LINE: routingNumberSchema,
  RECEIVER_HEARTBEAT_SEC: createIntegerSettingSchema(0, 86_400).default(60),
  RECEIVER_HEARTBEAT_ACCOUNT: accountNumberSchema.default('100000'),
};
