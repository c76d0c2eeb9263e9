CREATE TABLE posts (
  id {{id}},
  author_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  status TEXT NOT NULL,
  text TEXT NOT NULL,
  photos TEXT NOT NULL DEFAULT '[]',
  crop_id TEXT,
  is_news INTEGER NOT NULL DEFAULT 0,
  like_count INTEGER NOT NULL DEFAULT 0,
  comment_count INTEGER NOT NULL DEFAULT 0,
  created_at BIGINT NOT NULL
);
CREATE INDEX posts_by_author ON posts (author_id, id);
CREATE INDEX posts_by_crop ON posts (crop_id, id) WHERE crop_id IS NOT NULL;
CREATE INDEX news ON posts (id) WHERE is_news = 1 AND status = 'visible';
CREATE INDEX news_by_author ON posts (author_id, id) WHERE is_news = 1 AND status = 'visible';
CREATE INDEX news_by_crop ON posts (crop_id, id) WHERE is_news = 1 AND status = 'visible';

CREATE TABLE comments (
  id {{id}},
  target_type TEXT NOT NULL,
  target_id BIGINT NOT NULL,
  author_id BIGINT REFERENCES users ON DELETE SET NULL,
  status TEXT NOT NULL DEFAULT 'visible',
  text TEXT NOT NULL,
  created_at BIGINT NOT NULL
);
CREATE INDEX comments_by_target ON comments (target_type, target_id, id);
CREATE INDEX comments_by_author ON comments (author_id);

CREATE TABLE likes (
  post_id BIGINT NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
) {{keyOnly}};
CREATE INDEX likes_by_user ON likes (user_id);

CREATE TABLE follows (
  follower_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id BIGINT NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (follower_id, followee_id)
) {{keyOnly}};
CREATE INDEX follows_by_followee ON follows (followee_id, follower_id);
