CREATE TABLE notifications (
  id {{id}},
  user_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id BIGINT REFERENCES users ON DELETE CASCADE,
  type TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  -- What it is about, as "order:12", so that it can go when that does.
  subject TEXT NOT NULL,
  data TEXT NOT NULL,
  dedupe_key TEXT,
  is_read INTEGER NOT NULL DEFAULT 0,
  created_at BIGINT NOT NULL
);
CREATE INDEX notifications_by_user ON notifications (user_id, id);
CREATE INDEX notifications_unread ON notifications (user_id, id) WHERE is_read = 0;
CREATE INDEX notifications_by_actor ON notifications (actor_id);
CREATE INDEX notifications_by_subject ON notifications (subject);
CREATE UNIQUE INDEX notifications_once ON notifications (user_id, type, dedupe_key) WHERE dedupe_key IS NOT NULL;
CREATE INDEX notifications_read ON notifications (created_at) WHERE is_read = 1;
