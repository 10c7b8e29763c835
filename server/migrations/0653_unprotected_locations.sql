-- The locations whose household has yet to be told that monitoring is not protecting them.
CREATE INDEX ON monitoring_settings (unprotected_since)
  WHERE unprotected_since IS NOT NULL AND NOT unprotected_notified;
