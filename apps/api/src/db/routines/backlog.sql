-- Every record between a recruiter and an artist, and when it began.
CREATE VIEW encounters (recruiter_id, artist_id, at) AS
SELECT recruiter_id, artist_id, since FROM candidates WHERE stage IS NOT NULL
UNION ALL SELECT recruiter_id, artist_id, created_at FROM applications
UNION ALL SELECT recruiter_id, artist_id, added_at FROM shortlist_entries
UNION ALL SELECT recruiter_id, artist_id, sent_at FROM invites
UNION ALL SELECT recruiter_id, artist_id, sent_at FROM requests
UNION ALL SELECT recruiter_id, artist_id, created_at FROM slots
UNION ALL SELECT recruiter_id, artist_id, last_message_at FROM threads;

-- These triggers only note what changed. They take no lock that another writer could wait for, and
-- the API derives the sort keys and the finder's words from the notes before it reads either.
-- The arguments are a kind, the query that gives (recruiter_id, id) from the changed rows, and so on.
CREATE FUNCTION add_to_backlog() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM changed) THEN
    RETURN NULL;
  END IF;
  FOR pair IN 0..TG_NARGS - 1 BY 2 LOOP
    -- The join leaves out a recruiter who is being erased.
    EXECUTE format(
      'INSERT INTO dashboard_backlog (recruiter_id, kind, ref_id)
       SELECT DISTINCT recruiters.id, $1, ref_id FROM (%s) AS refs (recruiter_id, ref_id)
       JOIN recruiters ON recruiters.id = recruiter_id', TG_ARGV[pair + 1]) USING TG_ARGV[pair];
  END LOOP;
  RETURN NULL;
END $$;

DO $$
DECLARE
  person CONSTANT text[] := ARRAY['person', 'SELECT recruiter_id, artist_id FROM changed'];
  itself CONSTANT text := 'SELECT recruiter_id, id FROM changed';
  cover_notes CONSTANT text[] := ARRAY['application', itself || ' WHERE cover_note <> '''''];
  every CONSTANT text[] := ARRAY['insert', 'update', 'delete'];
  source record;
  event text;
BEGIN
  FOR source IN SELECT * FROM (VALUES
    ('candidates', person, '{insert}'::text[]),
    ('candidates', person || ARRAY['candidate', itself || ' WHERE note <> '''''], '{delete}'),
    ('applications', cover_notes, '{insert}'), ('applications', person || cover_notes, '{delete}'),
    ('invites', person || ARRAY['invite', itself], '{insert, delete}'),
    ('slots', person || ARRAY['slot', itself], '{insert, delete}'), ('threads', person, every),
    ('requests', person, '{insert, delete}'),
    ('shortlist_entries', person || ARRAY['note', itself], every),
    ('messages', ARRAY['thread', 'SELECT recruiter_id, thread_id FROM changed'], every),
    ('projects', ARRAY['project', itself], every)
  ) AS sources (name, arguments, events) LOOP
    FOREACH event IN ARRAY source.events LOOP
      EXECUTE format(
        'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s TABLE AS changed
         FOR EACH STATEMENT EXECUTE FUNCTION add_to_backlog(%s)',
        source.name || '_backlog_' || event, event, source.name,
        CASE event WHEN 'delete' THEN 'OLD' ELSE 'NEW' END,
        (SELECT string_agg(quote_literal(argument), ', ') FROM unnest(source.arguments) AS argument));
    END LOOP;
  END LOOP;
END $$;

CREATE FUNCTION add_row_to_backlog() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO dashboard_backlog (recruiter_id, kind, ref_id)
  SELECT id, TG_ARGV[0], coalesce(NEW.id, OLD.id) FROM recruiters
  WHERE id = coalesce(NEW.recruiter_id, OLD.recruiter_id);
  RETURN NULL;
END $$;

CREATE TRIGGER calls_backlog AFTER INSERT OR UPDATE OF title, description, city OR DELETE ON calls
FOR EACH ROW EXECUTE FUNCTION add_row_to_backlog('call');

CREATE TRIGGER candidates_backlog AFTER UPDATE OF note ON candidates FOR EACH ROW
WHEN (OLD.note <> NEW.note) EXECUTE FUNCTION add_row_to_backlog('candidate');

CREATE TRIGGER applications_backlog AFTER UPDATE OF cover_note ON applications
FOR EACH ROW EXECUTE FUNCTION add_row_to_backlog('application');

CREATE TRIGGER invites_backlog AFTER UPDATE OF message ON invites
FOR EACH ROW EXECUTE FUNCTION add_row_to_backlog('invite');

CREATE TRIGGER slots_backlog AFTER UPDATE OF start, place, instructions, notes ON slots
FOR EACH ROW EXECUTE FUNCTION add_row_to_backlog('slot');

-- A 'cast' is everyone who is up for a call.
CREATE TRIGGER calls_backlog_moved AFTER UPDATE OF lat, lng, mode ON calls FOR EACH ROW
WHEN ((OLD.lat, OLD.lng, OLD.mode) <> (NEW.lat, NEW.lng, NEW.mode)) EXECUTE FUNCTION add_row_to_backlog('cast');

-- The business is where distances are measured from when there is no call, or it is remote.
CREATE FUNCTION add_business_to_backlog() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (OLD.lat, OLD.lng) IS DISTINCT FROM (NEW.lat, NEW.lng) THEN
    INSERT INTO dashboard_backlog (recruiter_id, kind, ref_id)
    SELECT recruiter_id, 'cast', id FROM calls WHERE recruiter_id = NEW.recruiter_id AND mode = 'remote'
    UNION ALL
    SELECT recruiter_id, 'person', artist_id FROM shortlist_entries WHERE recruiter_id = NEW.recruiter_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER business_profiles_backlog AFTER INSERT OR UPDATE OF lat, lng ON business_profiles
FOR EACH ROW EXECUTE FUNCTION add_business_to_backlog();

CREATE FUNCTION add_artist_to_backlog() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    -- A deleted artist's id can come back.
    INSERT INTO artist_backlog SELECT DISTINCT id FROM added JOIN finder_entries ON ref_id = id;
  ELSE
    INSERT INTO artist_backlog VALUES (OLD.id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER artists_backlog_insert AFTER INSERT ON artists REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION add_artist_to_backlog();

CREATE TRIGGER artists_backlog_update AFTER UPDATE ON artists FOR EACH ROW
WHEN ((OLD.stage_name, OLD.lat, OLD.lng, OLD.visible) <> (NEW.stage_name, NEW.lat, NEW.lng, NEW.visible))
EXECUTE FUNCTION add_artist_to_backlog();

CREATE TRIGGER artists_backlog_delete AFTER DELETE ON artists
FOR EACH ROW EXECUTE FUNCTION add_artist_to_backlog();
