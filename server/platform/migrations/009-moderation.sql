CREATE TABLE reports (
  id {{id}},
  reporter_id BIGINT REFERENCES users ON DELETE SET NULL,
  target_type TEXT NOT NULL,
  target_id BIGINT NOT NULL,
  -- Kept here so that a penalty outlives the item.
  author_id BIGINT REFERENCES users ON DELETE CASCADE,
  reason TEXT NOT NULL,
  status TEXT NOT NULL,
  outcome TEXT,
  created_at BIGINT NOT NULL
);
CREATE INDEX reports_by_author ON reports (author_id);
