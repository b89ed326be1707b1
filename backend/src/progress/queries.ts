/**
 * The busiest write, as one round trip. `$1` is the user id and `$2` a JSON array of Attempts.
 * Joining with `locked_user` takes the row lock before any sequence value.
 */
export const INSERT_ATTEMPTS_SQL = `
  WITH locked_user AS (SELECT id, reset_at FROM users WHERE id = $1 FOR NO KEY UPDATE)
  INSERT INTO attempts
    (user_id, id, item_id, item_type, is_correct, chosen_index, answered_at, local_date)
  SELECT locked_user.id, attempt.*
  FROM locked_user, json_to_recordset($2) AS attempt(
    id uuid, "itemId" text, "itemType" text, "isCorrect" boolean, "chosenIndex" integer,
    "answeredAt" timestamptz, "localDate" date)
  WHERE attempt."answeredAt" > coalesce(locked_user.reset_at, '-infinity')
  ON CONFLICT DO NOTHING`;
