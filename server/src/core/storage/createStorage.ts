import type { Config } from '../config';
import { createDirectoryStorage } from './directoryStorage';
import { createS3Storage } from './s3Storage';
import type { MediaStorage } from './storage';

export function createStorage(config: Config): MediaStorage {
  if (!config.S3_BUCKET_URL) {
    return createDirectoryStorage(config.MEDIA_DIR);
  }
  if (!config.S3_ACCESS_KEY_ID || !config.S3_SECRET_ACCESS_KEY) {
    throw new Error(
      'S3_BUCKET_URL requires both S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
    );
  }
  return createS3Storage({
    bucketUrl: config.S3_BUCKET_URL,
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}
