-- A candidate can always be asked, and anyone else while the call is published.
CREATE FUNCTION admit_request() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT recruiter_id INTO NEW.recruiter_id FROM candidates
  WHERE id = candidate_id(NEW.call_id, NEW.artist_id) AND stage IS NOT NULL;
  IF NOT FOUND THEN
    NEW.recruiter_id := (lock_open_call(NEW.call_id)).recruiter_id;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER requests_admit BEFORE INSERT ON requests FOR EACH ROW EXECUTE FUNCTION admit_request();

-- A request stays open past its due time and its call's closing, and ends only once.
CREATE FUNCTION guard_request() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status <> 'sent' THEN
    PERFORM refuse('request_' || OLD.status);
  ELSIF NEW.status IN ('answered', 'declined') THEN
    NEW.responded_at := coalesce(NEW.responded_at, app_now());
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER requests_guard BEFORE UPDATE OF status ON requests FOR EACH ROW
WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION guard_request();

CREATE FUNCTION follow_requests() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  ended requests[];
BEGIN
  IF TG_OP = 'DELETE' THEN
    ended := ARRAY(SELECT earlier::requests FROM earlier WHERE status = 'sent' AND NOT is_erased(recruiter_id));
  ELSIF TG_OP = 'INSERT' THEN
    INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, at)
    SELECT 'requested', recruiter_id, call_id, artist_id, id, sent_at FROM later;
    ended := ARRAY(SELECT later::requests FROM later WHERE status <> 'sent');
  ELSE
    ended := ARRAY(SELECT requests FROM requests WHERE id = ANY (ARRAY(
      SELECT id FROM (SELECT id, status FROM later EXCEPT SELECT id, status FROM earlier) AS moved)));
  END IF;
  IF ended <> '{}' THEN
    INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, at, detail)
    SELECT 'request_' || CASE status WHEN 'sent' THEN 'cancelled' ELSE status END, recruiter_id, call_id, artist_id, id,
      coalesce(responded_at, app_now()), jsonb_build_object('takes', cardinality(take_paths))
    FROM unnest(ended);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER requests_follow_insert AFTER INSERT ON requests REFERENCING NEW TABLE AS later
FOR EACH STATEMENT EXECUTE FUNCTION follow_requests();

CREATE TRIGGER requests_follow_update AFTER UPDATE ON requests
REFERENCING OLD TABLE AS earlier NEW TABLE AS later FOR EACH STATEMENT EXECUTE FUNCTION follow_requests();

CREATE TRIGGER requests_follow_delete AFTER DELETE ON requests REFERENCING OLD TABLE AS earlier
FOR EACH STATEMENT EXECUTE FUNCTION follow_requests();

CREATE FUNCTION follow_reminder() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, at)
  VALUES ('request_reminded', NEW.recruiter_id, NEW.call_id, NEW.artist_id, NEW.id, NEW.reminded_at);
  PERFORM send_notice(NEW.recruiter_id, NEW.artist_id, jsonb_build_object('kind', 'request_reminded',
    'wantsTape', NEW.wants_tape, 'dueAt', NEW.due_at, 'role', title, 'city', city, 'timeZone', time_zone))
  FROM calls WHERE id = NEW.call_id;
  RETURN NULL;
END $$;

CREATE TRIGGER requests_reminded AFTER UPDATE OF reminded_at ON requests FOR EACH ROW
WHEN (NEW.reminded_at IS NOT NULL AND OLD.reminded_at IS DISTINCT FROM NEW.reminded_at) EXECUTE FUNCTION follow_reminder();

CREATE FUNCTION track_request_media() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM hold_media('request', coalesce(NEW.id, OLD.id), array_remove(NEW.take_paths || NEW.sides_path::text, NULL));
  RETURN NULL;
END $$;

CREATE TRIGGER requests_media AFTER INSERT OR DELETE OR UPDATE OF sides_path, take_paths ON requests
FOR EACH ROW EXECUTE FUNCTION track_request_media();

-- The record that a deleted artist was asked stays. What they sent, and were sent, goes.
CREATE FUNCTION empty_requests() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE requests SET answers = '{}', take_paths = '{}', note = '', sides_path = NULL
  WHERE artist_id = ANY (CASE TG_OP WHEN 'DELETE' THEN ARRAY[OLD.id] ELSE ARRAY(SELECT artist_id FROM requests) END);
  RETURN NULL;
END $$;

CREATE FUNCTION was_requested(artist text) RETURNS boolean LANGUAGE sql VOLATILE
AS $$ SELECT EXISTS (SELECT FROM requests WHERE artist_id = artist COLLATE "C") $$;

CREATE TRIGGER artists_empty_requests AFTER DELETE ON artists FOR EACH ROW
WHEN (was_requested(OLD.id)) EXECUTE FUNCTION empty_requests();

CREATE TRIGGER artists_empty_all_requests AFTER TRUNCATE ON artists
FOR EACH STATEMENT EXECUTE FUNCTION empty_requests();
