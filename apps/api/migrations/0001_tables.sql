CREATE TABLE "business_profiles" (
	"recruiter_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"company_name" text NOT NULL,
	"role_title" text NOT NULL,
	"company_type" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"logo_path" text COLLATE "C",
	"website" text,
	"bio" text DEFAULT '' NOT NULL,
	CONSTRAINT "business_profiles_company_type" CHECK (company_type in ('production', 'agency', 'brand', 'independent', 'other'))
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"caller" text COLLATE "C" NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"request_hash" text NOT NULL,
	"outcome" jsonb,
	"created_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	CONSTRAINT "idempotency_keys_caller_key_pk" PRIMARY KEY("caller","key")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"recruiter_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recruiters" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"auth_uid" text COLLATE "C" DEFAULT gen_random_uuid()::text NOT NULL,
	"email" text,
	"password_hash" text,
	"created_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"push_tokens" text[] DEFAULT '{}' NOT NULL,
	"notify_prefs" jsonb DEFAULT '{"applications":true,"responses":true,"messages":true}'::jsonb NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "recruiters_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"created_at" timestamp with time zone DEFAULT app_now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"attempts" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "artists" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"stage_name" text NOT NULL,
	"categories" text[] NOT NULL,
	"gender" text NOT NULL,
	"birth_year" integer NOT NULL,
	"height_cm" integer,
	"languages" text[] DEFAULT '{}' NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"experience" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"photo_path" text COLLATE "C",
	"portfolio" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"reels" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"credits" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"last_active_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"visible" boolean NOT NULL,
	"first_visible_at" timestamp with time zone,
	CONSTRAINT "artists_gender" CHECK (gender in ('female', 'male', 'non_binary', 'undisclosed')),
	CONSTRAINT "artists_experience" CHECK (experience in ('new', 'mid', 'pro'))
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"sequence" bigserial NOT NULL,
	"thread_id" text COLLATE "C" NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"sender_role" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "messages_sender_role" CHECK (sender_role in ('recruiter', 'artist')),
	CONSTRAINT "messages_body" CHECK (char_length(body) between 1 and 2000)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"sequence" bigserial NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" text COLLATE "C" NOT NULL,
	"artist_id" text COLLATE "C" NOT NULL,
	"deed" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"artist_id" text COLLATE "C" NOT NULL,
	"last_message_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"unread_for_recruiter" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "threads_once" UNIQUE("artist_id","recruiter_id")
);
--> statement-breakpoint
CREATE TABLE "artist_backlog" (
	"artist_id" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dashboard_backlog" (
	"recruiter_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"ref_id" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "finder_entries" (
	"recruiter_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"ref_id" text COLLATE "C" NOT NULL,
	"words" text COLLATE "C" NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "finder_entries_ref_id_kind_recruiter_id_pk" PRIMARY KEY("ref_id","kind","recruiter_id")
);
--> statement-breakpoint
CREATE TABLE "pipeline" (
	"id" text COLLATE "C" NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"artist_id" text COLLATE "C" NOT NULL,
	"project_id" text COLLATE "C" NOT NULL,
	"call_id" text COLLATE "C",
	"stage" text NOT NULL,
	"since" timestamp with time zone NOT NULL,
	"slot_start" timestamp with time zone,
	"role_count" integer NOT NULL,
	"application_id" text COLLATE "C",
	"application_status" text,
	"activity_at" timestamp with time zone NOT NULL,
	"is_out" boolean NOT NULL,
	"sort_name" text COLLATE "C",
	"distance_km" double precision,
	"point_decimals" integer NOT NULL,
	"need" text,
	"need_ref_id" text COLLATE "C",
	"need_at" timestamp with time zone,
	"stale_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "media" (
	"path" text COLLATE "C" PRIMARY KEY NOT NULL,
	"uploader" text COLLATE "C",
	"delete_after" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "media_uses" (
	"kind" text NOT NULL,
	"holder_id" text COLLATE "C" NOT NULL,
	"path" text COLLATE "C" NOT NULL,
	CONSTRAINT "media_uses_holder_id_kind_path_pk" PRIMARY KEY("holder_id","kind","path")
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"name" text NOT NULL,
	"params" jsonb NOT NULL,
	"place_name" text,
	"near_me" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"last_opened_at" timestamp with time zone DEFAULT app_now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "change_horizon" (
	"pruned_below" xid8 NOT NULL,
	"next_prune_below" xid8 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"topic" text NOT NULL,
	"ref_id" text COLLATE "C",
	"txid" xid8 DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sweep_runs" (
	"name" text COLLATE "C" PRIMARY KEY NOT NULL,
	"started_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"artist_id" text COLLATE "C" NOT NULL,
	"call_id" text COLLATE "C",
	"call_title" text NOT NULL,
	"cover_note" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	"status_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	CONSTRAINT "applications_once" UNIQUE("call_id","artist_id"),
	CONSTRAINT "applications_status" CHECK (status in ('new', 'viewed', 'shortlisted', 'rejected', 'withdrawn'))
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"project_id" text COLLATE "C" NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"title" text NOT NULL,
	"category_id" text COLLATE "C" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"gender" text NOT NULL,
	"age_min" integer NOT NULL,
	"age_max" integer NOT NULL,
	"languages" text[] DEFAULT '{}' NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"city" text NOT NULL,
	"mode" text NOT NULL,
	"pay_note" text,
	"deadline" date NOT NULL,
	"time_zone" text NOT NULL,
	"closes_at" timestamp with time zone NOT NULL,
	"openings" integer NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"application_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	CONSTRAINT "calls_status" CHECK (status in ('draft', 'published', 'closed')),
	CONSTRAINT "calls_age_range" CHECK (status <> 'published' or (0 <= age_min and age_min <= age_max and age_max <= 99))
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"artist_id" text COLLATE "C" NOT NULL,
	"call_id" text COLLATE "C",
	"call_title" text NOT NULL,
	"message" text DEFAULT '' NOT NULL,
	"slot_id" text COLLATE "C",
	"status" text DEFAULT 'sent' NOT NULL,
	"sent_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"expires_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"responded_at" timestamp with time zone,
	CONSTRAINT "invites_status" CHECK (status in ('sent', 'accepted', 'declined', 'expired', 'cancelled'))
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"created_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	CONSTRAINT "projects_status" CHECK (status in ('draft', 'active', 'archived'))
);
--> statement-breakpoint
CREATE TABLE "shortlist_calls" (
	"entry_id" text COLLATE "C" NOT NULL,
	"call_id" text COLLATE "C" NOT NULL,
	"linked_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	CONSTRAINT "shortlist_calls_entry_id_call_id_pk" PRIMARY KEY("entry_id","call_id")
);
--> statement-breakpoint
CREATE TABLE "shortlist_entries" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"project_id" text COLLATE "C" NOT NULL,
	"artist_id" text COLLATE "C" NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"added_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"made_by_application_id" text COLLATE "C",
	CONSTRAINT "shortlist_once" UNIQUE("project_id","artist_id")
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"recruiter_id" text COLLATE "C" NOT NULL,
	"artist_id" text COLLATE "C" NOT NULL,
	"call_id" text COLLATE "C",
	"call_title" text NOT NULL,
	"type" text NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"place" text,
	"video_link" text,
	"notes" text,
	"status" text DEFAULT 'proposed' NOT NULL,
	"created_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT app_now() NOT NULL,
	CONSTRAINT "slots_duration" CHECK (duration_min between 15 and 240),
	CONSTRAINT "slots_status" CHECK (status in ('proposed', 'confirmed', 'declined', 'cancelled', 'done'))
);
--> statement-breakpoint
ALTER TABLE "business_profiles" ADD CONSTRAINT "business_profiles_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dashboard_backlog" ADD CONSTRAINT "dashboard_backlog_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "finder_entries" ADD CONSTRAINT "finder_entries_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pipeline" ADD CONSTRAINT "pipeline_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_path_media_path_fk" FOREIGN KEY ("path") REFERENCES "public"."media"("path") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_calls" ADD CONSTRAINT "shortlist_calls_entry_id_shortlist_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."shortlist_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_calls" ADD CONSTRAINT "shortlist_calls_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_entries" ADD CONSTRAINT "shortlist_entries_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_entries" ADD CONSTRAINT "shortlist_entries_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_recruiter_id_recruiters_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."recruiters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_recruiter" ON "sessions" USING btree ("recruiter_id");--> statement-breakpoint
CREATE INDEX "messages_thread" ON "messages" USING btree ("thread_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_recruiter" ON "messages" USING btree ("recruiter_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_tally" ON "messages" USING btree ("recruiter_id");--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("thread_id") WHERE sender_role = 'artist' and read_at is null;--> statement-breakpoint
CREATE INDEX "notifications_recruiter" ON "notifications" USING btree ("recruiter_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_tally" ON "notifications" USING btree ("recruiter_id","read");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("recruiter_id","ref_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "threads_recruiter" ON "threads" USING btree ("recruiter_id","last_message_at");--> statement-breakpoint
CREATE INDEX "dashboard_backlog_recruiter" ON "dashboard_backlog" USING btree ("recruiter_id","kind");--> statement-breakpoint
CREATE INDEX "finder_entries_recent" ON "finder_entries" USING btree ("recruiter_id","kind","at");--> statement-breakpoint
CREATE INDEX "pipeline_artist" ON "pipeline" USING btree ("artist_id","recruiter_id");--> statement-breakpoint
CREATE INDEX "pipeline_stage" ON "pipeline" USING btree ("recruiter_id","stage");--> statement-breakpoint
CREATE INDEX "pipeline_project" ON "pipeline" USING btree ("project_id","stage");--> statement-breakpoint
CREATE INDEX "pipeline_call" ON "pipeline" USING btree ("call_id","stage");--> statement-breakpoint
CREATE INDEX "pipeline_activity" ON "pipeline" USING btree ("recruiter_id","activity_at","id","stage");--> statement-breakpoint
CREATE INDEX "pipeline_waiting" ON "pipeline" USING btree ("recruiter_id","is_out","since","id","stage");--> statement-breakpoint
CREATE INDEX "pipeline_distance" ON "pipeline" USING btree ("recruiter_id","distance_km","id","stage");--> statement-breakpoint
CREATE INDEX "pipeline_name" ON "pipeline" USING btree ("recruiter_id","sort_name","id","stage");--> statement-breakpoint
CREATE INDEX "pipeline_need" ON "pipeline" USING btree ("recruiter_id") WHERE need is not null;--> statement-breakpoint
CREATE INDEX "pipeline_stale" ON "pipeline" USING btree ("recruiter_id","stale_at") WHERE stale_at is not null;--> statement-breakpoint
CREATE INDEX "media_delete_after" ON "media" USING btree ("delete_after") WHERE "media"."delete_after" is not null;--> statement-breakpoint
CREATE INDEX "media_uses_path" ON "media_uses" USING btree ("path");--> statement-breakpoint
CREATE INDEX "saved_searches_recruiter" ON "saved_searches" USING btree ("recruiter_id");--> statement-breakpoint
CREATE INDEX "changes_topic_txid" ON "changes" USING btree ("topic","txid");--> statement-breakpoint
CREATE INDEX "applications_recruiter" ON "applications" USING btree ("recruiter_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_by_status" ON "applications" USING btree ("recruiter_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_tally" ON "applications" USING btree ("recruiter_id","status");--> statement-breakpoint
CREATE INDEX "applications_call_tally" ON "applications" USING btree ("call_id","recruiter_id","status");--> statement-breakpoint
CREATE INDEX "applications_new" ON "applications" USING btree ("recruiter_id","call_id","created_at") WHERE status = 'new';--> statement-breakpoint
CREATE INDEX "applications_artist" ON "applications" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "calls_recruiter" ON "calls" USING btree ("recruiter_id","created_at");--> statement-breakpoint
CREATE INDEX "calls_project" ON "calls" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "calls_published" ON "calls" USING btree ("closes_at") WHERE status = 'published';--> statement-breakpoint
CREATE UNIQUE INDEX "invites_one_open" ON "invites" USING btree ("call_id","artist_id") WHERE status in ('sent', 'accepted');--> statement-breakpoint
CREATE INDEX "invites_recruiter" ON "invites" USING btree ("recruiter_id","sent_at");--> statement-breakpoint
CREATE INDEX "invites_call" ON "invites" USING btree ("call_id","artist_id");--> statement-breakpoint
CREATE INDEX "invites_artist" ON "invites" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "invites_slot" ON "invites" USING btree ("slot_id");--> statement-breakpoint
CREATE INDEX "invites_unanswered" ON "invites" USING btree ("expires_at") WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "projects_recruiter" ON "projects" USING btree ("recruiter_id","updated_at");--> statement-breakpoint
CREATE INDEX "shortlist_calls_call" ON "shortlist_calls" USING btree ("call_id");--> statement-breakpoint
CREATE INDEX "shortlist_artist" ON "shortlist_entries" USING btree ("artist_id","recruiter_id");--> statement-breakpoint
CREATE INDEX "shortlist_recruiter" ON "shortlist_entries" USING btree ("recruiter_id","added_at");--> statement-breakpoint
CREATE INDEX "slots_recruiter" ON "slots" USING btree ("recruiter_id","start");--> statement-breakpoint
CREATE INDEX "slots_call" ON "slots" USING btree ("call_id","artist_id");--> statement-breakpoint
CREATE INDEX "slots_artist" ON "slots" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "slots_confirmed" ON "slots" USING btree ("start") WHERE status = 'confirmed';