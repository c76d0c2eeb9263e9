CREATE TABLE watches (
  user_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  crop_id TEXT NOT NULL,
  alert_pct DOUBLE PRECISION,
  -- Whose price is followed. Without one, the province in the user's profile.
  province TEXT,
  PRIMARY KEY (user_id, crop_id)
) {{keyOnly}};
CREATE INDEX watches_with_alerts ON watches (crop_id, user_id) WHERE alert_pct IS NOT NULL;

-- The latest date that each series has ever reached with its alerts sent. Only a later point is news.
CREATE TABLE alerted_series (
  series_key TEXT PRIMARY KEY,
  latest_date TEXT NOT NULL
) {{keyOnly}};
