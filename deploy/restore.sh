#!/bin/sh
# Restores BACKUP_DIR into an empty database, while no server runs. See docs/backup.md.
set -eu

# The media comes first, because only this step can be repeated after a failure.
if [ -z "${S3_BUCKET_URL:-}" ]; then
  rsync --archive "${BACKUP_DIR:?not set}/media/" "${MEDIA_DIR:?not set}"
fi
# One transaction, so a database that already has the tables is left unchanged.
pg_restore --single-transaction --no-owner --dbname="${DATABASE_URL:?not set}" \
  "${BACKUP_DIR:?not set}/database.dump"
psql --quiet --single-transaction --set=ON_ERROR_STOP=1 \
  --file="$(dirname "$0")/after-restore.sql" "$DATABASE_URL"
