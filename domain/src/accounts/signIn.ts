import { z } from 'zod';
import { createTextSchema, normalizeText } from '../api/primitives';
import { userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 8;
/** Each mail also has a code this long, which is too long to guess and so needs no limit on guesses. */
export const LONG_SIGN_IN_CODE_LENGTH = 20;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`;
const CODE_PATTERN = new RegExp(
  `^(\\d{${SIGN_IN_CODE_LENGTH}}|\\d{${LONG_SIGN_IN_CODE_LENGTH}})$`,
);

function describeCodeError(code: string): string {
  return code.length > SIGN_IN_CODE_LENGTH
    ? `${CODE_MESSAGE} The long code has ${LONG_SIGN_IN_CODE_LENGTH}.`
    : CODE_MESSAGE;
}

export const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite(code => normalizeText(code).normalize('NFKC').replace(/[ -]/g, ''))
  .regex(CODE_PATTERN, {
    error: ({ input }) => describeCodeError(String(input)),
  });

export const phoneNameSchema = createTextSchema('the phone name', 60).default(
  'Phone',
);

export const signInResultSchema = z.object({
  token: z.string(),
  user: userSchema,
  isNewUser: z.boolean(),
});
export type SignInResult = z.infer<typeof signInResultSchema>;
