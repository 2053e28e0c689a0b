-- The transaction id is still taken before the clock is read. An initialiser is evaluated directly,
-- whereas PERFORM runs a query for each row.
CREATE OR REPLACE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  transaction_id xid8 := pg_current_xact_id();
BEGIN
  NEW.updated_at := date_trunc('milliseconds', clock_timestamp());
  RETURN NEW;
END $$;
