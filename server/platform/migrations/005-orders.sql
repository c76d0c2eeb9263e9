CREATE TABLE orders (
  id {{id}},
  owner_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  kind TEXT NOT NULL,
  status TEXT NOT NULL,
  -- While a moderator hides the order: the status that it returns to.
  status_before_hiding TEXT,
  title TEXT NOT NULL,
  crop_id TEXT,
  quantity DOUBLE PRECISION,
  unit TEXT,
  pack_kg DOUBLE PRECISION,
  price_cents BIGINT,
  price_unit TEXT,
  pay_rate_cents BIGINT,
  start_date TEXT,
  province TEXT NOT NULL,
  canton TEXT NOT NULL,
  photos TEXT NOT NULL DEFAULT '[]',
  description TEXT NOT NULL DEFAULT '',
  contact_phone TEXT NOT NULL,
  comment_count INTEGER NOT NULL DEFAULT 0,
  created_at BIGINT NOT NULL,
  expires_at BIGINT NOT NULL
);
CREATE INDEX orders_by_owner ON orders (owner_id, id);

CREATE TABLE contacts (
  order_id BIGINT NOT NULL REFERENCES orders ON DELETE CASCADE,
  user_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at BIGINT NOT NULL,
  PRIMARY KEY (order_id, user_id)
) {{keyOnly}};
CREATE INDEX contacts_by_user ON contacts (user_id);
