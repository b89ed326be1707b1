-- Inserting a content_versions row copies the drafts that differ into published_content.

CREATE FUNCTION list_inline_image_names(markup text) RETURNS SETOF text LANGUAGE sql IMMUTABLE
BEGIN ATOMIC
  SELECT parts[1]
  FROM regexp_matches(markup, '^(?:> )?!\[[^\]]*\]\(([^()]+)\)\s*$', 'gn') AS parts;
END;

-- Every draft row in the API's wire format.
CREATE VIEW draft_content (id, kind, data) AS
  SELECT id, 'subjects', jsonb_build_object(
    'id', id, 'name', name, 'plan', plan, 'sortOrder', sort_order, 'isActive', is_active,
    'scopeName', scope_name, 'icon', icon, 'color', color, 'requirement', requirement,
    'appStoreUrl', app_store_url, 'playStoreUrl', play_store_url, 'examSections', exam_sections)
  FROM subjects
  UNION ALL
  SELECT id, 'topics', jsonb_build_object(
    'id', id, 'subjectId', subject_id, 'name', name, 'level', level, 'sortOrder', sort_order,
    'isActive', is_active, 'groupName', group_name, 'examSections', exam_sections)
  FROM topics
  UNION ALL
  SELECT id, 'passages', jsonb_build_object('id', id, 'body', body) FROM passages
  UNION ALL
  SELECT id, 'questions', jsonb_build_object(
    'id', id, 'topicId', topic_id, 'sortOrder', sort_order, 'format', format, 'stem', stem,
    'choices', choices, 'correctIndex', correct_index, 'hasFixedOrder', has_fixed_order,
    'explanation', explanation, 'passageId', passage_id,
    'imageUrl', '/content/images/' || image_name, 'imageAlt', image_alt)
  FROM questions
  UNION ALL
  SELECT id, 'words', jsonb_build_object(
    'id', id, 'subjectId', subject_id, 'headword', headword, 'meaning', meaning,
    'example', example, 'exampleTranslation', example_translation, 'dayIndex', day_index,
    'orderInDay', order_in_day)
  FROM words
  UNION ALL
  SELECT id, 'textbookPages', jsonb_build_object(
    'id', id, 'subjectId', subject_id, 'chapter', chapter, 'title', title, 'order', sort_order,
    'body', body, 'practiceTopicId', practice_topic_id,
    'imageUrls', ARRAY(SELECT '/content/images/' || list_inline_image_names(body)))
  FROM textbook_pages
  UNION ALL
  SELECT id, 'examSittings', jsonb_build_object(
    'id', id, 'name', name, 'date', date, 'applicationStartDate', application_start_date,
    'applicationEndDate', application_end_date, 'isConfirmed', is_confirmed)
  FROM exam_sittings;

CREATE TABLE content_versions (
  version integer PRIMARY KEY,
  release_id uuid NOT NULL DEFAULT gen_random_uuid(),
  published_at timestamptz NOT NULL DEFAULT now(),
  note text
);

CREATE TABLE published_content (
  id text COLLATE "C" PRIMARY KEY,
  kind text NOT NULL,
  -- NULL is the tombstone of a removed row.
  data jsonb,
  version integer NOT NULL REFERENCES content_versions
);

CREATE INDEX published_content_version ON published_content (version);

-- Each row as content:import last wrote it. A draft that differs was changed by the editor.
CREATE TABLE imported_content (
  id text PRIMARY KEY,
  kind text NOT NULL,
  data jsonb NOT NULL
);

CREATE FUNCTION validate_release() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  latest_version integer;
  invalid_row record;
BEGIN
  -- Serializes publishers, so that versions commit in order. Readers are not blocked.
  LOCK TABLE published_content IN EXCLUSIVE MODE;

  SELECT coalesce(max(version), 0) INTO latest_version FROM content_versions;
  NEW.version := coalesce(NEW.version, latest_version + 1);
  IF NEW.version <= latest_version THEN
    RAISE EXCEPTION 'content_version_increases: version must be above %, received %',
      latest_version, NEW.version;
  END IF;

  SELECT id INTO invalid_row FROM draft_content GROUP BY id HAVING count(*) > 1;
  IF FOUND THEN
    RAISE EXCEPTION 'content_ids_are_unique: id "%" is in more than one table', invalid_row.id;
  END IF;

  SELECT texts.id, image_name INTO invalid_row
  FROM (
    SELECT id, body::text FROM textbook_pages
    UNION ALL SELECT id, body FROM passages
    UNION ALL SELECT id, stem || E'\n' || explanation FROM questions
  ) AS texts, list_inline_image_names(texts.body) AS image_name
  WHERE image_name NOT IN (SELECT name FROM images);
  IF FOUND THEN
    RAISE EXCEPTION 'inline_images_exist: image "%" is not in images (id=%)',
      invalid_row.image_name, invalid_row.id;
  END IF;

  RETURN NEW;
END $$;

CREATE FUNCTION publish_release() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO published_content AS published (id, kind, data, version)
  SELECT id, kind, data, NEW.version FROM draft_content
  ON CONFLICT (id) DO UPDATE
    SET kind = excluded.kind, data = excluded.data, version = excluded.version
    WHERE published.data IS DISTINCT FROM excluded.data;

  UPDATE published_content SET data = NULL, version = NEW.version
  WHERE data IS NOT NULL
    AND id IN (SELECT id FROM published_content EXCEPT SELECT id FROM draft_content);

  RETURN NULL;
END $$;

CREATE TRIGGER validate_release BEFORE INSERT ON content_versions
  FOR EACH ROW EXECUTE FUNCTION validate_release();

CREATE TRIGGER publish_release AFTER INSERT ON content_versions
  FOR EACH ROW EXECUTE FUNCTION publish_release();
