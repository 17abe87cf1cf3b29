INSERT INTO categories (id, name, "order") VALUES
  ('actor', 'Actors', 1), ('model', 'Models', 2), ('singer', 'Singers', 3),
  ('musician', 'Musicians', 4), ('dancer', 'Dancers', 5), ('photographer', 'Photographers', 6),
  ('voice-artist', 'Voice artists', 7), ('anchor', 'Anchors', 8), ('comedian', 'Comedians', 9),
  ('influencer', 'Influencers', 10), ('writer', 'Writers', 11), ('director', 'Directors', 12),
  ('cinematographer', 'Cinematographers', 13), ('editor', 'Editors', 14),
  ('choreographer', 'Choreographers', 15), ('makeup-artist', 'Makeup artists', 16),
  ('stylist', 'Stylists', 17), ('stunt-performer', 'Stunt performers', 18);
--> statement-breakpoint
CREATE FUNCTION note_first_visible() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.first_visible_at := app_now();
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER artists_first_visible BEFORE INSERT OR UPDATE ON artists FOR EACH ROW
WHEN (NEW.visible AND NEW.first_visible_at IS NULL) EXECUTE FUNCTION note_first_visible();
--> statement-breakpoint
CREATE FUNCTION log_artist_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM log_change('artist', ARRAY(SELECT id FROM changed));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER artists_inserted AFTER INSERT ON artists REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION log_artist_changes();
--> statement-breakpoint
CREATE TRIGGER artists_updated AFTER UPDATE ON artists REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION log_artist_changes();
--> statement-breakpoint
CREATE TRIGGER artists_deleted AFTER DELETE ON artists REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION log_artist_changes();
