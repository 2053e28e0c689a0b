-- Phones pull a team's activities again when the team row changes. That brings back the activities
-- of a restored project, without resending them after every other edit of a project.
CREATE FUNCTION touch_project_teams() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE teams SET updated_at = now() WHERE project_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER touch_project_teams AFTER UPDATE OF archived_at ON projects
FOR EACH ROW WHEN (OLD.archived_at IS NOT NULL AND NEW.archived_at IS NULL) EXECUTE FUNCTION touch_project_teams();
