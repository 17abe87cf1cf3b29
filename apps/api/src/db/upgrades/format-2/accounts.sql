-- Artists who were approached before there was a quota are not new contacts.
INSERT INTO contacts (recruiter_id, artist_id)
SELECT recruiter_id, artist_id FROM invites
UNION SELECT recruiter_id, artist_id FROM slots
UNION SELECT recruiter_id, artist_id FROM threads
WHERE EXISTS (SELECT FROM messages WHERE thread_id = threads.id AND sender_role = 'recruiter');
