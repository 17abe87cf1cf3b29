-- Who hears of an event: the recruiter by a notification of this kind, which opens this type of
-- record, or the artist app through its feed. Any other event is only history.
CREATE VIEW audiences (kind, notification_kind, ref_type, for_artist) AS VALUES
  ('applied',             'application',     'application', false),
  ('withdrew',            'application',     'application', false),
  ('invite_accepted',     'invite_response', 'invite',      false),
  ('invite_declined',     'invite_response', 'invite',      false),
  ('slot_confirmed',      'slot_response',   'slot',        false),
  ('slot_declined',       'slot_response',   'slot',        false),
  ('request_answered',    'request_response','request',     false),
  ('request_declined',    'request_response','request',     false),
  ('message_received',    'message',         'thread',      false),
  ('application_changed', NULL,              NULL,          true),
  ('invited',             NULL,              NULL,          true),
  ('invite_cancelled',    NULL,              NULL,          true),
  ('invite_expired',      NULL,              NULL,          true),
  ('requested',           NULL,              NULL,          true),
  ('request_reminded',    NULL,              NULL,          true),
  ('request_cancelled',   NULL,              NULL,          true),
  ('slot_proposed',       NULL,              NULL,          true),
  ('slot_moved',          NULL,              NULL,          true),
  ('slot_relocated',      NULL,              NULL,          true),
  ('slot_cancelled',      NULL,              NULL,          true),
  ('message_sent',        NULL,              NULL,          true);

CREATE FUNCTION feed_artists() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO artist_feed (event_id) SELECT id FROM happened WHERE kind IN (SELECT kind FROM audiences WHERE for_artist);
  RETURN NULL;
END $$;

CREATE TRIGGER events_feed_artists AFTER INSERT ON events REFERENCING NEW TABLE AS happened
FOR EACH STATEMENT EXECUTE FUNCTION feed_artists();

-- A recruiter's notifications are numbered in the order of their commits, so that a stream can
-- resume from one number and miss nothing. They are written together at the commit, which keeps
-- this lock brief however long the writer's transaction stays open.
CREATE FUNCTION notify_recruiters() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  news events[] := ARRAY(
    SELECT events FROM events WHERE id >= NEW.id AND txid = NEW.txid AND NOT quiet
      AND kind = ANY (ARRAY(SELECT kind FROM audiences WHERE notification_kind IS NOT NULL)));
BEGIN
  PERFORM set_config('callboard.notifying', '', true);
  IF news = '{}' THEN
    RETURN NULL;
  END IF;
  PERFORM pg_advisory_xact_lock(hashtextextended(recruiter_id, 0))
  FROM (SELECT DISTINCT recruiter_id FROM unnest(news) ORDER BY 1) AS readers;
  INSERT INTO notifications (recruiter_id, kind, ref_type, ref_id, artist_id, event_kind, detail, created_at)
  SELECT recruiter_id, notification_kind, ref_type, ref_id, artist_id, kind,
    detail || jsonb_build_object('role', (SELECT title FROM calls WHERE id = call_id)), at
  FROM unnest(news) AS event JOIN audiences USING (kind) ORDER BY event.id;
  RETURN NULL;
END $$;

CREATE FUNCTION is_first_event() RETURNS boolean LANGUAGE sql AS $$
  SELECT CASE current_setting('callboard.notifying', true) WHEN 'on' THEN false
    ELSE set_config('callboard.notifying', 'on', true) = 'on' END
$$;

CREATE CONSTRAINT TRIGGER events_notify AFTER INSERT ON events INITIALLY DEFERRED
FOR EACH ROW WHEN (is_first_event()) EXECUTE FUNCTION notify_recruiters();
