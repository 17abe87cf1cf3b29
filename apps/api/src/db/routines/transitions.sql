-- What each event does to a candidate, whichever program caused it.
--   forward  Go to this stage, never back. After an ending, start again here.
--   advance  The same, but only while the candidate is live.
--   undo     Fall back to the furthest stage that still holds (candidate_steps, below).
--   revoke   Drop a callback, hold, offer or booking, and fall back likewise.
--   set      Go to this stage from any live one.
--   end      The same, and wind the candidate down (wind_down, below).
CREATE VIEW transitions (kind, move, stage) AS VALUES
  ('applied',             'forward', 'applied'),
  ('reconsidered',        'forward', 'applied'),
  ('shortlisted',         'forward', 'shortlisted'),
  ('invited',             'forward', 'invited'),
  ('requested',           'forward', 'invited'),
  ('request_answered',    'forward', 'accepted'),
  ('invite_accepted',     'forward', 'accepted'),
  ('slot_proposed',       'forward', 'scheduled'),
  ('slot_moved',          'forward', 'scheduled'),
  ('slot_confirmed',      'forward', 'scheduled'),
  ('slot_stands',         'forward', 'scheduled'),
  ('slot_done',           'advance', 'auditioned'),
  ('application_removed', 'undo',    NULL),
  ('unshortlisted',       'undo',    NULL),
  ('invite_cancelled',    'undo',    NULL),
  ('invite_expired',      'undo',    NULL),
  ('request_cancelled',   'undo',    NULL),
  ('slot_awaits_invite',  'undo',    NULL),
  ('slot_declined',       'undo',    NULL),
  ('slot_cancelled',      'undo',    NULL),
  ('slot_missed',         'undo',    NULL),
  ('slot_no_show',        'undo',    NULL),
  ('slot_unmarked',       'undo',    NULL),
  ('taken_back',          'revoke',  NULL),
  ('callback',            'set',     'callback'),
  ('hold',                'set',     'hold'),
  ('offered',             'set',     'offered'),
  ('booked',              'set',     'booked'),
  ('withdrew',            'end',     'declined'),
  ('invite_declined',     'end',     'declined'),
  ('request_declined',    'end',     'declined'),
  ('rejected',            'end',     'rejected'),
  ('released',            'end',     'released');

-- The stage that each record still stands for, if any.
CREATE VIEW candidate_steps (call_id, artist_id, stage) AS
SELECT call_id, artist_id,
  CASE status WHEN 'withdrawn' THEN 'declined' WHEN 'rejected' THEN 'rejected' ELSE 'applied' END
FROM applications
UNION ALL
SELECT call_id, artist_id, 'shortlisted' FROM shortlist_calls
UNION ALL
SELECT call_id, artist_id,
  CASE status WHEN 'sent' THEN 'invited' WHEN 'accepted' THEN 'accepted' WHEN 'declined' THEN 'declined' END
FROM invites
UNION ALL
SELECT call_id, artist_id,
  CASE status WHEN 'sent' THEN 'invited' WHEN 'answered' THEN 'accepted' WHEN 'declined' THEN 'declined' END
FROM requests
UNION ALL
SELECT call_id, artist_id, CASE
  WHEN slot_took_place(slots) THEN 'auditioned'
  WHEN attendance = 'no_show' THEN NULL
  WHEN status = 'declined' THEN 'declined'
  WHEN status = 'confirmed' OR (status = 'proposed' AND NOT missed AND NOT slot_awaits_invite(id)) THEN 'scheduled' END
FROM slots;

-- An ending cancels what is still to come. The recruiter's also rejects the application, and
-- takes the artist off the role's shortlist.
CREATE FUNCTION wind_down(ended events[], by_artist boolean) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE slots SET status = 'cancelled', released_by_artist = by_artist FROM unnest(ended) AS event
  WHERE (slots.call_id, slots.artist_id) = (event.call_id, event.artist_id) AND slot_is_to_come(slots);
  UPDATE slots SET awaits_new_time = false FROM unnest(ended) AS event
  WHERE (slots.call_id, slots.artist_id) = (event.call_id, event.artist_id) AND awaits_new_time;
  UPDATE invites SET status = 'cancelled' FROM unnest(ended) AS event
  WHERE (invites.call_id, invites.artist_id) = (event.call_id, event.artist_id) AND invite_is_open(invites);
  UPDATE requests SET status = 'cancelled' FROM unnest(ended) AS event
  WHERE (requests.call_id, requests.artist_id) = (event.call_id, event.artist_id) AND status = 'sent';
  IF NOT by_artist THEN
    UPDATE applications SET status = 'rejected' FROM unnest(ended) AS event
    WHERE (applications.call_id, applications.artist_id) = (event.call_id, event.artist_id)
      AND status NOT IN ('rejected', 'withdrawn');
    PERFORM unlink_shortlist(ARRAY(SELECT candidate_id(call_id, artist_id) FROM unnest(ended)), true);
  END IF;
END $$;

-- Live stages count up from 1. An ended candidate, or one who has left the pipeline, is at 0.
CREATE FUNCTION stage_rank(stage text) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT coalesce(array_position(ARRAY['applied', 'shortlisted', 'invited', 'accepted', 'scheduled',
    'auditioned', 'callback', 'hold', 'offered', 'booked'], stage), 0)
$$;

-- Null takes the row out of the pipeline.
CREATE FUNCTION next_stage(candidate candidates, move text, target text) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  reached integer := stage_rank(candidate.stage);
BEGIN
  IF reached = 0 AND move <> 'forward' THEN
    RETURN candidate.stage;
  ELSIF move IN ('set', 'end') OR stage_rank(target) > reached THEN
    RETURN target;
  ELSIF move = 'revoke' OR (move = 'undo' AND reached < stage_rank('callback')) THEN
    RETURN (
      SELECT stage FROM candidate_steps
      WHERE (call_id, artist_id) = (candidate.call_id, candidate.artist_id)
        AND stage IS NOT NULL AND stage_rank(stage) <= reached
      ORDER BY stage_rank(stage) DESC, stage = 'declined' DESC LIMIT 1);
  END IF;
  RETURN candidate.stage;
END $$;
