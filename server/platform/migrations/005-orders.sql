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
  -- The optional pin, rounded to 0.01°.
  lat DOUBLE PRECISION,
  lng DOUBLE PRECISION,
  photos TEXT NOT NULL DEFAULT '[]',
  description TEXT NOT NULL DEFAULT '',
  contact_phone TEXT NOT NULL,
  comment_count INTEGER NOT NULL DEFAULT 0,
  created_at BIGINT NOT NULL,
  expires_at BIGINT NOT NULL,
  is_warned INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX orders_by_owner ON orders (owner_id, id);
CREATE INDEX open_orders ON orders (id) WHERE status = 'open';
CREATE INDEX open_orders_by_crop ON orders (crop_id, id) WHERE status = 'open';
CREATE INDEX open_orders_by_expiry ON orders (is_warned, expires_at) WHERE status = 'open';

-- What search knows of each order. A change replaces the order's row with one of a higher id, so a process brings
-- its index up to date by reading on from the last id that it saw. A row with no terms says that the order has left.
CREATE TABLE listings (
  id {{id}},
  order_id BIGINT NOT NULL UNIQUE,
  expires_at BIGINT NOT NULL,
  terms TEXT,
  canton TEXT,
  kg DOUBLE PRECISION,
  lat DOUBLE PRECISION,
  lng DOUBLE PRECISION
);
CREATE INDEX listings_by_expiry ON listings (expires_at);

CREATE TABLE contacts (
  order_id BIGINT NOT NULL REFERENCES orders ON DELETE CASCADE,
  user_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at BIGINT NOT NULL,
  -- The last time that it counted toward a day's limit.
  counted_at BIGINT NOT NULL DEFAULT 0,
  PRIMARY KEY (order_id, user_id)
) {{keyOnly}};
CREATE INDEX contacts_by_user ON contacts (user_id);
