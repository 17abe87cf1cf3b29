-- The casting workflow's rules and side effects live here, so that they hold whichever program
-- writes the row.
CREATE FUNCTION refuse(code text, sentence text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION USING ERRCODE = 'CB409', MESSAGE = sentence, HINT = code;
END $$;

-- Projects and calls
CREATE FUNCTION guard_project() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (TG_OP = 'DELETE' OR NEW.status <> 'active')
    AND EXISTS (SELECT FROM calls WHERE project_id = OLD.id AND status = 'published' AND closes_at > app_now())
    AND EXISTS (SELECT FROM recruiters WHERE id = OLD.recruiter_id)
  THEN
    PERFORM refuse('project_has_published_call', 'This project has a published call. Close the call first.');
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;

CREATE TRIGGER projects_guard BEFORE UPDATE OF status OR DELETE ON projects
FOR EACH ROW EXECUTE FUNCTION guard_project();

CREATE FUNCTION guard_call() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was text := CASE WHEN OLD.status = 'published' AND OLD.closes_at <= app_now() THEN 'closed' ELSE OLD.status END;
BEGIN
  -- For a program that moves the deadline alone. The API works out both.
  IF NEW.deadline <> OLD.deadline AND NEW.closes_at = OLD.closes_at THEN
    NEW.closes_at := (NEW.deadline + 1)::timestamp AT TIME ZONE NEW.time_zone;
  END IF;
  IF was = 'closed' AND NEW.status = OLD.status THEN
    NEW.status := 'closed';
  END IF;
  IF NEW.status <> was AND (was, NEW.status) NOT IN (('draft', 'published'), ('published', 'closed')) THEN
    PERFORM refuse('wrong_state', CASE was
      WHEN 'draft' THEN 'This call is still a draft, so there is nothing to close.'
      WHEN 'published' THEN 'A published call cannot become a draft again.'
      ELSE 'A closed call cannot be reopened.' END);
  END IF;
  IF NEW.status = 'published' AND was IS DISTINCT FROM 'published' THEN
    UPDATE projects SET status = 'active', updated_at = app_now()
    WHERE id = NEW.project_id AND status <> 'archived';
    IF NOT FOUND THEN
      PERFORM refuse('project_archived', 'This project is archived. Restore it before publishing a call.');
    END IF;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER calls_guard BEFORE INSERT OR UPDATE OF status, deadline, closes_at ON calls
FOR EACH ROW EXECUTE FUNCTION guard_call();

CREATE FUNCTION follow_call() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status = 'closed' THEN
    UPDATE invites SET status = 'expired' WHERE call_id = NEW.id AND status = 'sent';
  ELSIF NEW.closes_at <> OLD.closes_at THEN
    UPDATE invites SET expires_at = invite_expiry(sent_at, NEW.closes_at)
    WHERE call_id = NEW.id AND status = 'sent' AND expires_at > app_now();
  END IF;
  IF NEW.title <> OLD.title THEN
    UPDATE applications SET call_title = NEW.title WHERE call_id = NEW.id;
    UPDATE invites SET call_title = NEW.title WHERE call_id = NEW.id;
    UPDATE slots SET call_title = NEW.title WHERE call_id = NEW.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER calls_follow AFTER UPDATE OF status, deadline, closes_at, title ON calls
FOR EACH ROW EXECUTE FUNCTION follow_call();

CREATE FUNCTION release_call() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The recruiter is being erased, and every record goes with them.
  IF NOT EXISTS (SELECT FROM recruiters WHERE id = OLD.recruiter_id) THEN
    RETURN OLD;
  END IF;
  IF OLD.status = 'published' AND OLD.closes_at > app_now() THEN
    PERFORM refuse('call_published', 'This call is published. Close it first.');
  END IF;
  UPDATE slots SET status = 'cancelled'
  WHERE call_id = OLD.id AND status IN ('proposed', 'confirmed') AND start > app_now();
  DELETE FROM invites WHERE call_id = OLD.id AND responded_at IS NULL;
  UPDATE invites SET status = 'cancelled' WHERE call_id = OLD.id AND status = 'accepted';
  UPDATE applications SET status = 'withdrawn', call_id = NULL WHERE call_id = OLD.id;
  RETURN OLD;
END $$;

CREATE TRIGGER calls_release BEFORE DELETE ON calls FOR EACH ROW EXECUTE FUNCTION release_call();

-- The lock makes closing the call wait for this transaction, or this check wait for the closing.
CREATE FUNCTION lock_open_call(call_id text) RETURNS calls LANGUAGE plpgsql AS $$
DECLARE
  casting calls;
BEGIN
  SELECT * INTO casting FROM calls WHERE id = call_id FOR NO KEY UPDATE;
  IF casting.status = 'draft' THEN
    PERFORM refuse('call_not_published', 'This call is not published yet.');
  ELSIF NOT FOUND OR casting.status = 'closed' OR casting.closes_at <= app_now() THEN
    PERFORM refuse('call_closed', 'This call is closed.');
  END IF;
  RETURN casting;
END $$;

-- Applications
CREATE FUNCTION admit_application() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  casting calls := lock_open_call(NEW.call_id);
BEGIN
  NEW.recruiter_id := casting.recruiter_id;
  NEW.call_title := casting.title;
  NEW.status_at := NEW.created_at;
  RETURN NEW;
END $$;

CREATE TRIGGER applications_admit BEFORE INSERT ON applications
FOR EACH ROW EXECUTE FUNCTION admit_application();

CREATE FUNCTION count_applications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE calls SET application_count = application_count + CASE TG_OP WHEN 'INSERT' THEN amount ELSE -amount END
  FROM (SELECT call_id, count(*) AS amount FROM changed GROUP BY call_id) AS counted
  WHERE calls.id = counted.call_id;
  RETURN NULL;
END $$;

CREATE TRIGGER applications_count_in AFTER INSERT ON applications REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION count_applications();

CREATE TRIGGER applications_count_out AFTER DELETE ON applications REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION count_applications();

CREATE FUNCTION guard_application() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'withdrawn' THEN
    PERFORM refuse('application_withdrawn', 'This application was withdrawn, so it cannot be changed.');
  ELSIF NEW.status = 'new' THEN
    PERFORM refuse('wrong_state', 'An application cannot become new again.');
  ELSIF NEW.status_at = OLD.status_at THEN
    NEW.status_at := app_now();
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER applications_guard BEFORE UPDATE OF status ON applications FOR EACH ROW
WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION guard_application();

CREATE FUNCTION mirror_shortlisting() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  project text := (SELECT project_id FROM calls WHERE id = NEW.call_id);
  entry text := (SELECT id FROM shortlist_entries WHERE project_id = project AND artist_id = NEW.artist_id);
BEGIN
  IF NEW.status = 'shortlisted' THEN
    IF entry IS NULL THEN
      INSERT INTO shortlist_entries (recruiter_id, project_id, artist_id, made_by_application_id, added_at)
      VALUES (NEW.recruiter_id, project, NEW.artist_id, NEW.id, NEW.status_at) RETURNING id INTO entry;
    END IF;
    INSERT INTO shortlist_calls (entry_id, call_id, linked_at) VALUES (entry, NEW.call_id, NEW.status_at)
    ON CONFLICT DO NOTHING;
  ELSE
    DELETE FROM shortlist_calls WHERE entry_id = entry AND call_id = NEW.call_id;
    DELETE FROM shortlist_entries WHERE id = entry AND made_by_application_id = NEW.id AND note = ''
      AND NOT EXISTS (SELECT FROM shortlist_calls WHERE entry_id = entry);
    UPDATE shortlist_entries SET made_by_application_id = NULL
    WHERE id = entry AND made_by_application_id = NEW.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER applications_shortlist AFTER UPDATE OF status ON applications FOR EACH ROW
WHEN (OLD.status <> NEW.status AND 'shortlisted' IN (OLD.status, NEW.status) AND NEW.status <> 'withdrawn')
EXECUTE FUNCTION mirror_shortlisting();

-- Invites
CREATE FUNCTION invite_expiry(sent_at timestamptz, call_closes_at timestamptz) RETURNS timestamptz
LANGUAGE sql STABLE AS $$ SELECT least(sent_at + interval '336 hours', call_closes_at) $$;

CREATE FUNCTION admit_invite() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  casting calls := lock_open_call(NEW.call_id);
BEGIN
  -- A stale invite would still hold the place of the one open invite.
  IF EXISTS (SELECT FROM invites WHERE call_id = NEW.call_id AND artist_id = NEW.artist_id AND status = 'sent') THEN
    UPDATE invites SET status = 'expired'
    WHERE call_id = NEW.call_id AND artist_id = NEW.artist_id AND status = 'sent' AND expires_at <= app_now();
  END IF;
  NEW.recruiter_id := casting.recruiter_id;
  NEW.call_title := casting.title;
  NEW.expires_at := invite_expiry(NEW.sent_at, casting.closes_at);
  RETURN NEW;
END $$;

CREATE TRIGGER invites_admit BEFORE INSERT ON invites FOR EACH ROW EXECUTE FUNCTION admit_invite();

CREATE FUNCTION guard_invite() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was text := CASE WHEN OLD.status = 'sent' AND OLD.expires_at <= app_now() THEN 'expired' ELSE OLD.status END;
BEGIN
  IF NEW.sent_at <> OLD.sent_at THEN
    NEW.expires_at := invite_expiry(NEW.sent_at, (SELECT closes_at FROM calls WHERE id = NEW.call_id));
  END IF;
  IF NEW.status = OLD.status THEN
    RETURN NEW;
  ELSIF was <> 'sent' AND was <> NEW.status AND (was, NEW.status) <> ('accepted', 'cancelled') THEN
    PERFORM refuse('invite_' || was, CASE was
      WHEN 'expired' THEN 'This invite has expired.'
      ELSE format('This invite was already %s.', was) END);
  ELSIF NEW.status = 'expired' THEN
    NEW.expires_at := least(NEW.expires_at, app_now());
  ELSIF NEW.status IN ('accepted', 'declined') THEN
    NEW.responded_at := coalesce(NEW.responded_at, app_now());
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER invites_guard BEFORE UPDATE OF status, sent_at ON invites
FOR EACH ROW EXECUTE FUNCTION guard_invite();

CREATE FUNCTION settle_invite_slot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status = 'accepted' THEN
    UPDATE slots SET status = 'confirmed', updated_at = NEW.responded_at
    WHERE id = NEW.slot_id AND status = 'proposed' AND start > app_now();
  ELSE
    UPDATE slots SET status = 'cancelled' WHERE id = OLD.slot_id AND status = 'proposed';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER invites_settle_slot AFTER UPDATE OF status ON invites FOR EACH ROW
WHEN (OLD.status <> NEW.status AND NEW.slot_id IS NOT NULL) EXECUTE FUNCTION settle_invite_slot();

CREATE TRIGGER invites_release_slot AFTER DELETE ON invites FOR EACH ROW
WHEN (OLD.status IN ('sent', 'accepted') AND OLD.slot_id IS NOT NULL) EXECUTE FUNCTION settle_invite_slot();

-- Slots
CREATE FUNCTION admit_slot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT recruiter_id, title INTO NEW.recruiter_id, NEW.call_title FROM calls WHERE id = NEW.call_id;
  RETURN NEW;
END $$;

CREATE TRIGGER slots_admit BEFORE INSERT ON slots FOR EACH ROW
WHEN (NEW.call_id IS NOT NULL) EXECUTE FUNCTION admit_slot();

CREATE FUNCTION guard_slot() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  moved boolean := (NEW.start, NEW.duration_min) <> (OLD.start, OLD.duration_min);
  was text := CASE
    WHEN OLD.status = 'confirmed' AND OLD.start + OLD.duration_min * interval '1 minute' <= app_now() THEN 'done'
    WHEN OLD.status = 'proposed' AND EXISTS (
      SELECT FROM invites WHERE slot_id = OLD.id AND status = 'sent' AND expires_at <= app_now()
    ) THEN 'cancelled'
    ELSE OLD.status END;
BEGIN
  IF NOT moved AND NEW.status IN (OLD.status, was) THEN
    RETURN NEW;
  ELSIF was = 'done' THEN
    PERFORM refuse('slot_done', 'This slot has already taken place.');
  ELSIF was = 'cancelled' THEN
    PERFORM refuse('slot_cancelled', 'This slot was cancelled.');
  ELSIF NEW.status = 'cancelled' THEN
    NULL;
  ELSIF NEW.call_id IS NULL THEN
    PERFORM refuse('call_deleted', 'The call for this slot was deleted.');
  ELSIF moved THEN
    NEW.status := 'proposed';
  ELSIF was = 'declined' THEN
    PERFORM refuse('slot_declined', 'This slot was declined. It needs a new time.');
  ELSIF NEW.status IN ('confirmed', 'declined') AND OLD.start <= app_now() THEN
    PERFORM refuse('slot_started', 'The time of this slot has passed.');
  END IF;
  -- A slot that another record's trigger releases keeps its time.
  IF NEW.updated_at = OLD.updated_at AND pg_trigger_depth() = 1 THEN
    NEW.updated_at := app_now();
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER slots_guard BEFORE UPDATE OF status, start, duration_min ON slots
FOR EACH ROW EXECUTE FUNCTION guard_slot();

CREATE FUNCTION tell_artist_of_slot() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  zone text := coalesce((SELECT time_zone FROM calls WHERE id = OLD.call_id), 'UTC');
  zone_name text := coalesce((SELECT city || ' time' FROM calls WHERE id = OLD.call_id), 'UTC');
  moment CONSTANT text := 'Dy FMDD Mon YYYY "at" HH24:MI';
  news text;
  thread text;
BEGIN
  IF OLD.start + OLD.duration_min * interval '1 minute' <= app_now()
    OR NOT EXISTS (SELECT FROM recruiters WHERE id = OLD.recruiter_id)
  THEN
    RETURN NULL;
  ELSIF TG_OP = 'DELETE' OR NEW.status = 'cancelled' THEN
    news := 'has been cancelled.';
  ELSIF (NEW.start, NEW.duration_min) <> (OLD.start, OLD.duration_min) THEN
    news := format('has been moved to %s, for %s minutes. Please confirm the new time.',
      to_char(NEW.start AT TIME ZONE zone, moment), NEW.duration_min);
  ELSIF (NEW.place, NEW.video_link) IS DISTINCT FROM (OLD.place, OLD.video_link) THEN
    news := 'has a new place: ' || coalesce(nullif(concat_ws(', ', NEW.place, NEW.video_link), ''), 'to be announced');
  ELSE
    RETURN NULL;
  END IF;
  INSERT INTO threads (recruiter_id, artist_id) VALUES (OLD.recruiter_id, OLD.artist_id) ON CONFLICT DO NOTHING;
  SELECT id INTO thread FROM threads WHERE recruiter_id = OLD.recruiter_id AND artist_id = OLD.artist_id;
  INSERT INTO messages (thread_id, sender_role, body) VALUES (thread, 'recruiter', format(
    'Your %s for %s on %s (%s) %s', OLD.type, OLD.call_title, to_char(OLD.start AT TIME ZONE zone, moment), zone_name, news));
  RETURN NULL;
END $$;

CREATE TRIGGER slots_tell_artist AFTER UPDATE OF status, start, duration_min, place, video_link OR DELETE ON slots
FOR EACH ROW WHEN (OLD.status = 'confirmed') EXECUTE FUNCTION tell_artist_of_slot();

-- Messages
CREATE FUNCTION admit_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.recruiter_id := (SELECT recruiter_id FROM threads WHERE id = NEW.thread_id);
  IF NEW.sender_role = 'artist' AND (SELECT status FROM recruiters WHERE id = NEW.recruiter_id) = 'deleted' THEN
    PERFORM refuse('recruiter_deleted', 'This recruiter has closed their account.');
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER messages_admit BEFORE INSERT ON messages FOR EACH ROW EXECUTE FUNCTION admit_message();

CREATE FUNCTION update_threads() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE threads SET last_message_at = latest, unread_for_recruiter = unread_for_recruiter + unread
  FROM (
    SELECT thread_id, max(sent_at) AS latest, count(*) FILTER (WHERE sender_role = 'artist' AND read_at IS NULL) AS unread
    FROM changed GROUP BY thread_id
  ) AS added
  WHERE threads.id = added.thread_id;
  RETURN NULL;
END $$;

CREATE TRIGGER messages_update_threads AFTER INSERT ON messages REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION update_threads();

-- Notifications. A recruiter's are numbered in the order of their commits, so that a stream can
-- resume from one number and miss nothing. The triggers that write them wait for the commit, which
-- keeps this lock brief however long the writer's transaction stays open.
CREATE FUNCTION number_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended(NEW.recruiter_id, 0));
  NEW.sequence := nextval('notifications_sequence_seq');
  RETURN NEW;
END $$;

CREATE TRIGGER notifications_number BEFORE INSERT ON notifications
FOR EACH ROW EXECUTE FUNCTION number_notification();

CREATE FUNCTION notify_recruiter() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  note notifications;
BEGIN
  note.ref_id := NEW.id;
  CASE TG_TABLE_NAME
    WHEN 'applications' THEN
      note.kind := 'application';
      note.ref_type := 'application';
      note.artist_id := NEW.artist_id;
      note.deed := CASE TG_OP WHEN 'INSERT' THEN 'applied for ' ELSE 'withdrew from ' END || NEW.call_title;
      note.created_at := NEW.status_at;
    WHEN 'invites' THEN
      note.kind := 'invite_response';
      note.ref_type := 'invite';
      note.artist_id := NEW.artist_id;
      note.deed := format('%s your invite for %s', NEW.status, NEW.call_title);
      note.created_at := NEW.responded_at;
    WHEN 'slots' THEN
      note.kind := 'slot_response';
      note.ref_type := 'slot';
      note.artist_id := NEW.artist_id;
      note.deed := format('%s the %s for %s', NEW.status, NEW.type, NEW.call_title);
      note.created_at := NEW.updated_at;
    WHEN 'messages' THEN
      note.kind := 'message';
      note.ref_type := 'thread';
      note.ref_id := NEW.thread_id;
      note.artist_id := (SELECT artist_id FROM threads WHERE id = NEW.thread_id);
      note.deed := 'sent you a message';
      note.created_at := NEW.sent_at;
  END CASE;
  INSERT INTO notifications (recruiter_id, kind, ref_type, ref_id, artist_id, deed, created_at)
  VALUES (NEW.recruiter_id, note.kind, note.ref_type, note.ref_id, note.artist_id, note.deed, note.created_at);
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER applications_notify AFTER INSERT ON applications INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION notify_recruiter();

-- Deleting a call withdraws its applications too, but that is not the artist's doing.
CREATE CONSTRAINT TRIGGER applications_notify_withdrawal AFTER UPDATE OF status ON applications INITIALLY DEFERRED
FOR EACH ROW WHEN (OLD.status <> NEW.status AND NEW.status = 'withdrawn' AND NEW.call_id IS NOT NULL)
EXECUTE FUNCTION notify_recruiter();

CREATE CONSTRAINT TRIGGER invites_notify AFTER UPDATE OF status ON invites INITIALLY DEFERRED
FOR EACH ROW WHEN (OLD.status <> NEW.status AND NEW.status IN ('accepted', 'declined'))
EXECUTE FUNCTION notify_recruiter();

-- A slot that its invite's trigger confirmed is part of that one answer.
CREATE CONSTRAINT TRIGGER slots_notify AFTER UPDATE OF status ON slots INITIALLY DEFERRED
FOR EACH ROW WHEN (OLD.status <> NEW.status AND NEW.status IN ('confirmed', 'declined') AND pg_trigger_depth() = 0)
EXECUTE FUNCTION notify_recruiter();

CREATE CONSTRAINT TRIGGER messages_notify AFTER INSERT ON messages INITIALLY DEFERRED
FOR EACH ROW WHEN (NEW.sender_role = 'artist' AND NEW.read_at IS NULL) EXECUTE FUNCTION notify_recruiter();

-- The change log's 'recruiter' topic names those whose event streams have something to say.
CREATE FUNCTION log_recruiter_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'shortlist_calls' THEN
    PERFORM log_change('recruiter', ARRAY(SELECT DISTINCT recruiter_id FROM changed JOIN calls ON calls.id = call_id));
  ELSE
    PERFORM log_change('recruiter', ARRAY(SELECT DISTINCT recruiter_id FROM changed));
  END IF;
  RETURN NULL;
END $$;

DO $$
DECLARE
  list text;
  event text;
BEGIN
  FOREACH list IN ARRAY ARRAY['projects', 'calls', 'applications', 'shortlist_entries', 'shortlist_calls',
    'invites', 'slots', 'threads', 'notifications']
  LOOP
    FOREACH event IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
      EXECUTE format(
        'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s TABLE AS changed
         FOR EACH STATEMENT EXECUTE FUNCTION log_recruiter_changes()',
        list || '_log_' || event, event, list, CASE event WHEN 'delete' THEN 'OLD' ELSE 'NEW' END);
    END LOOP;
  END LOOP;
END $$;

CREATE TRIGGER sessions_log_delete AFTER DELETE ON sessions REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION log_recruiter_changes();

CREATE FUNCTION log_artists_recruiters() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM log_change('recruiter', ARRAY(
    SELECT recruiter_id FROM applications WHERE artist_id = OLD.id
    UNION SELECT recruiter_id FROM shortlist_entries WHERE artist_id = OLD.id
    UNION SELECT recruiter_id FROM invites WHERE artist_id = OLD.id
    UNION SELECT recruiter_id FROM slots WHERE artist_id = OLD.id
    UNION SELECT recruiter_id FROM threads WHERE artist_id = OLD.id));
  RETURN NULL;
END $$;

CREATE TRIGGER artists_log_visibility AFTER UPDATE OF visible ON artists FOR EACH ROW
WHEN (OLD.visible <> NEW.visible) EXECUTE FUNCTION log_artists_recruiters();

CREATE TRIGGER artists_log_removal AFTER DELETE ON artists FOR EACH ROW
WHEN (OLD.visible) EXECUTE FUNCTION log_artists_recruiters();
