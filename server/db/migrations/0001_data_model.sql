CREATE TYPE "public"."booking_source" AS ENUM('manual', 'suggested');--> statement-breakpoint
CREATE TYPE "public"."booking_state" AS ENUM('booked', 'checked_in', 'released', 'cancelled', 'completed');--> statement-breakpoint
CREATE TYPE "public"."check_in_method" AS ENUM('manual', 'scan', 'geofence', 'gate', 'admin');--> statement-breakpoint
CREATE TYPE "public"."arrival_method" AS ENUM('geofence', 'gate', 'reception');--> statement-breakpoint
CREATE TYPE "public"."code_channel" AS ENUM('mail', 'sms');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('employee', 'lead', 'admin');--> statement-breakpoint
CREATE TYPE "public"."day_half" AS ENUM('morning', 'afternoon');--> statement-breakpoint
CREATE TYPE "public"."plan_origin" AS ENUM('person', 'job', 'waitlist');--> statement-breakpoint
CREATE TYPE "public"."plan_status" AS ENUM('office', 'remote', 'off');--> statement-breakpoint
CREATE TYPE "public"."time_off_state" AS ENUM('pending', 'approved', 'rejected', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."time_off_type" AS ENUM('vacation', 'sick', 'other');--> statement-breakpoint
CREATE TYPE "public"."request_state" AS ENUM('open', 'done', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."service_kind" AS ENUM('form', 'link');--> statement-breakpoint
CREATE TYPE "public"."service_topic" AS ENUM('general', 'food', 'it', 'parking', 'repairs', 'visitors', 'post', 'travel', 'wellbeing', 'security');--> statement-breakpoint
CREATE TYPE "public"."sign_on_place" AS ENUM('web_view', 'browser');--> statement-breakpoint
CREATE TYPE "public"."wait_state" AS ENUM('waiting', 'served', 'left', 'missed');--> statement-breakpoint
CREATE TYPE "public"."entry_mode" AS ENUM('qr', 'none');--> statement-breakpoint
CREATE TYPE "public"."space_type" AS ENUM('desk', 'team_block', 'room', 'amenity');--> statement-breakpoint
CREATE TABLE "activity_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "activity_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"actor_id" uuid,
	"by_admin" boolean,
	"action" text NOT NULL,
	"person_id" uuid,
	"target_id" uuid,
	"summary" text NOT NULL,
	"searchable_summary" text GENERATED ALWAYS AS (searchable(summary)) STORED,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"space_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"attendee_ids" uuid[] DEFAULT '{}' NOT NULL,
	"date" date NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"state" "booking_state" DEFAULT 'booked' NOT NULL,
	"checked_in_at" timestamp (3) with time zone,
	"check_in_method" "check_in_method",
	"source" "booking_source" DEFAULT 'manual' NOT NULL,
	"origin" "plan_origin" DEFAULT 'person' NOT NULL,
	"block_booking_id" uuid,
	"request_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookings_range" CHECK ("bookings"."start_at" < "bookings"."end_at"),
	CONSTRAINT "bookings_length" CHECK ("bookings"."end_at" - "bookings"."start_at" <= interval '24 hours'),
	CONSTRAINT "bookings_check_in" CHECK ("bookings"."state" <> 'checked_in' or "bookings"."checked_in_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"secret_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_read_at" timestamp (3) with time zone,
	CONSTRAINT "calendar_feeds_hash" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "occupied_desks" (
	"space_id" uuid PRIMARY KEY NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "arrivals" (
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"date" date NOT NULL,
	"method" "arrival_method" NOT NULL,
	"arrived_at" timestamp (3) with time zone NOT NULL,
	"left_at" timestamp (3) with time zone,
	"lapses_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "arrivals_date_site_id_user_id_method_pk" PRIMARY KEY("date","site_id","user_id","method")
);
--> statement-breakpoint
CREATE TABLE "entry_passes" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"date" date NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gate_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "gate_keys_hash" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "turned_away" (
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "turned_away_site_id_date_user_id_pk" PRIMARY KEY("site_id","date","user_id")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text,
	"reminder_key" text,
	"booking_id" uuid,
	"late_from" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"pushed_at" timestamp (3) with time zone,
	"mail_due_at" timestamp (3) with time zone,
	"mail_tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "phone_reminders" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"keys" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email_domains" text[] DEFAULT '{}' NOT NULL,
	"subscription_active" boolean DEFAULT true NOT NULL,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"invited_only" boolean DEFAULT false NOT NULL,
	"code_channel" "code_channel" DEFAULT 'mail' NOT NULL,
	"time_off_needs_approval" boolean DEFAULT true NOT NULL,
	"history_days" integer,
	"checklist_hidden" boolean DEFAULT false NOT NULL,
	"layout_version" text DEFAULT gen_random_uuid() NOT NULL,
	"roster_version" text DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"colleague_id" uuid NOT NULL,
	CONSTRAINT "favourites_user_id_colleague_id_pk" PRIMARY KEY("user_id","colleague_id"),
	CONSTRAINT "favourites_not_self" CHECK ("favourites"."user_id" <> "favourites"."colleague_id")
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"default_site_id" uuid,
	"desk_features" text[] DEFAULT '{}' NOT NULL,
	"default_start" time DEFAULT '09:00' NOT NULL,
	"default_end" time DEFAULT '17:00' NOT NULL,
	"auto_check_in" boolean DEFAULT false NOT NULL,
	"notify_reminders" boolean DEFAULT true NOT NULL,
	"notify_changes" boolean DEFAULT true NOT NULL,
	CONSTRAINT "preferences_hours" CHECK ("preferences"."default_start" < "preferences"."default_end")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lead_id" uuid
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"auth_id" text,
	"name" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (searchable(name)) STORED,
	"needs_name" boolean DEFAULT false NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"role" "role" DEFAULT 'employee' NOT NULL,
	"team_id" uuid,
	"avatar_url" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "day_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"status" "plan_status" NOT NULL,
	"site_id" uuid,
	"start" time NOT NULL,
	"end" time NOT NULL,
	"note" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"origin" "plan_origin" DEFAULT 'person' NOT NULL,
	"before_time_off" jsonb,
	CONSTRAINT "day_plans_hours" CHECK ("day_plans"."start" < "day_plans"."end"),
	CONSTRAINT "day_plans_site" CHECK (("day_plans"."status" = 'office') = ("day_plans"."site_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "time_off" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"type" time_off_type NOT NULL,
	"half_day" boolean DEFAULT false NOT NULL,
	"half" "day_half",
	"split_at" time,
	"state" time_off_state NOT NULL,
	"decided_by_id" uuid,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "time_off_dates" CHECK ("time_off"."start_date" <= "time_off"."end_date"),
	CONSTRAINT "time_off_half" CHECK ("time_off"."half_day" = ("time_off"."half" is not null)),
	CONSTRAINT "time_off_split" CHECK ("time_off"."half_day" = ("time_off"."split_at" is not null)),
	CONSTRAINT "time_off_half_is_one_date" CHECK (not "time_off"."half_day" or "time_off"."start_date" = "time_off"."end_date")
);
--> statement-breakpoint
CREATE TABLE "resources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"title" text NOT NULL,
	"category" text DEFAULT 'General' NOT NULL,
	"url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"payload" jsonb NOT NULL,
	"state" "request_state" DEFAULT 'open' NOT NULL,
	"reply" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"mail_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text,
	"topic" "service_topic" DEFAULT 'general' NOT NULL,
	"kind" "service_kind" DEFAULT 'form' NOT NULL,
	"url" text,
	"fields" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"mail_to" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "services_link" CHECK ("services"."kind" <> 'link' or "services"."url" is not null)
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"hour_started_at" timestamp (3) with time zone NOT NULL,
	"sends_this_hour" integer DEFAULT 0 NOT NULL,
	"wrong_tries_this_hour" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_on_attempts" (
	"state" text PRIMARY KEY NOT NULL,
	"settings_id" uuid NOT NULL,
	"nonce" text NOT NULL,
	"verifier_hash" text NOT NULL,
	"return_to" text NOT NULL,
	"for_console" boolean DEFAULT false NOT NULL,
	"trial_by_id" uuid,
	"answer" text,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_on_attempts_code" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_on_settings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"issuer" text NOT NULL,
	"client_id" text NOT NULL,
	"encrypted_secret" text NOT NULL,
	"opens_in" "sign_on_place" NOT NULL,
	"proven_at" timestamp (3) with time zone,
	"enabled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sign_on_settings_organisation" UNIQUE("org_id"),
	CONSTRAINT "sign_on_proven_first" CHECK (not "sign_on_settings"."enabled" or "sign_on_settings"."proven_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "declined_days" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"whole_day" boolean DEFAULT false NOT NULL,
	CONSTRAINT "declined_days_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "usual_weeks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"auto_book" boolean NOT NULL,
	"days" jsonb NOT NULL,
	"paused" boolean DEFAULT false NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "waitlist" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"turn" bigint GENERATED ALWAYS AS IDENTITY (sequence name "waitlist_turn_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"date" date NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"wants_place" boolean NOT NULL,
	"wants_desk" boolean NOT NULL,
	"origin" "plan_origin" NOT NULL,
	"state" "wait_state" DEFAULT 'waiting' NOT NULL,
	CONSTRAINT "waitlist_range" CHECK ("waitlist"."start_at" < "waitlist"."end_at")
);
--> statement-breakpoint
CREATE TABLE "booking_policies" (
	"site_id" uuid PRIMARY KEY NOT NULL,
	"max_days_ahead" integer DEFAULT 14 NOT NULL,
	"max_hours" integer DEFAULT 12 NOT NULL,
	"check_in_grace_min" integer DEFAULT 30 NOT NULL,
	"max_active_bookings_per_user" integer DEFAULT 10 NOT NULL,
	CONSTRAINT "booking_policies_limits" CHECK ("booking_policies"."max_days_ahead" >= 0 and "booking_policies"."max_hours" > 0 and "booking_policies"."check_in_grace_min" >= 0 and "booking_policies"."max_active_bookings_per_user" > 0)
);
--> statement-breakpoint
CREATE TABLE "floor_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"floor_id" uuid NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "floors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"map_image_url" text,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"geofence_radius_m" integer DEFAULT 150 NOT NULL,
	"capacity" integer DEFAULT 100 NOT NULL,
	"requires_booking" boolean DEFAULT true NOT NULL,
	"entry_mode" "entry_mode" DEFAULT 'qr' NOT NULL,
	"gate_instructions" text,
	"closures" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "sites_sizes" CHECK ("sites"."capacity" >= 0 and "sites"."geofence_radius_m" > 0),
	CONSTRAINT "sites_position" CHECK (abs("sites"."lat") <= 90 and abs("sites"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "spaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"floor_id" uuid NOT NULL,
	"type" "space_type" DEFAULT 'desk' NOT NULL,
	"name" text NOT NULL,
	"zone" text,
	"capacity" integer DEFAULT 1 NOT NULL,
	"features" text[] DEFAULT '{}' NOT NULL,
	"x" double precision DEFAULT 0.5 NOT NULL,
	"y" double precision DEFAULT 0.5 NOT NULL,
	"qr_code" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"block_id" uuid,
	"assigned_user_id" uuid,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "spaces_deleted" CHECK ("spaces"."deleted_at" is null or not "spaces"."active"),
	CONSTRAINT "spaces_capacity" CHECK ("spaces"."capacity" > 0),
	CONSTRAINT "spaces_position" CHECK ("spaces"."x" between 0 and 1 and "spaces"."y" between 0 and 1)
);
--> statement-breakpoint
ALTER TABLE "activity_log" ADD CONSTRAINT "activity_log_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_log" ADD CONSTRAINT "activity_log_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_log" ADD CONSTRAINT "activity_log_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_block_booking_id_bookings_id_fk" FOREIGN KEY ("block_booking_id") REFERENCES "public"."bookings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occupied_desks" ADD CONSTRAINT "occupied_desks_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arrivals" ADD CONSTRAINT "arrivals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arrivals" ADD CONSTRAINT "arrivals_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_passes" ADD CONSTRAINT "entry_passes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_passes" ADD CONSTRAINT "entry_passes_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_keys" ADD CONSTRAINT "gate_keys_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_keys" ADD CONSTRAINT "gate_keys_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turned_away" ADD CONSTRAINT "turned_away_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turned_away" ADD CONSTRAINT "turned_away_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_token_hash_sign_in_tokens_token_hash_fk" FOREIGN KEY ("token_hash") REFERENCES "public"."sign_in_tokens"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_reminders" ADD CONSTRAINT "phone_reminders_token_hash_sign_in_tokens_token_hash_fk" FOREIGN KEY ("token_hash") REFERENCES "public"."sign_in_tokens"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_reminders" ADD CONSTRAINT "phone_reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_colleague_id_users_id_fk" FOREIGN KEY ("colleague_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_default_site_id_sites_id_fk" FOREIGN KEY ("default_site_id") REFERENCES "public"."sites"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_lead_id_users_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_plans" ADD CONSTRAINT "day_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_plans" ADD CONSTRAINT "day_plans_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_decided_by_id_users_id_fk" FOREIGN KEY ("decided_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resources" ADD CONSTRAINT "resources_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_tokens" ADD CONSTRAINT "sign_in_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_on_attempts" ADD CONSTRAINT "sign_on_attempts_settings_id_sign_on_settings_id_fk" FOREIGN KEY ("settings_id") REFERENCES "public"."sign_on_settings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_on_attempts" ADD CONSTRAINT "sign_on_attempts_trial_by_id_users_id_fk" FOREIGN KEY ("trial_by_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_on_settings" ADD CONSTRAINT "sign_on_settings_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "declined_days" ADD CONSTRAINT "declined_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usual_weeks" ADD CONSTRAINT "usual_weeks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usual_weeks" ADD CONSTRAINT "usual_weeks_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist" ADD CONSTRAINT "waitlist_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist" ADD CONSTRAINT "waitlist_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist" ADD CONSTRAINT "waitlist_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_policies" ADD CONSTRAINT "booking_policies_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "floor_plans" ADD CONSTRAINT "floor_plans_floor_id_floors_id_fk" FOREIGN KEY ("floor_id") REFERENCES "public"."floors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "floors" ADD CONSTRAINT "floors_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spaces" ADD CONSTRAINT "spaces_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spaces" ADD CONSTRAINT "spaces_floor_id_floors_id_fk" FOREIGN KEY ("floor_id") REFERENCES "public"."floors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spaces" ADD CONSTRAINT "spaces_block_id_spaces_id_fk" FOREIGN KEY ("block_id") REFERENCES "public"."spaces"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spaces" ADD CONSTRAINT "spaces_assigned_user_id_users_id_fk" FOREIGN KEY ("assigned_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_log_organisation" ON "activity_log" USING btree ("org_id","id");--> statement-breakpoint
CREATE INDEX "activity_log_actor" ON "activity_log" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "activity_log_person" ON "activity_log" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "bookings_owner" ON "bookings" USING btree ("owner_id","date");--> statement-breakpoint
CREATE INDEX "bookings_held_by_owner" ON "bookings" USING btree ("owner_id","end_at") WHERE "bookings"."state" in ('booked', 'checked_in');--> statement-breakpoint
CREATE INDEX "bookings_held_at_site" ON "bookings" USING btree ("site_id","end_at","start_at","space_id") WHERE "bookings"."state" in ('booked', 'checked_in');--> statement-breakpoint
CREATE INDEX "bookings_site_date" ON "bookings" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "bookings_space" ON "bookings" USING btree ("space_id","end_at");--> statement-breakpoint
CREATE INDEX "bookings_attendees" ON "bookings" USING gin ("attendee_ids") WITH (fastupdate=false) WHERE "bookings"."attendee_ids" <> '{}';--> statement-breakpoint
CREATE INDEX "bookings_block" ON "bookings" USING btree ("block_booking_id") WHERE "bookings"."block_booking_id" is not null;--> statement-breakpoint
CREATE INDEX "arrivals_person" ON "arrivals" USING btree ("user_id","lapses_at");--> statement-breakpoint
CREATE INDEX "gate_keys_site" ON "gate_keys" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "turned_away_person" ON "turned_away" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_user" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notices_user" ON "notices" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id") WHERE "notices"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notices_to_push" ON "notices" USING btree ("sequence") WHERE "notices"."pushed_at" is null;--> statement-breakpoint
CREATE INDEX "notices_to_mail" ON "notices" USING btree ("mail_due_at") WHERE "notices"."mail_due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notices_reminder" ON "notices" USING btree ("reminder_key") WHERE "notices"."reminder_key" is not null;--> statement-breakpoint
CREATE INDEX "phone_reminders_user" ON "phone_reminders" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "organisations_domains" ON "organisations" USING gin ("email_domains");--> statement-breakpoint
CREATE INDEX "favourites_colleague" ON "favourites" USING btree ("colleague_id");--> statement-breakpoint
CREATE INDEX "teams_organisation" ON "teams" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "teams_lead" ON "teams" USING btree ("lead_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("org_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "users_auth_id" ON "users" USING btree ("org_id","auth_id");--> statement-breakpoint
CREATE INDEX "users_name" ON "users" USING btree ("org_id","search_name","id");--> statement-breakpoint
CREATE INDEX "users_name_search" ON "users" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_email_search" ON "users" USING gin (searchable("email") gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_admins" ON "users" USING btree ("org_id") WHERE "users"."role" = 'admin';--> statement-breakpoint
CREATE INDEX "users_team" ON "users" USING btree ("team_id");--> statement-breakpoint
CREATE UNIQUE INDEX "photos_user" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "day_plans_one_a_day" ON "day_plans" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "day_plans_occupancy" ON "day_plans" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "time_off_user" ON "time_off" USING btree ("user_id","start_date");--> statement-breakpoint
CREATE INDEX "time_off_by_state" ON "time_off" USING btree ("org_id","state");--> statement-breakpoint
CREATE INDEX "time_off_decider" ON "time_off" USING btree ("decided_by_id");--> statement-breakpoint
CREATE INDEX "resources_organisation" ON "resources" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "service_requests_user" ON "service_requests" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "service_requests_service" ON "service_requests" USING btree ("service_id","state");--> statement-breakpoint
CREATE INDEX "service_requests_queue" ON "service_requests" USING btree ("org_id","state","created_at");--> statement-breakpoint
CREATE INDEX "service_requests_mail" ON "service_requests" USING btree ("mail_due_at") WHERE "service_requests"."mail_due_at" is not null;--> statement-breakpoint
CREATE INDEX "services_organisation" ON "services" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "sign_in_tokens_user" ON "sign_in_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "usual_weeks_saved" ON "usual_weeks" USING btree ("org_id","saved_at");--> statement-breakpoint
CREATE INDEX "usual_weeks_due" ON "usual_weeks" USING btree ("due_at") WHERE not "usual_weeks"."paused";--> statement-breakpoint
CREATE UNIQUE INDEX "waitlist_one_a_day" ON "waitlist" USING btree ("user_id","date") WHERE "waitlist"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "waitlist_line" ON "waitlist" USING btree ("site_id","date","turn") WHERE "waitlist"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "waitlist_history" ON "waitlist" USING btree ("user_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "floor_plans_floor" ON "floor_plans" USING btree ("floor_id");--> statement-breakpoint
CREATE INDEX "floors_site" ON "floors" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "sites_organisation" ON "sites" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "spaces_floor" ON "spaces" USING btree ("floor_id");--> statement-breakpoint
CREATE INDEX "spaces_block" ON "spaces" USING btree ("block_id");--> statement-breakpoint
CREATE UNIQUE INDEX "spaces_qr_code" ON "spaces" USING btree ("org_id","qr_code");