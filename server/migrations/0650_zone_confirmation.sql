-- When the hub first confirmed the zones in `desired_config`; null until it has. Zones suppress
-- nothing for an event that started earlier, because the hub did not test it against them.
ALTER TABLE devices ADD zones_confirmed_at timestamptz(3);

UPDATE devices SET zones_confirmed_at = '-infinity' WHERE reported_version = desired_version;
