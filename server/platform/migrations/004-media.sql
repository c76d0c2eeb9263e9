CREATE TABLE photos (
  name TEXT PRIMARY KEY,
  -- A row with no owner stays only until its files are removed, so that a crash leaves no file unaccounted for.
  owner_id BIGINT REFERENCES users ON DELETE SET NULL,
  -- When an unattached photo is cleared: null while it is in use, and 0 once its last use has ended.
  clear_at BIGINT
) {{keyOnly}};
CREATE INDEX photos_by_owner ON photos (owner_id);
CREATE INDEX photos_to_clear ON photos (clear_at) WHERE clear_at IS NOT NULL;

CREATE TABLE photo_uses (
  target_type TEXT NOT NULL,
  target_id BIGINT NOT NULL,
  name TEXT NOT NULL REFERENCES photos ON DELETE CASCADE,
  is_hidden INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (target_type, target_id, name)
) {{keyOnly}};
CREATE INDEX photo_uses_by_photo ON photo_uses (name, is_hidden);
