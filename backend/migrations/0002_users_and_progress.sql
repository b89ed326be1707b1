CREATE TABLE users (
  id uuid PRIMARY KEY,
  login_id text UNIQUE,
  password_hash text,
  recovery_code_hash text,
  reset_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT users_credential_is_whole
    CHECK (num_nulls(login_id, password_hash, recovery_code_hash) IN (0, 3))
);

CREATE TABLE tokens (
  hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX tokens_user_id ON tokens (user_id);

CREATE TABLE credential_failures (
  key text PRIMARY KEY,
  failure_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX credential_failures_expires_at ON credential_failures (expires_at);

-- The pull cursor. A writer locks the user's row before it takes values, so one user's rows
-- commit in sequence order and a cursor skips none.
CREATE SEQUENCE progress_sequence;

-- item_id has no foreign key: a removed question keeps its Attempts.
CREATE TABLE attempts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence bigint NOT NULL DEFAULT nextval('progress_sequence'),
  item_id text NOT NULL,
  item_type text NOT NULL CHECK (item_type IN ('question', 'word')),
  is_correct boolean NOT NULL,
  chosen_index integer,
  answered_at timestamptz NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE INDEX attempts_cursor ON attempts (user_id, sequence);

CREATE TABLE item_states (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id text NOT NULL,
  sequence bigint NOT NULL DEFAULT nextval('progress_sequence'),
  last_correct boolean,
  correct_count integer NOT NULL,
  wrong_count integer NOT NULL,
  bookmarked boolean NOT NULL,
  bookmark_updated_at timestamptz,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, item_id)
);

CREATE INDEX item_states_cursor ON item_states (user_id, sequence);

CREATE TABLE mock_results (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence bigint NOT NULL DEFAULT nextval('progress_sequence'),
  subject_id text NOT NULL,
  score integer NOT NULL CHECK (score BETWEEN 0 AND 100),
  is_half_length boolean NOT NULL,
  submitted_at timestamptz NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE feedback (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  category text NOT NULL CHECK (category IN ('bug', 'opinion', 'subjectRequest')),
  message text NOT NULL CHECK (char_length(message) BETWEEN 1 AND 1000),
  subject_name text,
  item_id text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
