import { SIGN_IN_CODE_TTL_MINUTES } from '@lintel/domain';
import type { Mail } from '../core/mail';

export interface MailedCodes {
  code: string;
  longCode: string;
}

export function composeCodeMail(
  email: string,
  subject: string,
  { code, longCode }: MailedCodes,
): Mail {
  const groupedLongCode = longCode.replace(/\d{4}(?=\d)/g, '$& ');
  return {
    to: email,
    subject,
    text: [
      `Your Lintel code is ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_TTL_MINUTES} minutes. Nobody from Lintel will ask you for it.`,
      'If you did not ask for a code, you can ignore this email.',
      `If Lintel says that too many wrong codes were entered, enter this long code instead:\n${groupedLongCode}`,
    ].join('\n\n'),
  };
}
