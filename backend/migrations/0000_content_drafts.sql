-- The editor's tables. Learners see none of this until it is published.

CREATE DOMAIN content_id AS text COLLATE "C"
  CONSTRAINT content_id_format CHECK (VALUE ~ '^[A-Za-z0-9][A-Za-z0-9_.-]{0,119}$');

CREATE FUNCTION is_blank(value text) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN value !~ '[^\s\u00a0\u3000]';

CREATE DOMAIN content_text AS text CONSTRAINT text_not_blank CHECK (NOT is_blank(VALUE));

CREATE FUNCTION are_valid_choices(choices text[]) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN array_ndims(choices) = 1 AND cardinality(choices) =
    (SELECT count(DISTINCT choice) FROM unnest(choices) AS choice WHERE NOT is_blank(choice));

CREATE FUNCTION are_valid_exam_sections(sections jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN sections = jsonb_path_query_array(sections, '$[*] ? (
    @.name like_regex "\\S"
    && @.number > 0 && @.number.floor() == @.number
    && @.questionCount > 0 && @.questionCount.floor() == @.questionCount
    && @.points > 0 && @.points.floor() == @.points
    && (!exists(@.choiceGroup) || @.choiceGroup == null || @.choiceGroup.floor() == @.choiceGroup))');

CREATE TABLE images (
  name text PRIMARY KEY
    CONSTRAINT images_name_format CHECK (name ~ '^[A-Za-z0-9][A-Za-z0-9_.-]{0,159}\.png$'),
  data bytea NOT NULL
    CONSTRAINT images_data_is_png CHECK (substring(data FOR 8) = '\x89504e470d0a1a0a')
    CONSTRAINT images_data_at_most_1_mib CHECK (length(data) <= 1048576)
);

-- Phones and CDNs keep an image under its name without revalidating it.
CREATE FUNCTION reject_image_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'images_are_immutable: insert a new name instead of changing "%"', OLD.name;
END $$;

CREATE TRIGGER images_are_immutable BEFORE UPDATE OR DELETE ON images
  FOR EACH ROW EXECUTE FUNCTION reject_image_change();

CREATE TABLE subjects (
  id content_id PRIMARY KEY,
  name content_text NOT NULL,
  plan text NOT NULL CONSTRAINT subjects_plan_known CHECK (plan IN ('exam', 'foundation')),
  sort_order integer NOT NULL,
  is_active boolean NOT NULL DEFAULT true,
  scope_name content_text,
  icon text NOT NULL DEFAULT 'book',
  color text NOT NULL DEFAULT 'indigo' CONSTRAINT subjects_color_known
    CHECK (color IN ('indigo', 'blue', 'teal', 'green', 'amber', 'pink', 'red')),
  requirement text CONSTRAINT subjects_requirement_known
    CHECK (requirement IN ('required', 'integratedScience', 'basicScience')),
  app_store_url text CONSTRAINT subjects_app_store_url_is_https CHECK (app_store_url ^@ 'https://'),
  play_store_url text
    CONSTRAINT subjects_play_store_url_is_https CHECK (play_store_url ^@ 'https://'),
  exam_sections jsonb NOT NULL DEFAULT '[]'
    CONSTRAINT subjects_exam_sections_valid CHECK (are_valid_exam_sections(exam_sections))
);

CREATE TABLE topics (
  id content_id PRIMARY KEY,
  subject_id content_id NOT NULL REFERENCES subjects,
  name content_text NOT NULL,
  level text NOT NULL CONSTRAINT topics_level_known CHECK (level IN ('exam', 'review', 'extra')),
  sort_order integer NOT NULL,
  is_active boolean NOT NULL DEFAULT true,
  group_name content_text,
  exam_sections integer[] NOT NULL DEFAULT '{}'
    CONSTRAINT topics_exam_sections_have_no_null CHECK (array_position(exam_sections, NULL) IS NULL)
);

CREATE TABLE passages (
  id content_id PRIMARY KEY,
  body content_text NOT NULL
);

CREATE TABLE questions (
  id content_id PRIMARY KEY,
  topic_id content_id NOT NULL REFERENCES topics,
  -- Equal values are ordered by id, so the default puts a new question last.
  sort_order integer NOT NULL DEFAULT 10000,
  format text NOT NULL DEFAULT 'quick'
    CONSTRAINT questions_format_known CHECK (format IN ('exam', 'quick')),
  stem text NOT NULL CONSTRAINT questions_stem_not_blank CHECK (NOT is_blank(stem)),
  choices text[] NOT NULL
    CONSTRAINT questions_choice_count_2_to_5 CHECK (cardinality(choices) BETWEEN 2 AND 5)
    CONSTRAINT questions_choices_distinct_and_not_blank CHECK (are_valid_choices(choices)),
  correct_index integer NOT NULL,
  has_fixed_order boolean NOT NULL DEFAULT false,
  explanation text NOT NULL
    CONSTRAINT questions_explanation_not_blank CHECK (NOT is_blank(explanation)),
  passage_id content_id REFERENCES passages,
  image_name text REFERENCES images,
  image_alt content_text,
  CONSTRAINT questions_correct_index_in_choices
    CHECK (correct_index BETWEEN 0 AND cardinality(choices) - 1),
  CONSTRAINT questions_image_has_alt CHECK ((image_name IS NULL) = (image_alt IS NULL))
);

CREATE TABLE words (
  id content_id PRIMARY KEY,
  subject_id content_id NOT NULL REFERENCES subjects,
  headword content_text NOT NULL,
  meaning content_text NOT NULL,
  example content_text NOT NULL,
  example_translation content_text NOT NULL,
  day_index integer NOT NULL CONSTRAINT words_day_index_1_to_12 CHECK (day_index BETWEEN 1 AND 12),
  order_in_day integer NOT NULL
    CONSTRAINT words_order_in_day_1_to_100 CHECK (order_in_day BETWEEN 1 AND 100)
);

CREATE TABLE textbook_pages (
  id content_id PRIMARY KEY,
  subject_id content_id NOT NULL REFERENCES subjects,
  chapter content_text NOT NULL,
  title content_text NOT NULL,
  sort_order integer NOT NULL,
  body content_text NOT NULL,
  practice_topic_id content_id REFERENCES topics
);

CREATE TABLE exam_sittings (
  id content_id PRIMARY KEY,
  name content_text NOT NULL,
  date date NOT NULL,
  application_start_date date NOT NULL,
  application_end_date date NOT NULL,
  is_confirmed boolean NOT NULL DEFAULT false,
  CONSTRAINT exam_sittings_dates_in_order
    CHECK (application_start_date <= application_end_date AND application_end_date < date)
);
