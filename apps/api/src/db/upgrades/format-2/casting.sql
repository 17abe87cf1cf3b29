-- Columns that are new in format 2.
UPDATE projects SET archived_from = CASE
  WHEN EXISTS (SELECT FROM calls WHERE project_id = projects.id AND status <> 'draft') THEN 'active' ELSE 'draft' END
WHERE status = 'archived';

UPDATE shortlist_calls SET recruiter_id = entry.recruiter_id, artist_id = entry.artist_id
FROM shortlist_entries AS entry WHERE entry.id = entry_id;

-- Format 1 stored each notification's text, less the artist's name.
UPDATE notifications SET
  event_kind = CASE kind
    WHEN 'application' THEN split_part(deed, ' ', 1)
    WHEN 'invite_response' THEN 'invite_' || split_part(deed, ' ', 1)
    WHEN 'slot_response' THEN 'slot_' || split_part(deed, ' ', 1)
    ELSE 'message_received' END,
  detail = jsonb_strip_nulls(jsonb_build_object(
    'role', substring(deed FROM CASE kind WHEN 'application' THEN '^(?:[a-z]+ ){2}(.*)' ELSE '^(?:[a-z]+ ){4}(.+)' END),
    'type', CASE kind WHEN 'slot_response' THEN split_part(deed, ' ', 3) END));

-- A slot that was confirmed and is proposed now has been moved.
UPDATE slots SET was_confirmed = true, was_moved = status = 'proposed' WHERE id IN (
  SELECT ref_id FROM notifications WHERE event_kind = 'slot_confirmed'
  UNION ALL
  SELECT slot_id FROM invites JOIN slots ON slots.id = slot_id WHERE invites.status = 'accepted' AND slots.status = 'proposed' AND updated_at > responded_at);

-- History, as far as the records tell it. What time has done since is stored by the first read or sweep.
INSERT INTO events (kind, recruiter_id, call_id, artist_id, ref_id, detail, at)
SELECT kind, recruiter_id, call_id, artist_id, id, detail, at FROM (
  SELECT 1 AS turn, 'applied' AS kind, recruiter_id, call_id, artist_id, id, '{}'::jsonb AS detail, created_at AS at
  FROM applications
  UNION ALL SELECT 2, 'shortlisted', recruiter_id, call_id, artist_id, NULL, '{}', linked_at FROM shortlist_calls
  UNION ALL SELECT 3, 'invited', recruiter_id, call_id, artist_id, id, '{}', sent_at FROM invites
  UNION ALL SELECT 4, 'slot_proposed', recruiter_id, call_id, artist_id, id, slot_detail(slots), created_at FROM slots
  UNION ALL SELECT 5, 'invite_' || status, recruiter_id, call_id, artist_id, id, '{}',
    CASE status WHEN 'expired' THEN expires_at ELSE coalesce(responded_at, sent_at) END
  FROM invites WHERE status <> 'sent'
  UNION ALL SELECT 6, 'slot_' || status, recruiter_id, call_id, artist_id, id,
    slot_detail(slots), CASE status WHEN 'done' THEN slot_end(slots) ELSE updated_at END
  FROM slots WHERE status <> 'proposed'
  UNION ALL SELECT 7, CASE status WHEN 'withdrawn' THEN 'withdrew' ELSE status END, recruiter_id, call_id, artist_id, id, '{}', status_at
  FROM applications WHERE status IN ('withdrawn', 'rejected')
) AS past WHERE call_id IS NOT NULL ORDER BY at, turn, id;

-- An ending cancelled nothing in format 1, so only records begun after the last one count.
WITH endings AS (
  SELECT DISTINCT ON (call_id, artist_id) call_id, artist_id, stage, at
  FROM events JOIN transitions USING (kind) WHERE move = 'end' ORDER BY call_id, artist_id, id DESC
), steps AS (
  SELECT call_id, artist_id, 'applied' AS stage, created_at AS began, created_at AS since FROM applications
  UNION ALL SELECT call_id, artist_id, 'shortlisted', linked_at, linked_at FROM shortlist_calls
  UNION ALL SELECT call_id, artist_id, CASE status WHEN 'sent' THEN 'invited' ELSE status END, sent_at, coalesce(responded_at, sent_at)
  FROM invites WHERE status IN ('sent', 'accepted')
  UNION ALL SELECT call_id, artist_id, CASE status WHEN 'done' THEN 'auditioned' WHEN 'declined' THEN 'declined' ELSE 'scheduled' END,
    created_at, CASE status WHEN 'done' THEN slot_end(slots) WHEN 'declined' THEN updated_at ELSE created_at END
  FROM slots WHERE status <> 'cancelled' AND NOT (status = 'proposed' AND slot_awaits_invite(id))
), standings AS (
  SELECT DISTINCT ON (call_id, artist_id) * FROM (
    SELECT call_id, artist_id, steps.stage, since FROM steps LEFT JOIN endings USING (call_id, artist_id)
    WHERE at IS NULL OR began > at
    UNION ALL SELECT * FROM endings
  ) AS standing ORDER BY call_id, artist_id, stage_rank(stage) DESC, since DESC
)
INSERT INTO candidates (id, recruiter_id, project_id, call_id, artist_id, stage, since, activity_at)
SELECT candidate_id(call_id, artist_id), recruiter_id, project_id, call_id, artist_id, stage, coalesce(since, latest), latest
FROM (SELECT call_id, artist_id, max(at) AS latest FROM events GROUP BY 1, 2) AS pairs
JOIN calls ON calls.id = call_id LEFT JOIN standings USING (call_id, artist_id);

-- The planner knows nothing yet of the rows above.
ANALYZE candidates;

INSERT INTO candidates (id, recruiter_id, project_id, artist_id, stage, since, activity_at)
SELECT candidate_id(project_id, artist_id), recruiter_id, project_id, artist_id, 'shortlisted', added_at, added_at
FROM shortlist_entries AS entry WHERE has_no_role(entry);

UPDATE candidates SET activity_at = last_message_at FROM threads
WHERE (threads.recruiter_id, threads.artist_id) = (candidates.recruiter_id, candidates.artist_id) AND last_message_at > activity_at;

UPDATE slots SET awaits_new_time = true
WHERE status = 'declined' AND call_id IS NOT NULL
  AND NOT EXISTS (
    SELECT FROM events WHERE (events.call_id, events.artist_id) = (slots.call_id, slots.artist_id)
      AND kind IN ('slot_proposed', 'withdrew', 'invite_declined', 'rejected') AND at > updated_at);

INSERT INTO dashboard_backlog (recruiter_id, kind, ref_id) SELECT DISTINCT recruiter_id, 'person', artist_id FROM candidates;
