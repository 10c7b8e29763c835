-- The agents' queue lists the recent cancellations that no receiver has acknowledged.
CREATE INDEX ON receiver_signals (created_at) WHERE kind = 'cancel' AND state = 'failed';
