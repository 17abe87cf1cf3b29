-- The change log's 'recruiter' topic tells event streams what to refresh. An entry reads
-- "recruiter subject id", without the id when a statement changed many. The arguments are the
-- subject and the column that holds the id.
CREATE FUNCTION log_recruiter_changes() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  size bigint := (SELECT count(*) FROM (SELECT FROM changed LIMIT 21) AS some_rows);
BEGIN
  IF size > 0 THEN
    PERFORM log_change('recruiter', ARRAY(
      SELECT DISTINCT concat_ws(' ', recruiter_id, TG_ARGV[0], CASE WHEN size <= 20 THEN to_jsonb(changed) ->> TG_ARGV[1] END)
      FROM changed));
  END IF;
  RETURN NULL;
END $$;

DO $$
DECLARE
  source record;
  event text;
BEGIN
  FOR source IN SELECT * FROM (VALUES
    ('projects', 'projects', 'id'), ('calls', 'calls', 'id'), ('candidates', 'candidates', 'id'),
    ('applications', 'applications', 'id'), ('invites', 'invites', 'id'), ('slots', 'slots', 'id'),
    ('shortlist_entries', 'shortlist', 'id'), ('shortlist_calls', 'shortlist', 'entry_id'),
    ('requests', 'requests', 'id'),
    ('review_links', 'review-links', 'id'), ('votes', 'candidates', 'candidate_id'),
    ('threads', 'threads', 'id'), ('notifications', 'notifications', 'id')
  ) AS sources (name, subject, id) LOOP
    FOREACH event IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
      EXECUTE format(
        'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s TABLE AS changed
         FOR EACH STATEMENT EXECUTE FUNCTION log_recruiter_changes(%L, %L)',
        source.name || '_log_' || event, event, source.name, CASE event WHEN 'delete' THEN 'OLD' ELSE 'NEW' END,
        source.subject, source.id);
    END LOOP;
  END LOOP;
END $$;

-- With no subject, a stream only checks that its session still stands.
CREATE TRIGGER sessions_log_delete AFTER DELETE ON sessions REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION log_recruiter_changes();

CREATE FUNCTION log_artists_recruiters() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM log_change('recruiter', ARRAY(
    SELECT DISTINCT concat_ws(' ', recruiter_id, 'artists', OLD.id) FROM encounters WHERE artist_id = OLD.id));
  RETURN NULL;
END $$;

CREATE TRIGGER artists_log_visibility AFTER UPDATE OF visible ON artists FOR EACH ROW
WHEN (OLD.visible <> NEW.visible) EXECUTE FUNCTION log_artists_recruiters();

CREATE TRIGGER artists_log_removal AFTER DELETE ON artists FOR EACH ROW
WHEN (OLD.visible) EXECUTE FUNCTION log_artists_recruiters();
