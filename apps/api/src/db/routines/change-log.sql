-- A null id tells the topic's followers to reload. The notification only wakes them.
CREATE FUNCTION log_change(topic text, ref_ids text[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO changes (topic, ref_id) SELECT topic, unnest(ref_ids);
  IF FOUND THEN
    PERFORM pg_notify('callboard_changes', topic);
  END IF;
END $$;
