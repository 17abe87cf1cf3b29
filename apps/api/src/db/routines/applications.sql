CREATE FUNCTION admit_application() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  casting calls := lock_open_call(NEW.call_id);
BEGIN
  IF NOT casting.listed THEN
    PERFORM refuse('invite_only') WHERE NOT EXISTS (SELECT FROM candidate_steps
      WHERE (call_id, artist_id) = (NEW.call_id, NEW.artist_id) AND stage IN ('invited', 'accepted'));
  END IF;
  NEW.recruiter_id := casting.recruiter_id;
  NEW.status_at := NEW.created_at;
  RETURN NEW;
END $$;

CREATE TRIGGER applications_admit BEFORE INSERT ON applications
FOR EACH ROW EXECUTE FUNCTION admit_application();

CREATE FUNCTION guard_application() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'withdrawn' THEN
    PERFORM refuse('application_withdrawn');
  ELSIF NEW.status = 'new' THEN
    PERFORM refuse('wrong_state', 'application_not_new');
  ELSIF NEW.status_at = OLD.status_at THEN
    NEW.status_at := app_now();
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER applications_guard BEFORE UPDATE OF status ON applications FOR EACH ROW
WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION guard_application();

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

-- Records what happened to applications, and keeps the shortlist in step with their status.
CREATE FUNCTION follow_applications() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed applications[];
  were_shortlisted text[];
BEGIN
  IF TG_OP = 'DELETE' THEN
    INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id)
    SELECT 'application_removed', recruiter_id, call_id, artist_id, id FROM earlier
    WHERE call_id IS NOT NULL AND NOT is_erased(recruiter_id);
    RETURN NULL;
  ELSIF TG_OP = 'INSERT' THEN
    INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, at)
    SELECT 'applied', recruiter_id, call_id, artist_id, id, created_at FROM later;
    changed := ARRAY(SELECT later::applications FROM later WHERE status NOT IN ('new', 'viewed'));
  ELSE
    changed := ARRAY(SELECT applications FROM applications WHERE id = ANY (ARRAY(
      SELECT id FROM (SELECT id, status FROM later EXCEPT SELECT id, status FROM earlier) AS moved)));
    were_shortlisted := ARRAY(
      SELECT candidate_id(call_id, artist_id) FROM earlier WHERE status = 'shortlisted'
      INTERSECT SELECT candidate_id(call_id, artist_id) FROM later WHERE status = 'viewed');
  END IF;
  IF changed = '{}' THEN
    RETURN NULL;
  END IF;

  -- Deleting a call withdraws its applications too, but that is not the artist's doing.
  INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, at)
  SELECT kind, application.recruiter_id, application.call_id, application.artist_id, application.id, status_at
  FROM unnest(changed) AS application
  LEFT JOIN candidates ON candidates.id = candidate_id(application.call_id, application.artist_id),
  LATERAL (VALUES
    (CASE WHEN status = 'withdrawn' AND application.call_id IS NOT NULL THEN 'withdrew' ELSE 'application_changed' END),
    (CASE WHEN status = 'rejected' AND stage_rank(stage) > 0 THEN 'rejected'
      WHEN status = 'viewed' AND stage IN ('rejected', 'released') THEN 'reconsidered' END)
  ) AS kinds (kind) WHERE kind IS NOT NULL;

  PERFORM link_shortlist(ARRAY(SELECT candidate_id(call_id, artist_id) FROM unnest(changed) WHERE status = 'shortlisted'));
  PERFORM unlink_shortlist(ARRAY(SELECT candidate_id(call_id, artist_id) FROM unnest(changed) WHERE status = 'rejected'), true);
  PERFORM unlink_shortlist(were_shortlisted, false);
  RETURN NULL;
END $$;

CREATE TRIGGER applications_follow_insert AFTER INSERT ON applications REFERENCING NEW TABLE AS later
FOR EACH STATEMENT EXECUTE FUNCTION follow_applications();

CREATE TRIGGER applications_follow_update AFTER UPDATE ON applications
REFERENCING OLD TABLE AS earlier NEW TABLE AS later FOR EACH STATEMENT EXECUTE FUNCTION follow_applications();

CREATE TRIGGER applications_follow_delete AFTER DELETE ON applications REFERENCING OLD TABLE AS earlier
FOR EACH STATEMENT EXECUTE FUNCTION follow_applications();
