CREATE TABLE "rate_limit_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"password_hash" text,
	"language" text DEFAULT 'en' NOT NULL,
	"alert_lead_days" integer DEFAULT 2 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alert_deliveries" (
	"user_id" uuid NOT NULL,
	"activity_id" uuid NOT NULL,
	"start" date NOT NULL,
	"project_id" uuid NOT NULL,
	"organization_id" uuid NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"is_pushed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "alert_deliveries_user_id_activity_id_start_pk" PRIMARY KEY("user_id","activity_id","start")
);
--> statement-breakpoint
CREATE TABLE "message_counters" (
	"project_id" uuid PRIMARY KEY NOT NULL,
	"organization_id" uuid NOT NULL,
	"last_sequence" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organization_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"chat_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"pdf_url" text,
	"pdf_name" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "read_markers" (
	"user_id" uuid NOT NULL,
	"organization_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"chat_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "read_markers_user_id_project_id_chat_id_pk" PRIMARY KEY("user_id","project_id","chat_id")
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"state" text NOT NULL,
	"details" jsonb
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"push_token" text,
	"time_zone" text NOT NULL,
	"registered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "pdf_documents" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"document" jsonb NOT NULL,
	"user_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forwards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organization_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"language" text NOT NULL,
	"message" text,
	"email_count" integer NOT NULL,
	"awaited_photo_ids" uuid[] NOT NULL,
	"photo_deadline" timestamp with time zone NOT NULL,
	"pdf" jsonb,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organization_id" uuid NOT NULL,
	"project_id" uuid,
	"kind" text NOT NULL,
	"storage_key" uuid NOT NULL,
	"mime_type" text NOT NULL,
	"file_name" text NOT NULL,
	"byte_count" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_operations" (
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"organization_id" uuid NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "applied_operations_id_project_id_pk" PRIMARY KEY("id","project_id")
);
--> statement-breakpoint
CREATE TABLE "note_counters" (
	"project_id" uuid PRIMARY KEY NOT NULL,
	"organization_id" uuid NOT NULL,
	"last_note_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "note_versions" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"organization_id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"data" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"owned_since" timestamp with time zone DEFAULT now() NOT NULL,
	"last_version" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid NOT NULL,
	"collection" text NOT NULL,
	"organization_id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"note_id" uuid,
	"version" bigint NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "records_id_collection_pk" PRIMARY KEY("id","collection")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organization_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"report_number" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"filter" jsonb NOT NULL,
	"language" text NOT NULL,
	"web_editable" boolean NOT NULL,
	"title" text,
	"introduction" jsonb NOT NULL,
	"conclusion" jsonb NOT NULL,
	"note_ids" uuid[] NOT NULL,
	"note_overrides" jsonb NOT NULL,
	"pdf_state" text DEFAULT 'none' NOT NULL,
	"pdf_media_id" uuid,
	"render_id" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"issued_by" uuid,
	"issued_at" timestamp with time zone,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_deliveries" ADD CONSTRAINT "alert_deliveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_deliveries" ADD CONSTRAINT "alert_deliveries_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_counters" ADD CONSTRAINT "message_counters_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pdf_documents" ADD CONSTRAINT "pdf_documents_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forwards" ADD CONSTRAINT "forwards_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_operations" ADD CONSTRAINT "applied_operations_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_counters" ADD CONSTRAINT "note_counters_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_versions" ADD CONSTRAINT "note_versions_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organizations" ADD CONSTRAINT "organizations_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rate_limit_attempts_key_hash_expires_at_index" ON "rate_limit_attempts" USING btree ("key_hash","expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_deliveries_project_id_index" ON "alert_deliveries" USING btree ("project_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_project_id_sequence_index" ON "messages" USING btree ("project_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_chat_id_sequence_index" ON "messages" USING btree ("chat_id","sequence");--> statement-breakpoint
CREATE INDEX "pdf_documents_user_ids_index" ON "pdf_documents" USING gin ("user_ids");--> statement-breakpoint
CREATE INDEX "forwards_sender_id_created_at_index" ON "forwards" USING btree ("sender_id","created_at");--> statement-breakpoint
CREATE INDEX "note_versions_note_id_index" ON "note_versions" USING btree ("note_id");--> statement-breakpoint
CREATE INDEX "records_scope_id_version_index" ON "records" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "records_scope_id_collection_index" ON "records" USING btree ("scope_id","collection");--> statement-breakpoint
CREATE INDEX "records_note_id_index" ON "records" USING btree ("note_id") WHERE note_id is not null;--> statement-breakpoint
CREATE INDEX "records_membership_user_index" ON "records" USING btree ((data->>'userId')) WHERE collection = 'memberships';--> statement-breakpoint
CREATE INDEX "records_activity_start_index" ON "records" USING btree ((data->>'start')) WHERE collection = 'activities';--> statement-breakpoint
CREATE INDEX "records_open_note_index" ON "records" USING btree ("scope_id") WHERE collection = 'notes' and data->>'status' in ('open', 'in_progress') and data->>'isVoided' = 'false';--> statement-breakpoint
CREATE UNIQUE INDEX "reports_project_id_report_number_index" ON "reports" USING btree ("project_id","report_number");