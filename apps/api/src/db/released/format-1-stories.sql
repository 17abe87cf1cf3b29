-- Played through format 1's own triggers, on top of format-1.json. Each artist has one story.
-- at 2027-01-01 09:00Z
INSERT INTO artists (id, stage_name, categories, gender, birth_year, experience, city, lat, lng, visible)
SELECT id, upper(id), '{actor}', 'female', 1995, 'mid', 'Mumbai', 19, 72, true FROM string_to_table('abcdefghijklm', NULL) AS id;
INSERT INTO projects (id, recruiter_id, title) SELECT name, id, name FROM recruiters, unnest('{p, old}'::text[]) AS name;
UPDATE projects SET status = 'archived' WHERE id = 'old';
INSERT INTO calls (id, project_id, recruiter_id, title, category_id, gender, age_min, age_max, lat, lng, city, mode, deadline,
  time_zone, closes_at, openings, status)
SELECT name, 'p', id, 'Waiting for a friend from home', 'actor', 'any', 20, 40, 19, 72, 'Mumbai', 'in_person', '2027-03-01',
  'Asia/Kolkata', '2027-03-01 18:30Z', 1, 'published' FROM recruiters, unnest('{role, gone}'::text[]) AS name;
INSERT INTO applications (id, call_id, artist_id) SELECT id, 'role', id FROM string_to_table('abcdk', NULL) AS id;
INSERT INTO applications (id, call_id, artist_id) VALUES ('m', 'gone', 'm');
INSERT INTO shortlist_entries (recruiter_id, project_id, artist_id) SELECT id, 'p', 'i' FROM recruiters;
-- at 2027-01-02 09:00Z
UPDATE applications SET status = 'rejected' WHERE id = 'd';
UPDATE applications SET status = 'shortlisted' WHERE id = 'k';
INSERT INTO slots (id, call_id, artist_id, type, start, duration_min)
SELECT id, 'role', id, 'interview', CASE WHEN id IN ('g', 'k') THEN '2027-01-04 09:00Z' ELSE '2027-01-09 09:00Z' END::timestamptz, 30
FROM string_to_table('bfghkl', NULL) AS id;
INSERT INTO invites (id, call_id, artist_id, slot_id)
SELECT id, 'role', id, CASE WHEN id IN ('g', 'h') THEN id END FROM string_to_table('ceghj', NULL) AS id;
-- at 2027-01-03 09:00Z
UPDATE slots SET status = 'confirmed' WHERE id IN ('b', 'l');
UPDATE slots SET status = 'declined' WHERE id = 'f';
UPDATE invites SET status = 'declined' WHERE id = 'e';
UPDATE invites SET status = 'accepted' WHERE id = 'g';
UPDATE invites SET status = 'cancelled' WHERE id = 'j';
INSERT INTO invites (call_id, artist_id) VALUES ('role', 'd');
-- at 2027-01-05 09:00Z
UPDATE slots SET status = 'done' WHERE id = 'g';
UPDATE slots SET start = '2027-01-10 09:00Z' WHERE id = 'l';
UPDATE applications SET status = 'withdrawn' WHERE id = 'b';
UPDATE applications SET status = 'rejected' WHERE id = 'c';
UPDATE calls SET status = 'closed' WHERE id = 'gone';
DELETE FROM calls WHERE id = 'gone';
