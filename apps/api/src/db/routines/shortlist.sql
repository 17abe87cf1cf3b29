-- Each candidate, with the application that is being shortlisted if there is one.
CREATE VIEW shortlistings AS
SELECT own.id, own.recruiter_id, own.project_id, own.call_id, own.artist_id,
  application.id AS application_id, coalesce(application.status_at, app_now()) AS at
FROM candidates AS own LEFT JOIN applications AS application
  ON (application.call_id, application.artist_id, application.status) = (own.call_id, own.artist_id, 'shortlisted');

-- Puts these candidates on their role's shortlist.
CREATE FUNCTION link_shortlist(ids text[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF coalesce(cardinality(ids), 0) = 0 THEN
    RETURN;
  END IF;
  -- A link that outlasted the artist's no is there already, but restarts them all the same.
  INSERT INTO events (kind, recruiter_id, call_id, artist_id)
  SELECT 'shortlisted', own.recruiter_id, call_id, artist_id FROM candidates AS own JOIN shortlist_calls USING (call_id, artist_id)
  WHERE own.id = ANY (ids) AND stage_rank(stage) < stage_rank('shortlisted');
  INSERT INTO shortlist_entries (recruiter_id, project_id, artist_id, made_by_application_id, added_at)
  SELECT recruiter_id, project_id, artist_id, application_id, at FROM shortlistings WHERE id = ANY (ids)
  ON CONFLICT DO NOTHING;
  INSERT INTO shortlist_calls (entry_id, call_id, linked_at)
  SELECT entry.id, call_id, at FROM shortlistings JOIN shortlist_entries AS entry USING (project_id, artist_id)
  WHERE shortlistings.id = ANY (ids) ON CONFLICT DO NOTHING;
END $$;

-- Takes these candidates off their role's shortlist. An entry that is left with no link and no
-- note goes too, after a rejection or if shortlisting this application made it.
CREATE FUNCTION unlink_shortlist(ids text[], is_rejection boolean) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  unlinked text[];
  made text[];
BEGIN
  SELECT array_agg(entry.id), array_agg(entry.id) FILTER (WHERE application.id = made_by_application_id)
  INTO unlinked, made FROM candidates AS own
  JOIN shortlist_calls AS link ON (link.call_id, link.artist_id) = (own.call_id, own.artist_id)
  JOIN shortlist_entries AS entry ON entry.id = entry_id
  LEFT JOIN applications AS application ON (application.call_id, application.artist_id) = (own.call_id, own.artist_id)
  WHERE own.id = ANY (ids);
  IF unlinked IS NULL THEN
    RETURN;
  END IF;
  DELETE FROM shortlist_calls AS link USING candidates AS own
  WHERE own.id = ANY (ids) AND (link.call_id, link.artist_id) = (own.call_id, own.artist_id);
  DELETE FROM shortlist_entries WHERE id = ANY (CASE WHEN is_rejection THEN unlinked ELSE made END) AND note = ''
    AND NOT EXISTS (SELECT FROM shortlist_calls WHERE entry_id = id);
  UPDATE shortlist_entries SET made_by_application_id = NULL WHERE id = ANY (made);
END $$;

CREATE FUNCTION admit_link() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT recruiter_id, artist_id INTO NEW.recruiter_id, NEW.artist_id FROM shortlist_entries WHERE id = NEW.entry_id;
  RETURN NEW;
END $$;

CREATE TRIGGER shortlist_calls_admit BEFORE INSERT ON shortlist_calls FOR EACH ROW EXECUTE FUNCTION admit_link();

-- An application reads shortlisted while its link is there.
CREATE FUNCTION follow_links() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  links shortlist_calls[] := ARRAY(SELECT changed::shortlist_calls FROM changed WHERE NOT is_erased(recruiter_id));
  is_added boolean := TG_OP = 'INSERT';
BEGIN
  IF links = '{}' THEN
    RETURN NULL;
  END IF;
  INSERT INTO events (kind, recruiter_id, call_id, artist_id, at)
  SELECT CASE WHEN is_added THEN 'shortlisted' ELSE 'unshortlisted' END, recruiter_id, call_id, artist_id,
    CASE WHEN is_added THEN linked_at ELSE app_now() END
  FROM unnest(links);
  UPDATE applications SET status = CASE WHEN is_added THEN 'shortlisted' ELSE 'viewed' END FROM unnest(links) AS link
  WHERE (applications.call_id, applications.artist_id) = (link.call_id, link.artist_id)
    AND status <> 'withdrawn' AND (status = 'shortlisted') <> is_added;
  RETURN NULL;
END $$;

CREATE TRIGGER shortlist_calls_follow_insert AFTER INSERT ON shortlist_calls REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION follow_links();

CREATE TRIGGER shortlist_calls_follow_delete AFTER DELETE ON shortlist_calls REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION follow_links();

-- Someone on a project's shortlist who is up for none of its calls has a row of their own.
CREATE FUNCTION has_no_role(entry shortlist_entries) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT EXISTS (SELECT FROM shortlist_entries WHERE id = entry.id)
    AND NOT EXISTS (SELECT FROM shortlist_calls WHERE entry_id = entry.id)
    AND NOT EXISTS (
      SELECT FROM (SELECT * FROM candidates WHERE artist_id = entry.artist_id OFFSET 0) AS theirs
      WHERE project_id = entry.project_id AND call_id IS NOT NULL AND stage_rank(stage) > 0)
$$;

CREATE FUNCTION place_without_role(entries shortlist_entries[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  waiting shortlist_entries[] := ARRAY(SELECT entry FROM unnest(entries) AS entry WHERE has_no_role(entry));
  placed text[] := ARRAY(
    SELECT id FROM candidates WHERE stage IS NOT NULL AND id = ANY (ARRAY(
      SELECT candidate_id(project_id, artist_id) FROM unnest(entries)
      EXCEPT SELECT candidate_id(project_id, artist_id) FROM unnest(waiting))));
BEGIN
  IF waiting <> '{}' THEN
    INSERT INTO candidates (id, recruiter_id, project_id, artist_id, stage, since, activity_at)
    SELECT DISTINCT candidate_id(project_id, artist_id), recruiter_id, project_id, artist_id, 'shortlisted', added_at, added_at
    FROM unnest(waiting) ON CONFLICT (id) DO UPDATE SET stage = excluded.stage, since = excluded.since
    WHERE candidates.stage IS NULL;
  END IF;
  IF placed <> '{}' THEN
    PERFORM hand_over_reviews(placed);
    DELETE FROM candidates WHERE id = ANY (placed) AND rating IS NULL AND note = '' AND NOT backup;
    UPDATE candidates SET stage = NULL WHERE id = ANY (placed);
  END IF;
END $$;

CREATE FUNCTION follow_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM place_without_role(ARRAY(SELECT changed::shortlist_entries FROM changed WHERE NOT is_erased(recruiter_id)));
  RETURN NULL;
END $$;

CREATE TRIGGER shortlist_entries_follow_insert AFTER INSERT ON shortlist_entries REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION follow_entries();

CREATE TRIGGER shortlist_entries_follow_delete AFTER DELETE ON shortlist_entries REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION follow_entries();
