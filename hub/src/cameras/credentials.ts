/** FFmpeg truncates the user info of an RTSP URL to this length before it decodes it. */
const MAX_USER_INFO_LENGTH = 127;

export interface Credentials {
  username: string;
  password: string;
}

/** URL's password setter leaves "%" unescaped, which FFmpeg would then decode. */
function encodeUserInfo({ username, password }: Credentials): string {
  return `${encodeURIComponent(username)}:${encodeURIComponent(password)}`;
}

export function exceedsFfmpegLimit(credentials: Credentials): boolean {
  return encodeUserInfo(credentials).length > MAX_USER_INFO_LENGTH;
}

export function addCredentialsToUrl(
  url: string,
  credentials: Credentials,
): string {
  return credentials.username
    ? url.replace('://', () => `://${encodeUserInfo(credentials)}@`)
    : url;
}
