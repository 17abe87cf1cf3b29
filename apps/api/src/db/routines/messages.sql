CREATE FUNCTION admit_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.recruiter_id := (SELECT recruiter_id FROM threads WHERE id = NEW.thread_id);
  IF NEW.sender_role = 'artist' AND (SELECT status FROM recruiters WHERE id = NEW.recruiter_id) = 'deleted' THEN
    PERFORM refuse('recruiter_deleted');
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER messages_admit BEFORE INSERT ON messages FOR EACH ROW EXECUTE FUNCTION admit_message();

-- A message is activity for each role that the artist is up for.
CREATE FUNCTION follow_messages() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH written AS (
    UPDATE threads SET last_message_at = latest, unread_for_recruiter = unread_for_recruiter + unread
    FROM (
      SELECT thread_id, max(sent_at) AS latest, count(*) FILTER (WHERE sender_role = 'artist' AND read_at IS NULL) AS unread
      FROM added GROUP BY thread_id
    ) AS counted
    WHERE threads.id = thread_id RETURNING recruiter_id, artist_id, latest
  )
  UPDATE candidates SET activity_at = latest FROM written
  WHERE (candidates.artist_id, candidates.recruiter_id) = (written.artist_id, written.recruiter_id) AND activity_at < latest;
  INSERT INTO events (kind, recruiter_id, artist_id, ref_id, at)
  SELECT CASE sender_role WHEN 'artist' THEN 'message_received' ELSE 'message_sent' END, recruiter_id,
    (SELECT artist_id FROM threads WHERE id = thread_id), CASE sender_role WHEN 'artist' THEN thread_id ELSE id END, sent_at
  FROM added WHERE read_at IS NULL ORDER BY sequence;
  RETURN NULL;
END $$;

CREATE TRIGGER messages_follow AFTER INSERT ON messages REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION follow_messages();

-- An automatic message holds only facts. conversations/notices.ts words it when it is read.
CREATE FUNCTION send_notice(recruiter text, artist text, facts jsonb) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO threads (recruiter_id, artist_id) VALUES (recruiter, artist) ON CONFLICT DO NOTHING;
  INSERT INTO messages (thread_id, sender_role, notice)
  SELECT id, 'recruiter', facts FROM threads WHERE (recruiter_id, artist_id) = (recruiter, artist);
END $$;
