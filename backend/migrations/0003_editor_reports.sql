CREATE VIEW question_reports AS
  SELECT
    feedback.item_id,
    questions.stem,
    count(*) AS report_count,
    max(feedback.created_at) AS last_reported_at,
    array_agg(feedback.message ORDER BY feedback.created_at DESC) AS messages
  FROM feedback
  LEFT JOIN questions ON questions.id = feedback.item_id
  WHERE feedback.item_id IS NOT NULL
  GROUP BY feedback.item_id, questions.stem;

CREATE VIEW question_wrong_rates AS
  SELECT
    questions.id AS question_id,
    questions.topic_id,
    questions.stem,
    count(*) AS attempt_count,
    round(100.0 * count(*) FILTER (WHERE NOT attempts.is_correct) / count(*), 1) AS wrong_percent,
    mode() WITHIN GROUP (ORDER BY attempts.chosen_index) FILTER (WHERE NOT attempts.is_correct)
      AS most_chosen_wrong_index
  FROM questions
  JOIN attempts ON attempts.item_id = questions.id
  GROUP BY questions.id;
