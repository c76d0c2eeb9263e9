CREATE TABLE users (
  id {{id}},
  username TEXT NOT NULL UNIQUE,
  email TEXT NOT NULL UNIQUE,
  password_hash TEXT NOT NULL,
  display_name TEXT NOT NULL,
  avatar_url TEXT,
  province TEXT,
  roles TEXT NOT NULL DEFAULT '[]',
  phone TEXT,
  language TEXT NOT NULL DEFAULT 'es',
  theme TEXT NOT NULL DEFAULT 'system',
  muted_notifications TEXT NOT NULL DEFAULT '[]',
  is_press INTEGER NOT NULL DEFAULT 0,
  is_admin INTEGER NOT NULL DEFAULT 0,
  is_demo INTEGER NOT NULL DEFAULT 0,
  created_at BIGINT NOT NULL,
  username_changed_at BIGINT,
  press_requested_at BIGINT,
  deletion_requested_at BIGINT,
  -- The terms of the trust score. Each can be counted again from the tables that hold the facts.
  completed_count INTEGER NOT NULL DEFAULT 0,
  counted_deals INTEGER NOT NULL DEFAULT 0,
  liked_posts INTEGER NOT NULL DEFAULT 0,
  upheld_reports INTEGER NOT NULL DEFAULT 0,
  active_periods INTEGER NOT NULL DEFAULT 0,
  -- The end of the latest 30-day period with activity, whose point falls due then.
  active_until BIGINT NOT NULL DEFAULT 0
);
CREATE INDEX users_asking_for_press ON users (press_requested_at) WHERE press_requested_at IS NOT NULL;
CREATE INDEX users_asking_for_deletion ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sessions (
  token_hash TEXT PRIMARY KEY,
  user_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at BIGINT NOT NULL
) {{keyOnly}};
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE counters (
  key TEXT PRIMARY KEY,
  user_id BIGINT REFERENCES users ON DELETE CASCADE,
  used INTEGER NOT NULL,
  ends_at BIGINT NOT NULL
) {{keyOnly}};
CREATE INDEX counters_by_end ON counters (ends_at);
CREATE INDEX counters_by_user ON counters (user_id);

CREATE TABLE idempotency_keys (
  user_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  scope TEXT NOT NULL,
  key TEXT NOT NULL,
  result_id BIGINT,
  created_at BIGINT NOT NULL,
  PRIMARY KEY (user_id, scope, key)
) {{keyOnly}};
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);
