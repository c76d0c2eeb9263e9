-- An import writes the series that it changes under a new edition, in chunks that nobody sees, and then publishes
-- them all by setting one flag.
CREATE TABLE price_editions (
  id {{id}},
  is_published INTEGER NOT NULL DEFAULT 0,
  created_at BIGINT NOT NULL
);

CREATE TABLE price_series (
  id TEXT NOT NULL,
  edition BIGINT NOT NULL REFERENCES price_editions,
  crop_id TEXT NOT NULL,
  publisher TEXT NOT NULL,
  level TEXT NOT NULL,
  place TEXT NOT NULL,
  province TEXT,
  point_count INTEGER NOT NULL,
  latest_date TEXT NOT NULL,
  latest_usd_per_kg DOUBLE PRECISION NOT NULL,
  previous_date TEXT,
  previous_usd_per_kg DOUBLE PRECISION,
  -- Every published figure, shown or not. It comes last, so that reading the other columns skips it.
  figures TEXT NOT NULL,
  PRIMARY KEY (id, edition)
);
CREATE INDEX price_series_by_crop ON price_series (crop_id);

-- What each publisher's server said of the last file that was imported from it, for conditional requests.
CREATE TABLE price_downloads (
  url TEXT PRIMARY KEY,
  etag TEXT,
  last_modified TEXT
);
