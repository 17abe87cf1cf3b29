CREATE FUNCTION invite_expiry(sent_at timestamptz, call_closes_at timestamptz) RETURNS timestamptz
LANGUAGE sql STABLE AS $$ SELECT least(sent_at + interval '336 hours', call_closes_at) $$;

-- Time expires an invite before any sweep stores that, so every rule and read asks these.
CREATE FUNCTION invite_has_lapsed(invite invites) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT invite.status = 'sent' AND invite.expires_at <= app_now() $$;

CREATE FUNCTION invite_status(invite invites) RETURNS text LANGUAGE sql STABLE
AS $$ SELECT CASE WHEN invite_has_lapsed(invite) THEN 'expired' ELSE invite.status END $$;

CREATE FUNCTION invite_is_pending(invite invites) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT invite.status = 'sent' AND NOT invite_has_lapsed(invite) $$;

CREATE FUNCTION invite_is_open(invite invites) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT invite_is_pending(invite) OR invite.status = 'accepted' $$;

CREATE FUNCTION admit_invite() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  casting calls := lock_open_call(NEW.call_id);
  -- A stale invite would still hold the place of the one open invite.
  stale text := (
    SELECT id FROM invites WHERE (call_id, artist_id) = (NEW.call_id, NEW.artist_id) AND invite_status(invites) <> status);
BEGIN
  IF stale IS NOT NULL THEN
    UPDATE invites SET status = 'expired' WHERE id = stale;
  END IF;
  NEW.recruiter_id := casting.recruiter_id;
  NEW.expires_at := invite_expiry(NEW.sent_at, casting.closes_at);
  RETURN NEW;
END $$;

CREATE TRIGGER invites_admit BEFORE INSERT ON invites FOR EACH ROW EXECUTE FUNCTION admit_invite();

CREATE FUNCTION guard_invite() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was text := invite_status(OLD);
BEGIN
  IF NEW.sent_at <> OLD.sent_at THEN
    NEW.expires_at := invite_expiry(NEW.sent_at, (SELECT closes_at FROM calls WHERE id = NEW.call_id));
  END IF;
  IF NEW.status = OLD.status THEN
    RETURN NEW;
  ELSIF was <> 'sent' AND was <> NEW.status AND NOT (was = 'accepted' AND NEW.status IN ('cancelled', 'declined')) THEN
    PERFORM refuse('invite_' || was);
  ELSIF NEW.status = 'expired' THEN
    NEW.expires_at := least(NEW.expires_at, app_now());
  ELSIF NEW.status IN ('accepted', 'declined') THEN
    -- An artist who drops out answers a second time.
    NEW.responded_at := coalesce(nullif(NEW.responded_at, OLD.responded_at), app_now());
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER invites_guard BEFORE UPDATE OF status, sent_at ON invites
FOR EACH ROW EXECUTE FUNCTION guard_invite();

-- Records what happened to invites. Accepting one confirms its proposed slot, and any other end releases it.
-- A slot that has been moved stays proposed, since the artist may have seen only its old time.
CREATE FUNCTION follow_invites() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed invites[];
  offered text[];
BEGIN
  IF TG_OP = 'DELETE' THEN
    changed := ARRAY(SELECT earlier::invites FROM earlier WHERE status IN ('sent', 'accepted') AND NOT is_erased(recruiter_id));
  ELSIF TG_OP = 'INSERT' THEN
    INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, at)
    SELECT 'invited', recruiter_id, call_id, artist_id, id, sent_at FROM later;
    changed := ARRAY(SELECT later::invites FROM later WHERE status <> 'sent');
    offered := ARRAY(SELECT slot_id FROM later WHERE slot_id IS NOT NULL);
  ELSE
    changed := ARRAY(SELECT invites FROM invites WHERE id = ANY (ARRAY(
      SELECT id FROM (SELECT id, status FROM later EXCEPT SELECT id, status FROM earlier) AS moved)));
    offered := ARRAY(SELECT slot_id FROM later WHERE slot_id IS NOT NULL EXCEPT SELECT slot_id FROM earlier);
  END IF;
  IF offered <> '{}' THEN
    PERFORM await_invites(offered);
  END IF;
  IF changed = '{}' THEN
    RETURN NULL;
  END IF;

  INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, at)
  SELECT 'invite_' || CASE TG_OP WHEN 'DELETE' THEN 'cancelled' ELSE status END, recruiter_id, call_id, artist_id, id,
    coalesce(CASE WHEN TG_OP <> 'DELETE' AND status <> 'cancelled' THEN
      CASE status WHEN 'expired' THEN expires_at ELSE responded_at END END, app_now())
  FROM unnest(changed);
  UPDATE slots SET status = CASE WHEN is_accepted THEN 'confirmed' ELSE 'cancelled' END,
    updated_at = CASE WHEN is_accepted THEN coalesce(responded_at, app_now()) ELSE app_now() END
  FROM (SELECT slot_id, responded_at, TG_OP <> 'DELETE' AND status = 'accepted' AS is_accepted FROM unnest(changed)) AS invite
  WHERE slots.id = slot_id AND status = 'proposed' AND attendance IS NULL
    AND (NOT is_accepted OR (start > app_now() AND NOT was_moved));
  INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id)
  SELECT 'slot_stands', slots.recruiter_id, slots.call_id, slots.artist_id, slots.id
  FROM unnest(changed) AS invite JOIN slots ON slots.id = invite.slot_id
  WHERE invite.status = 'accepted' AND slots.status = 'proposed' AND slot_is_to_come(slots);
  RETURN NULL;
END $$;

CREATE TRIGGER invites_follow_insert AFTER INSERT ON invites REFERENCING NEW TABLE AS later
FOR EACH STATEMENT EXECUTE FUNCTION follow_invites();

CREATE TRIGGER invites_follow_update AFTER UPDATE ON invites
REFERENCING OLD TABLE AS earlier NEW TABLE AS later FOR EACH STATEMENT EXECUTE FUNCTION follow_invites();

CREATE TRIGGER invites_follow_delete AFTER DELETE ON invites REFERENCING OLD TABLE AS earlier
FOR EACH STATEMENT EXECUTE FUNCTION follow_invites();
