-- In format 1 a bar and a hyphen only divided words. Now one joins and the other may exclude.
UPDATE saved_searches SET params = params || (
  SELECT jsonb_object_agg(key, btrim(regexp_replace(value, '[|｜]|(?<![A-Za-z0-9])[-－]', ' ', 'g')))
  FROM jsonb_each_text(params) WHERE key IN ('q', 'skills', 'lang'))
WHERE params ?| ARRAY['q', 'skills', 'lang'];

-- Words of other scripts now fold further, so the finder derives them again.
INSERT INTO dashboard_backlog (recruiter_id, kind, ref_id)
SELECT recruiter_id, kind, ref_id FROM finder_entries WHERE words ~ '[^ -~]';
