export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export function findSignInCode(mail: CaughtMail): string | undefined {
  return /\b\d{8}\b/.exec(mail.text)?.[0];
}
