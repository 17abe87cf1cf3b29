-- Every rule reads the time here, so that tests can move it. Column defaults use it, so it
-- is replaced in place and never dropped.
CREATE OR REPLACE FUNCTION app_now() RETURNS timestamptz LANGUAGE sql STABLE PARALLEL SAFE
AS $$ SELECT date_trunc('milliseconds', statement_timestamp()) $$;
