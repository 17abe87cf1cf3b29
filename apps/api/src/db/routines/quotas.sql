-- Daily quotas start again at midnight UTC.
CREATE FUNCTION next_quota_reset() RETURNS timestamptz LANGUAGE sql STABLE
AS $$ SELECT date_trunc('day', app_now(), 'UTC') + interval '24 hours' $$;

-- An account gets a tenth until its address is confirmed.
CREATE FUNCTION daily_limit(setting integer, email_confirmed boolean) RETURNS integer LANGUAGE sql IMMUTABLE
AS $$ SELECT CASE WHEN email_confirmed THEN setting ELSE ceil(setting / 10.0)::integer END $$;
