CREATE INDEX "attachments_user_index" ON "attachments" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE INDEX "results_user_index" ON "results" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE INDEX "status_requests_user_index" ON "status_requests" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE INDEX "time_entries_user_index" ON "time_entries" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE INDEX "updates_user_index" ON "updates" USING btree ("user_id","updated_at");