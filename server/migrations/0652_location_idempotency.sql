-- Chosen by the app for each Add Location form, so that a retry creates no second location.
ALTER TABLE locations ADD idempotency_key text;
