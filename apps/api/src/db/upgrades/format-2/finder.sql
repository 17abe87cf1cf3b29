-- The finder reads more kinds of record, and knows whom each is about.
INSERT INTO dashboard_backlog (recruiter_id, kind, ref_id)
SELECT recruiter_id, kind, ref_id FROM finder_entries WHERE kind IN ('note', 'thread')
UNION ALL SELECT recruiter_id, 'slot', id FROM slots
UNION ALL SELECT recruiter_id, 'invite', id FROM invites
UNION ALL SELECT recruiter_id, 'application', id FROM applications WHERE cover_note <> '';
