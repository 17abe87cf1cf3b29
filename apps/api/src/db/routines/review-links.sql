-- A link goes with the last of its candidates.
CREATE FUNCTION drop_empty_links() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM review_links WHERE id = ANY (ARRAY(SELECT link_id FROM removed))
    AND NOT EXISTS (SELECT FROM review_entries WHERE link_id = review_links.id);
  RETURN NULL;
END $$;

CREATE TRIGGER review_entries_removed AFTER DELETE ON review_entries REFERENCING OLD TABLE AS removed
FOR EACH STATEMENT EXECUTE FUNCTION drop_empty_links();

-- Someone shared before they had a role keeps their place on the link, and their votes, once they have one.
CREATE FUNCTION hand_over_reviews(roleless text[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  move record;
BEGIN
  FOR move IN
    SELECT DISTINCT ON (former.id) former.id AS former, heir.id AS heir FROM candidates AS former
    JOIN candidates AS heir USING (artist_id, recruiter_id, project_id)
    WHERE former.id = ANY (ARRAY(SELECT candidate_id FROM review_entries WHERE candidate_id = ANY (roleless)))
      AND heir.call_id IS NOT NULL AND heir.stage IS NOT NULL
    ORDER BY former.id, heir.since DESC, heir.id
  LOOP
    UPDATE review_entries SET candidate_id = move.heir WHERE candidate_id = move.former
      AND link_id NOT IN (SELECT link_id FROM review_entries WHERE candidate_id = move.heir);
    UPDATE votes SET candidate_id = move.heir WHERE candidate_id = move.former
      AND reviewer_key NOT IN (SELECT reviewer_key FROM votes WHERE candidate_id = move.heir);
  END LOOP;
END $$;
