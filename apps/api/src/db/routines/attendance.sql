-- Someone may be seen early on the day, but is no no-show before their time.
CREATE FUNCTION guard_attendance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status IN ('cancelled', 'declined') THEN
    PERFORM refuse('slot_' || NEW.status);
  ELSIF slot_status(OLD) = 'cancelled' THEN
    PERFORM refuse('slot_cancelled');
  ELSIF NEW.start > app_now() + (CASE NEW.attendance WHEN 'came' THEN 12 ELSE 0 END) * interval '1 hour' THEN
    PERFORM refuse('slot_to_come');
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER slots_guard_attendance BEFORE UPDATE OF attendance ON slots FOR EACH ROW
WHEN (NEW.attendance IS NOT NULL AND NEW.attendance IS DISTINCT FROM OLD.attendance) EXECUTE FUNCTION guard_attendance();

CREATE FUNCTION follow_attendance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF slot_took_place(OLD) AND slot_took_place(NEW) THEN
    RETURN NULL;
  END IF;
  -- A no-show or a missed answer may have taken the candidate out of the pipeline. An ending stays.
  INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id)
  SELECT 'slot_stands', recruiter_id, call_id, artist_id, NEW.id FROM candidates
  WHERE id = candidate_id(NEW.call_id, NEW.artist_id) AND (stage IS NULL OR stage_rank(stage) > 0);
  INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, detail)
  VALUES (
    CASE WHEN slot_took_place(NEW) THEN 'slot_done' WHEN NEW.attendance = 'no_show' THEN 'slot_no_show' ELSE 'slot_unmarked' END,
    NEW.recruiter_id, NEW.call_id, NEW.artist_id, NEW.id, slot_detail(NEW));
  RETURN NULL;
END $$;

CREATE TRIGGER slots_follow_attendance AFTER UPDATE OF attendance ON slots FOR EACH ROW
WHEN (NEW.attendance IS DISTINCT FROM OLD.attendance) EXECUTE FUNCTION follow_attendance();
