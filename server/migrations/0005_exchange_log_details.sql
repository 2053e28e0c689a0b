ALTER TABLE "exchange_logs" ADD COLUMN "user_id" uuid;--> statement-breakpoint
ALTER TABLE "exchange_logs" ADD COLUMN "format" text DEFAULT 'json' NOT NULL;--> statement-breakpoint
ALTER TABLE "exchange_logs" ADD COLUMN "message" text;--> statement-breakpoint
ALTER TABLE "exchange_logs" ADD COLUMN "project_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "exchange_logs" ADD COLUMN "activity_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "exchange_logs" ADD CONSTRAINT "exchange_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "exchange_logs_api_key_index" ON "exchange_logs" USING btree ("api_key_id","at");