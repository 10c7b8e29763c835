import { z } from 'zod';
import { createTextSchema } from '../api/primitives';
import { userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`;

export const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite(code => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

export const phoneNameSchema = createTextSchema('the phone name', 60).default(
  'Phone',
);

export const signInResultSchema = z.object({
  token: z.string(),
  user: userSchema,
  isNewUser: z.boolean(),
});
export type SignInResult = z.infer<typeof signInResultSchema>;
