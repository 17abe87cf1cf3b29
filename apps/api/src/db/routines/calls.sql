-- Time closes a call before any sweep stores that, so every rule and read asks these.
CREATE FUNCTION call_has_lapsed(call calls) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT call.status = 'published' AND call.closes_at <= app_now() $$;

CREATE FUNCTION call_is_open(call calls) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT call.status = 'published' AND NOT call_has_lapsed(call) $$;

CREATE FUNCTION call_status(call calls) RETURNS text LANGUAGE sql STABLE
AS $$ SELECT CASE WHEN call_has_lapsed(call) THEN 'closed' ELSE call.status END $$;

-- While a recruiter is being erased, every record goes with them and no rule applies.
CREATE FUNCTION is_erased(recruiter_id text) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT NOT EXISTS (SELECT FROM recruiters WHERE id = recruiter_id) $$;

CREATE FUNCTION guard_project() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF is_erased(OLD.recruiter_id) THEN
    RETURN OLD;
  ELSIF (TG_OP = 'DELETE' OR NEW.status <> 'active')
    AND EXISTS (SELECT FROM calls WHERE project_id = OLD.id AND call_is_open(calls))
  THEN
    PERFORM refuse('project_has_published_call');
  ELSIF TG_OP = 'DELETE' THEN
    -- Its calls wind down while it still exists.
    DELETE FROM calls WHERE project_id = OLD.id;
    RETURN OLD;
  ELSIF OLD.status <> 'archived' AND NEW.status = 'archived' THEN
    NEW.archived_from := OLD.status;
  ELSIF OLD.status = 'archived' AND NEW.status = 'active' THEN
    NEW.status := coalesce(OLD.archived_from, 'active');
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER projects_guard BEFORE UPDATE OF status OR DELETE ON projects
FOR EACH ROW EXECUTE FUNCTION guard_project();

CREATE FUNCTION guard_call() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was text := call_status(OLD);
BEGIN
  -- For a program that moves the deadline alone. The API works out both.
  IF NEW.deadline <> OLD.deadline AND NEW.closes_at = OLD.closes_at THEN
    NEW.closes_at := (NEW.deadline + 1)::timestamp AT TIME ZONE NEW.time_zone;
  END IF;
  IF was = 'closed' AND NEW.status = OLD.status THEN
    NEW.status := 'closed';
  END IF;
  IF NEW.status <> was AND (was, NEW.status) NOT IN (('draft', 'published'), ('published', 'closed')) THEN
    PERFORM refuse('wrong_state', 'call_stays_' || was);
  ELSIF NEW.openings < OLD.openings AND NEW.openings < count_booked(NEW.id) THEN
    PERFORM refuse('openings_full', 'openings_below_booked');
  ELSIF NEW.status = 'published' AND was IS DISTINCT FROM 'published' THEN
    UPDATE projects SET status = 'active', updated_at = app_now()
    WHERE id = NEW.project_id AND status <> 'archived';
    IF NOT FOUND THEN
      PERFORM refuse('project_archived');
    END IF;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER calls_guard BEFORE INSERT OR UPDATE OF status, deadline, closes_at, openings ON calls
FOR EACH ROW EXECUTE FUNCTION guard_call();

CREATE FUNCTION follow_call() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status = 'closed' THEN
    UPDATE invites SET status = 'expired' WHERE call_id = NEW.id AND status = 'sent';
  ELSIF NEW.closes_at <> OLD.closes_at THEN
    UPDATE invites SET expires_at = invite_expiry(sent_at, NEW.closes_at)
    WHERE call_id = NEW.id AND invite_is_pending(invites);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER calls_follow AFTER UPDATE OF status, deadline, closes_at ON calls
FOR EACH ROW EXECUTE FUNCTION follow_call();

-- Applications, slots and answered invites outlive their call, and keep its title.
CREATE FUNCTION release_call() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF is_erased(OLD.recruiter_id) THEN
    RETURN OLD;
  ELSIF call_is_open(OLD) THEN
    PERFORM refuse('call_published');
  END IF;
  UPDATE slots SET status = 'cancelled' WHERE call_id = OLD.id AND slot_is_to_come(slots);
  DELETE FROM invites WHERE call_id = OLD.id AND responded_at IS NULL;
  DELETE FROM requests WHERE call_id = OLD.id;
  UPDATE invites SET status = 'cancelled' WHERE call_id = OLD.id AND status = 'accepted';
  UPDATE slots SET call_id = NULL, call_title = OLD.title, awaits_new_time = false WHERE call_id = OLD.id;
  UPDATE invites SET call_id = NULL, call_title = OLD.title WHERE call_id = OLD.id;
  UPDATE applications SET call_id = NULL, call_title = OLD.title, status = 'withdrawn' WHERE call_id = OLD.id;
  DELETE FROM shortlist_calls WHERE call_id = OLD.id;
  DELETE FROM candidates WHERE call_id = OLD.id;
  PERFORM place_without_role(ARRAY(SELECT entry FROM shortlist_entries AS entry WHERE project_id = OLD.project_id));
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
    PERFORM refuse('call_not_published');
  ELSIF NOT FOUND OR NOT call_is_open(casting) THEN
    PERFORM refuse('call_closed');
  END IF;
  RETURN casting;
END $$;
