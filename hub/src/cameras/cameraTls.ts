/** Cameras ship with self-signed certificates, which no authority can verify. */
export const CAMERA_TLS_OPTIONS = { rejectUnauthorized: false };
