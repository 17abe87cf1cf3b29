-- Time ends or releases a slot before any sweep stores that, so every rule and read asks these.
CREATE FUNCTION slot_end(slot slots) RETURNS timestamptz LANGUAGE sql STABLE
AS $$ SELECT slot.start + slot.duration_min * interval '1 minute' $$;

-- The first bound on the start lets an index skip slots that are still to come.
CREATE FUNCTION slot_is_over(slot slots) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT slot.status = 'confirmed' AND slot.start < app_now() AND slot_end(slot) <= app_now() $$;

CREATE FUNCTION slot_lost_invite(slot text) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM invites WHERE slot_id = slot AND invite_status(invites) <> status);
END $$;

-- A slot that nobody answered stays proposed, so that it can still be moved.
CREATE FUNCTION slot_status(slot slots) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN slot.attendance IS NOT NULL OR slot_is_over(slot) THEN 'done'
    WHEN slot.status = 'proposed' AND slot_lost_invite(slot.id) THEN 'cancelled'
    ELSE slot.status END
$$;

-- The artist was seen: marked so, or else their confirmed slot has ended.
CREATE FUNCTION slot_took_place(slot slots) RETURNS boolean LANGUAGE sql IMMUTABLE
AS $$ SELECT coalesce(slot.attendance = 'came', slot.status = 'done') $$;

-- Such a slot takes up the recruiter's time.
CREATE FUNCTION slot_is_held(slot slots) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT slot_status(slot) IN ('proposed', 'confirmed') $$;

CREATE FUNCTION slot_is_to_come(slot slots) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT slot.start > app_now() AND slot_is_held(slot) $$;

-- A slot offered with an invite counts towards the stage only once that is accepted.
CREATE FUNCTION slot_awaits_invite(slot text) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT 'sent' IN (SELECT status FROM invites WHERE slot_id = slot) $$;

CREATE FUNCTION await_invites(slot_ids text[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, at)
  SELECT 'slot_awaits_invite', recruiter_id, call_id, artist_id, id, updated_at FROM slots
  WHERE id = ANY (slot_ids) AND status = 'proposed' AND slot_awaits_invite(id);
END $$;

CREATE FUNCTION admit_slot() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  casting calls := (SELECT calls FROM calls WHERE id = NEW.call_id);
BEGIN
  IF casting.status = 'draft' THEN
    PERFORM refuse('call_not_published');
  END IF;
  NEW.recruiter_id := casting.recruiter_id;
  NEW.awaits_new_time := NEW.status = 'declined';
  RETURN NEW;
END $$;

CREATE TRIGGER slots_admit BEFORE INSERT ON slots FOR EACH ROW
WHEN (NEW.call_id IS NOT NULL) EXECUTE FUNCTION admit_slot();

CREATE FUNCTION guard_slot() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  moved boolean := (NEW.start, NEW.duration_min) <> (OLD.start, OLD.duration_min);
  was text := slot_status(OLD);
BEGIN
  NEW.was_confirmed := OLD.was_confirmed OR OLD.status = 'confirmed';
  IF NOT moved AND NEW.status IN (OLD.status, was) THEN
    RETURN NEW;
  ELSIF was IN ('done', 'cancelled') THEN
    PERFORM refuse('slot_' || was);
  ELSIF NEW.status = 'cancelled' THEN
    NULL;
  ELSIF NEW.call_id IS NULL THEN
    PERFORM refuse('call_deleted');
  ELSIF moved OR NEW.status = 'proposed' THEN
    NEW.status := 'proposed';
    NEW.missed := false;
    NEW.was_moved := OLD.was_moved OR moved;
  ELSIF was = 'declined' THEN
    PERFORM refuse('slot_declined');
  ELSIF NEW.status IN ('confirmed', 'declined') AND OLD.start <= app_now() THEN
    PERFORM refuse('slot_started');
  END IF;
  NEW.awaits_new_time := NEW.status = 'declined';
  IF NEW.updated_at = OLD.updated_at THEN
    NEW.updated_at := app_now();
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER slots_guard BEFORE UPDATE OF status, start, duration_min ON slots
FOR EACH ROW EXECUTE FUNCTION guard_slot();

CREATE FUNCTION slot_detail(slot slots) RETURNS jsonb LANGUAGE sql STABLE
AS $$ SELECT jsonb_build_object('type', slot.type, 'start', slot.start) $$;

-- A new slot also takes the place of one that the artist declined.
CREATE FUNCTION follow_new_slots() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE slots SET awaits_new_time = false FROM added
  WHERE (slots.call_id, slots.artist_id) = (added.call_id, added.artist_id)
    AND slots.awaits_new_time AND added.status <> 'declined';
  INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, detail, at)
  SELECT 'slot_proposed', recruiter_id, call_id, artist_id, id, slot_detail(added::slots), created_at FROM added;
  INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, detail, at, quiet)
  SELECT 'slot_' || status, recruiter_id, call_id, artist_id, id, slot_detail(added::slots),
    CASE status WHEN 'done' THEN least(slot_end(added::slots), app_now()) ELSE updated_at END, true
  FROM added WHERE status <> 'proposed';
  RETURN NULL;
END $$;

CREATE TRIGGER slots_follow_insert AFTER INSERT ON slots REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION follow_new_slots();

CREATE FUNCTION send_slot_notice(kind text, slot slots, was_type text, was_start timestamptz) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM send_notice(slot.recruiter_id, slot.artist_id, jsonb_build_object(
    'kind', kind, 'type', was_type, 'was', was_start, 'start', slot.start, 'durationMin', slot.duration_min,
    'place', slot.place, 'videoLink', slot.video_link,
    'role', coalesce(title, slot.call_title), 'city', city, 'timeZone', time_zone))
  FROM (SELECT) AS always LEFT JOIN calls ON id = slot.call_id;
END $$;

-- Records what happened to a slot, and tells an artist who had ever confirmed it.
CREATE FUNCTION follow_slot() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  slot slots := coalesce(NEW, OLD);
  kind text := CASE
    WHEN OLD.status IN ('cancelled', 'done') OR OLD.attendance IS NOT NULL THEN NULL
    WHEN TG_OP = 'DELETE' OR NEW.status = 'cancelled' THEN 'slot_cancelled'
    WHEN (NEW.start, NEW.duration_min) <> (OLD.start, OLD.duration_min) THEN 'slot_moved'
    WHEN NEW.status <> OLD.status THEN 'slot_' || NEW.status
    WHEN NEW.missed AND NOT OLD.missed THEN 'slot_missed'
    WHEN (NEW.place, NEW.video_link) IS DISTINCT FROM (OLD.place, OLD.video_link) THEN 'slot_relocated' END;
BEGIN
  IF kind IS NULL OR is_erased(slot.recruiter_id) THEN
    RETURN NULL;
  ELSIF kind = 'slot_cancelled' AND slot_is_over(OLD) THEN
    kind := 'slot_done';
  END IF;
  -- A slot that its invite confirmed is part of that one answer, and notifies nobody again.
  INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, detail, quiet, at)
  VALUES (kind, slot.recruiter_id, slot.call_id, slot.artist_id, slot.id, slot_detail(slot), pg_trigger_depth() > 1, CASE
    WHEN kind = 'slot_done' THEN least(slot_end(slot), app_now())
    WHEN kind = 'slot_missed' THEN slot.start
    WHEN NEW.updated_at <> OLD.updated_at THEN NEW.updated_at ELSE app_now() END);
  IF kind IN ('slot_moved', 'slot_proposed') THEN
    PERFORM await_invites(ARRAY[slot.id]);
  END IF;
  IF kind IN ('slot_cancelled', 'slot_moved', 'slot_relocated') AND (OLD.was_confirmed OR OLD.status = 'confirmed')
    AND NOT slot.released_by_artist AND slot_end(slot) > app_now()
  THEN
    PERFORM send_slot_notice(kind, slot, OLD.type, OLD.start);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER slots_follow AFTER UPDATE OF status, start, duration_min, place, video_link, missed OR DELETE ON slots
FOR EACH ROW EXECUTE FUNCTION follow_slot();
