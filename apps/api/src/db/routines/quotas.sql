-- Daily quotas start again at midnight UTC.
CREATE FUNCTION next_quota_reset() RETURNS timestamptz LANGUAGE sql STABLE
AS $$ SELECT date_trunc('day', app_now(), 'UTC') + interval '24 hours' $$;

-- An account gets a tenth until its address is confirmed.
CREATE FUNCTION daily_limit(setting integer, email_confirmed boolean) RETURNS integer LANGUAGE sql IMMUTABLE
AS $$ SELECT CASE WHEN email_confirmed THEN setting ELSE ceil(setting / 10.0)::integer END $$;

-- Remembers that a recruiter has approached these artists, and refuses the whole change if the
-- new ones pass today's quota. The recruiter's applicants are free.
CREATE FUNCTION count_contacts(recruiter text, artist_ids text[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  confirmed boolean;
  allowed integer;
  earlier integer;
  fresh integer;
BEGIN
  SELECT email_confirmed INTO confirmed FROM recruiters WHERE id = recruiter FOR NO KEY UPDATE;
  WITH added AS (
    INSERT INTO contacts (recruiter_id, artist_id, counted_at)
    SELECT recruiter, artist, CASE WHEN NOT EXISTS (
      SELECT FROM applications WHERE artist_id = artist COLLATE "C" AND recruiter_id = recruiter
    ) THEN app_now() END
    FROM unnest(artist_ids) artist
    ON CONFLICT DO NOTHING RETURNING counted_at
  ) SELECT count(counted_at) INTO fresh FROM added;
  IF fresh = 0 THEN RETURN; END IF;

  SELECT daily_limit(value, confirmed) INTO allowed FROM shared_settings WHERE name = 'NEW_CONTACTS_PER_DAY';
  SELECT count(*) - fresh INTO earlier FROM contacts
  WHERE recruiter_id = recruiter AND counted_at >= next_quota_reset() - interval '24 hours';
  IF earlier + fresh > allowed THEN
    RAISE EXCEPTION USING ERRCODE = 'CB429', MESSAGE = json_build_object(
      'quota', 'new_contacts', 'limit', allowed, 'left', greatest(0, allowed - earlier),
      'emailConfirmed', confirmed, 'resetsAt', next_quota_reset(),
      'waitSeconds', ceil(extract(epoch FROM next_quota_reset() - app_now())));
  END IF;
END $$;

-- Every kind of record that an artist receives from a recruiter takes this trigger.
CREATE FUNCTION count_approaches() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM count_contacts(recruiter_id, array_agg(artist_id)) FROM added GROUP BY recruiter_id;
  RETURN NULL;
END $$;

CREATE TRIGGER invites_count_approaches AFTER INSERT ON invites REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION count_approaches();

CREATE TRIGGER slots_count_approaches AFTER INSERT ON slots REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION count_approaches();

CREATE TRIGGER requests_count_approaches AFTER INSERT ON requests REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION count_approaches();

-- An automatic notice follows a slot or a request, so it is never a first approach.
CREATE FUNCTION count_messages() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM count_contacts(threads.recruiter_id, array_agg(threads.artist_id))
  FROM added JOIN threads ON threads.id = added.thread_id
  WHERE added.sender_role = 'recruiter' AND added.notice IS NULL
  GROUP BY threads.recruiter_id;
  RETURN NULL;
END $$;

CREATE TRIGGER messages_count_approaches AFTER INSERT ON messages REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION count_messages();
