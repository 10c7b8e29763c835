#!/bin/sh
# Backs up a running server into BACKUP_DIR. See docs/backup.md.
set -eu
umask 077

mkdir -p "${BACKUP_DIR:?not set}"
# The database comes first. A file is written before its row and never changes, so a later copy
# of the media has every file that the dump names, except those deleted in between.
pg_dump --format=custom --file="$BACKUP_DIR/database.dump.new" "${DATABASE_URL:?not set}"
if [ -z "${S3_BUCKET_URL:-}" ]; then
  # A MEDIA_DIR that has been used keeps its subdirectories, so an empty one has lost its disk.
  if [ -z "$(ls "${MEDIA_DIR:?not set}/")" ] && [ -n "$(ls "$BACKUP_DIR/media" 2>/dev/null)" ]; then
    echo "MEDIA_DIR ($MEDIA_DIR) is empty, but the previous backup has media. That backup is kept." >&2
    exit 1
  fi
  # Exit status 24 reports files that were deleted during the copy.
  rsync --archive --delete "${MEDIA_DIR:?not set}/" "$BACKUP_DIR/media" || [ $? -eq 24 ]
fi
mv "$BACKUP_DIR/database.dump.new" "$BACKUP_DIR/database.dump"
