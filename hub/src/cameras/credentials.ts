export interface Credentials {
  username: string;
  password: string;
}

const REDACTED = '***';

export function addCredentialsToUrl(
  url: string,
  { username, password }: Credentials,
): string {
  if (!username) {
    return url;
  }
  // URL's password setter leaves "%" unescaped, which FFmpeg would then decode.
  const userInfo = `${encodeURIComponent(username)}:${encodeURIComponent(password)}`;
  return url.replace('://', () => `://${userInfo}@`);
}

export function redactCredentials(
  text: string,
  { password }: Credentials,
): string {
  const withoutUserInfo = text.replace(/:\/\/[^/\s]*@/g, `://${REDACTED}@`);
  return password
    ? withoutUserInfo
        .replaceAll(encodeURIComponent(password), REDACTED)
        .replaceAll(password, REDACTED)
    : withoutUserInfo;
}
