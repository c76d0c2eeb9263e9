-- A completion outlives its order and either party's account, so it copies nothing that a person wrote.
CREATE TABLE completions (
  id {{id}},
  order_id BIGINT REFERENCES orders ON DELETE SET NULL,
  order_kind TEXT NOT NULL,
  crop_id TEXT,
  owner_id BIGINT REFERENCES users ON DELETE SET NULL,
  counterparty_id BIGINT REFERENCES users ON DELETE SET NULL,
  status TEXT NOT NULL,
  expiry_reason TEXT,
  created_at BIGINT NOT NULL,
  resolved_at BIGINT,
  -- The rest is written on confirmation.
  is_counted INTEGER NOT NULL DEFAULT 0,
  -- The id of the pair's first confirmed deal. It tells partners apart after their accounts are gone.
  pair_id BIGINT,
  pair_counts_again_at BIGINT,
  owner_score_before INTEGER,
  owner_score_after INTEGER,
  counterparty_score_before INTEGER,
  counterparty_score_after INTEGER
);
CREATE INDEX completions_by_order ON completions (order_id, id);
CREATE INDEX completions_by_owner ON completions (owner_id, status, id);
CREATE INDEX completions_by_counterparty ON completions (counterparty_id, status, id);
CREATE INDEX completions_by_pair ON completions (owner_id, counterparty_id) WHERE status = 'confirmed';
CREATE UNIQUE INDEX completions_live ON completions (order_id) WHERE status = 'requested';
CREATE INDEX completions_waiting ON completions (created_at) WHERE status = 'requested';

-- The 30-day periods since sign-up in which a user made a signed-in request.
CREATE TABLE active_periods (
  user_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  ends_at BIGINT NOT NULL,
  PRIMARY KEY (user_id, ends_at)
) {{keyOnly}};
