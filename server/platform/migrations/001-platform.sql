-- Instants are milliseconds since 1970, booleans are 0 or 1, and lists are JSON text: both engines agree on those.

CREATE TABLE signals (
  id {{id}},
  channel TEXT NOT NULL,
  payload TEXT NOT NULL
);
