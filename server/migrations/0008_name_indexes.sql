CREATE INDEX "users_name_index" ON "users" USING btree ("org_id","search_text","id");--> statement-breakpoint
CREATE INDEX "teams_name_index" ON "teams" USING btree ("org_id","search_text","id");