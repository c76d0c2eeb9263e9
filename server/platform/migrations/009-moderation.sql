CREATE TABLE reports (
  id {{id}},
  reporter_id BIGINT REFERENCES users ON DELETE SET NULL,
  target_type TEXT NOT NULL,
  target_id BIGINT NOT NULL,
  -- Kept here so that a penalty outlives the item.
  author_id BIGINT REFERENCES users ON DELETE CASCADE,
  -- The item's words when it was reported, since its author can edit or delete it before a moderator looks.
  excerpt TEXT NOT NULL DEFAULT '',
  reason TEXT NOT NULL,
  status TEXT NOT NULL,
  outcome TEXT,
  created_at BIGINT NOT NULL
);
CREATE INDEX reports_by_author ON reports (author_id);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_waiting ON reports (created_at, id) WHERE status = 'open';
CREATE UNIQUE INDEX reports_open ON reports (target_type, target_id, reporter_id) WHERE status = 'open';
CREATE UNIQUE INDEX reports_upheld ON reports (target_type, target_id) WHERE outcome = 'upheld';

CREATE TABLE moderator_actions (
  id {{id}},
  moderator_id BIGINT REFERENCES users ON DELETE SET NULL,
  action TEXT NOT NULL,
  target_type TEXT NOT NULL,
  -- Null for a profile, which author_id names only for as long as the account exists.
  target_id BIGINT,
  author_id BIGINT REFERENCES users ON DELETE SET NULL,
  report_id BIGINT REFERENCES reports ON DELETE SET NULL,
  created_at BIGINT NOT NULL
);
CREATE INDEX moderator_actions_by_moderator ON moderator_actions (moderator_id);
CREATE INDEX moderator_actions_by_author ON moderator_actions (author_id, id);
CREATE INDEX moderator_actions_by_report ON moderator_actions (report_id);
