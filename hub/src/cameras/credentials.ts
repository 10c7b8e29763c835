export interface Credentials {
  username: string;
  password: string;
}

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
