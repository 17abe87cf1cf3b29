-- The API answers 409 with the code, and words the reason in http/refusals.ts.
CREATE FUNCTION refuse(code text, reason text DEFAULT NULL) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION USING ERRCODE = 'CB409', MESSAGE = coalesce(reason, code), HINT = code;
END $$;
