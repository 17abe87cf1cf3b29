CREATE FUNCTION note_first_visible() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.first_visible_at := app_now();
  RETURN NEW;
END $$;

CREATE TRIGGER artists_first_visible BEFORE INSERT OR UPDATE ON artists FOR EACH ROW
WHEN (NEW.visible AND NEW.first_visible_at IS NULL) EXECUTE FUNCTION note_first_visible();

-- An import logs one reload marker in place of its ids.
CREATE FUNCTION log_artist_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF current_setting('callboard.importing', true) IS DISTINCT FROM 'on' THEN
    PERFORM log_change('artist', ARRAY(SELECT id FROM changed));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER artists_inserted AFTER INSERT ON artists REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION log_artist_changes();

CREATE TRIGGER artists_updated AFTER UPDATE ON artists REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION log_artist_changes();

CREATE TRIGGER artists_deleted AFTER DELETE ON artists REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION log_artist_changes();

-- Foreign keys would do this too, but would refuse TRUNCATE artists.
CREATE FUNCTION forget_artists() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  holder text;
BEGIN
  FOREACH holder IN ARRAY ARRAY['artist_notes', 'artist_tags', 'review_entries'] LOOP
    EXECUTE format('DELETE FROM %I %s', holder, CASE TG_OP WHEN 'DELETE' THEN 'WHERE artist_id IN (SELECT id FROM changed)' END);
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER artists_forgotten AFTER DELETE ON artists REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION forget_artists();

CREATE TRIGGER artists_all_forgotten AFTER TRUNCATE ON artists
FOR EACH STATEMENT EXECUTE FUNCTION forget_artists();
