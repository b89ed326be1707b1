/**
 * The busiest write, with its authentication, as one round trip. `$1` is a token hash and `$2` a JSON
 * array of Attempts. Joining with `locked_user` takes the row lock before any sequence value. It
 * returns no row for an invalid token.
 */
export const INSERT_ATTEMPTS_SQL = `
  WITH locked_user AS (
    SELECT id, reset_at FROM users
    WHERE id = (SELECT user_id FROM tokens WHERE hash = $1)
    FOR NO KEY UPDATE
  ), inserted AS (
    INSERT INTO attempts
      (user_id, id, item_id, item_type, is_correct, chosen_index, answered_at, local_date)
    SELECT locked_user.id, attempt.*
    FROM locked_user, json_to_recordset($2) AS attempt(
      id uuid, "itemId" text, "itemType" text, "isCorrect" boolean, "chosenIndex" integer,
      "answeredAt" timestamptz, "localDate" date)
    WHERE attempt."answeredAt" > coalesce(locked_user.reset_at, '-infinity')
    ON CONFLICT DO NOTHING
  )
  SELECT FROM locked_user`;
