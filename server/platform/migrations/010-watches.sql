CREATE TABLE watches (
  user_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  crop_id TEXT NOT NULL,
  alert_pct DOUBLE PRECISION,
  -- Whose price is followed. Without one, the province in the user's profile.
  province TEXT,
  PRIMARY KEY (user_id, crop_id)
) {{keyOnly}};
CREATE INDEX watches_with_alerts ON watches (crop_id, user_id) WHERE alert_pct IS NOT NULL;

-- The latest month, as YYYY-MM, whose alerts each series has sent. Only a later one is news.
CREATE TABLE alerted_series (
  series_id TEXT PRIMARY KEY,
  month TEXT NOT NULL
) {{keyOnly}};
