INSERT INTO installation DEFAULT VALUES;
--> statement-breakpoint
-- Taking a transaction id before reading the clock makes the transaction visible in
-- pg_stat_activity no later than its first updated_at. The pull cursor relies on that.
CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_current_xact_id();
  NEW.updated_at := date_trunc('milliseconds', clock_timestamp());
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON organisations FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON users FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON projects FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON teams FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON team_members FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON templates FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON activities FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON activity_totals FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON time_entries FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON updates FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON results FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON attachments FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON status_requests FOR EACH ROW EXECUTE FUNCTION set_updated_at();
--> statement-breakpoint
CREATE FUNCTION create_activity_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO activity_totals (activity_id, org_id) SELECT id, org_id FROM new_rows;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER create_activity_totals AFTER INSERT ON activities
REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION create_activity_totals();
--> statement-breakpoint
-- Writers lock the activity rows in id order first, which also orders the updates of totals below.
CREATE FUNCTION add_time_entries_to_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE activity_totals SET logged_minutes = logged_minutes + added.minutes, last_report_at = now()
  FROM (SELECT activity_id, sum(minutes) AS minutes FROM new_rows GROUP BY activity_id) AS added
  WHERE activity_totals.activity_id = added.activity_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER add_to_totals AFTER INSERT ON time_entries
REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION add_time_entries_to_totals();
--> statement-breakpoint
CREATE FUNCTION set_last_report_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE activity_totals SET last_report_at = now() WHERE activity_id IN (SELECT activity_id FROM new_rows);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER set_last_report_at AFTER INSERT ON updates
REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION set_last_report_at();
--> statement-breakpoint
CREATE TRIGGER set_last_report_at AFTER INSERT ON results
REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION set_last_report_at();
--> statement-breakpoint
-- A voided result has no minutes, but touching the totals row makes phones pull the new result count.
CREATE FUNCTION subtract_from_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE activity_totals
  SET logged_minutes = logged_minutes - coalesce((to_jsonb(NEW) ->> 'minutes')::integer, 0)
  WHERE activity_id = NEW.activity_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER subtract_from_totals AFTER UPDATE OF voided_at ON time_entries
FOR EACH ROW WHEN (OLD.voided_at IS NULL AND NEW.voided_at IS NOT NULL) EXECUTE FUNCTION subtract_from_totals();
--> statement-breakpoint
CREATE TRIGGER subtract_from_totals AFTER UPDATE OF voided_at ON results
FOR EACH ROW WHEN (OLD.voided_at IS NULL AND NEW.voided_at IS NOT NULL) EXECUTE FUNCTION subtract_from_totals();
--> statement-breakpoint
CREATE FUNCTION record_former_assignments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.team_id <> NEW.team_id THEN
    INSERT INTO former_activity_teams (org_id, activity_id, team_id, ended_at)
    VALUES (OLD.org_id, OLD.id, OLD.team_id, now())
    ON CONFLICT (activity_id, team_id) DO UPDATE SET ended_at = now();
  END IF;
  IF OLD.template_id IS NOT NULL AND OLD.template_id IS DISTINCT FROM NEW.template_id THEN
    INSERT INTO former_activity_templates (org_id, activity_id, template_id, ended_at)
    VALUES (OLD.org_id, OLD.id, OLD.template_id, now())
    ON CONFLICT (activity_id, template_id) DO UPDATE SET ended_at = now();
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_former_assignments AFTER UPDATE OF team_id, template_id ON activities
FOR EACH ROW WHEN (OLD.status <> 'draft') EXECUTE FUNCTION record_former_assignments();
