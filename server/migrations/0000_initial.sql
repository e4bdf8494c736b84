CREATE TYPE "public"."asset_kind" AS ENUM('remix', 'illustration', 'video');--> statement-breakpoint
CREATE TYPE "public"."asset_status" AS ENUM('pending', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."billing_store" AS ENUM('appStore', 'playStore');--> statement-breakpoint
CREATE TYPE "public"."subscription_status" AS ENUM('active', 'lapsed', 'replaced');--> statement-breakpoint
CREATE TYPE "public"."ledger_reason" AS ENUM('monthly', 'remix', 'illustration', 'video', 'refund');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('hate', 'sexual', 'harassment', 'personalInformation', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('sentence', 'seed', 'story', 'track');--> statement-breakpoint
CREATE TYPE "public"."award_name" AS ENUM('gold', 'silver', 'bronze');--> statement-breakpoint
CREATE TYPE "public"."media_status" AS ENUM('pending', 'retrying', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."mood" AS ENUM('happy', 'dark', 'absurd', 'tender', 'epic', 'chill');--> statement-breakpoint
CREATE TYPE "public"."room_kind" AS ENUM('standard', 'daily', 'solo', 'starter');--> statement-breakpoint
CREATE TYPE "public"."room_status" AS ENUM('generating', 'open', 'locked', 'complete', 'revealed', 'failed');--> statement-breakpoint
CREATE TYPE "public"."room_visibility" AS ENUM('invite', 'open');--> statement-breakpoint
CREATE TYPE "public"."seed_type" AS ENUM('prompt', 'photo', 'news');--> statement-breakpoint
CREATE TYPE "public"."sentence_kind" AS ENUM('opener', 'human', 'twist', 'continuation');--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"kind" "asset_kind" NOT NULL,
	"style" text,
	"status" "asset_status" DEFAULT 'pending' NOT NULL,
	"images" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"video_media_id" text,
	"poster_media_id" text,
	"requested_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store" "billing_store" NOT NULL,
	"store_id" text NOT NULL,
	"user_id" uuid,
	"status" "subscription_status" NOT NULL,
	"plan_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"will_renew" boolean NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	"allowance_ends_at" timestamp (3) with time zone,
	"detached_credits" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "subscriptions_store_storeId_unique" UNIQUE("store","store_id")
);
--> statement-breakpoint
CREATE TABLE "credit_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" "ledger_reason" NOT NULL,
	"asset_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"scope" text NOT NULL,
	"key" text NOT NULL,
	"result" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_scope_key_pk" PRIMARY KEY("user_id","scope","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"media_id" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_token_hash" text NOT NULL,
	"platform" "push_platform" NOT NULL,
	"token" text NOT NULL,
	"notify_on_reveal" boolean DEFAULT true NOT NULL,
	"notify_on_turn" boolean DEFAULT true NOT NULL,
	CONSTRAINT "push_devices_auth_token_hash_unique" UNIQUE("auth_token_hash"),
	CONSTRAINT "push_devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"track_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favorites_user_id_track_id_pk" PRIMARY KEY("user_id","track_id")
);
--> statement-breakpoint
CREATE TABLE "listening_histories" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"track_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "play_events" (
	"user_id" uuid NOT NULL,
	"track_id" uuid NOT NULL,
	"hour_start_at" timestamp (3) with time zone DEFAULT date_trunc('hour', now(), 'UTC') NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "play_events_user_id_track_id_hour_start_at_pk" PRIMARY KEY("user_id","track_id","hour_start_at")
);
--> statement-breakpoint
CREATE TABLE "taste_weights" (
	"user_id" uuid NOT NULL,
	"mood" "mood" NOT NULL,
	"weight" numeric(2, 1) NOT NULL,
	CONSTRAINT "taste_weights_user_id_mood_pk" PRIMARY KEY("user_id","mood"),
	CONSTRAINT "taste_weights_in_range" CHECK (weight between 0.1 and 3)
);
--> statement-breakpoint
CREATE TABLE "audit_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator" text NOT NULL,
	"action" text NOT NULL,
	"target_id" uuid NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blockerId_blockedId_unique" UNIQUE("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"room_id" uuid NOT NULL,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"resolution" text,
	"resolved_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "awards" (
	"room_id" uuid NOT NULL,
	"name" "award_name" NOT NULL,
	"sentence_id" uuid NOT NULL,
	"citation" text NOT NULL,
	CONSTRAINT "awards_room_id_name_pk" PRIMARY KEY("room_id","name"),
	CONSTRAINT "awards_sentenceId_unique" UNIQUE("sentence_id")
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"sentence_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "likes_sentence_id_user_id_pk" PRIMARY KEY("sentence_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "reveals" (
	"room_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"writer_count" integer NOT NULL,
	"title" text,
	"recap" text,
	"mood" "mood",
	"cover" jsonb,
	"cover_status" "media_status" DEFAULT 'pending' NOT NULL,
	"song_status" "media_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"has_written" boolean DEFAULT false NOT NULL,
	"has_seen_reveal" boolean DEFAULT false NOT NULL,
	"notify_on_reveal" boolean DEFAULT false NOT NULL,
	"notify_on_turn" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "participants_room_id_user_id_pk" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"kind" "room_kind" DEFAULT 'standard' NOT NULL,
	"daily_date" date,
	"creator_id" uuid,
	"seed_type" "seed_type" NOT NULL,
	"seed_text" text NOT NULL,
	"seed_line" text NOT NULL,
	"seed_media_id" text,
	"seed_link" text,
	"cap" integer NOT NULL,
	"visible_count" integer NOT NULL,
	"narrator_on" boolean NOT NULL,
	"visibility" "room_visibility" NOT NULL,
	"is_published" boolean DEFAULT false NOT NULL,
	"status" "room_status" DEFAULT 'generating' NOT NULL,
	"sentence_count" integer DEFAULT 0 NOT NULL,
	"human_sentence_count" integer DEFAULT 0 NOT NULL,
	"writer_count" integer DEFAULT 0 NOT NULL,
	"twist_count" integer DEFAULT 0 NOT NULL,
	"last_sentence_kind" "sentence_kind",
	"last_sentence_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_author_id" uuid,
	"lock_holder_id" uuid,
	"lock_expires_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "rooms_settings_in_range" CHECK (cap between 5 and 50 and visible_count between 1 and 5),
	CONSTRAINT "rooms_counts_in_range" CHECK (sentence_count <= cap and twist_count <= 3),
	CONSTRAINT "rooms_complete_at_cap" CHECK ((status in ('complete', 'revealed')) = (sentence_count = cap)),
	CONSTRAINT "rooms_lock_matches_status" CHECK (num_nonnulls(lock_holder_id, lock_expires_at) = case when status = 'locked' then 2 else 0 end),
	CONSTRAINT "rooms_no_consecutive_author" CHECK (lock_holder_id <> last_author_id)
);
--> statement-breakpoint
CREATE TABLE "sentences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"kind" "sentence_kind" NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"word_count" integer NOT NULL,
	"predictability_score" real,
	"quality_score" real,
	"removed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sentences_within_limits" CHECK (word_count between 1 and 30 and char_length(text) <= 300),
	CONSTRAINT "sentences_author_is_human" CHECK (kind = 'human' or author_id is null)
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"style" text NOT NULL,
	"style_name" text,
	"audio_media_id" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"mood" "mood" NOT NULL,
	"lyrics" jsonb NOT NULL,
	"waveform_peaks" jsonb NOT NULL,
	"plays" integer DEFAULT 0 NOT NULL,
	"recent_play_count" integer DEFAULT 0 NOT NULL,
	"trend_score" double precision DEFAULT 0 NOT NULL,
	"is_on_radio" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "abandoned_locks" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lock_waiters" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"refused_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "lock_waiters_room_id_user_id_pk" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"email" text,
	"pro" boolean DEFAULT false NOT NULL,
	"credits" integer DEFAULT 0 NOT NULL,
	"credits_anchor_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"credits_reset_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"rules_accepted_at" timestamp (3) with time zone,
	"banned_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_credits_not_negative" CHECK ("users"."credits" >= 0)
);
--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_room_id_reveals_room_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."reveals"("room_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_ledger" ADD CONSTRAINT "credit_ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_auth_token_hash_auth_tokens_token_hash_fk" FOREIGN KEY ("auth_token_hash") REFERENCES "public"."auth_tokens"("token_hash") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_track_id_tracks_id_fk" FOREIGN KEY ("track_id") REFERENCES "public"."tracks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listening_histories" ADD CONSTRAINT "listening_histories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "play_events" ADD CONSTRAINT "play_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "play_events" ADD CONSTRAINT "play_events_track_id_tracks_id_fk" FOREIGN KEY ("track_id") REFERENCES "public"."tracks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taste_weights" ADD CONSTRAINT "taste_weights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "awards" ADD CONSTRAINT "awards_room_id_reveals_room_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."reveals"("room_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "awards" ADD CONSTRAINT "awards_sentence_id_sentences_id_fk" FOREIGN KEY ("sentence_id") REFERENCES "public"."sentences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_sentence_id_sentences_id_fk" FOREIGN KEY ("sentence_id") REFERENCES "public"."sentences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reveals" ADD CONSTRAINT "reveals_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_seed_media_id_uploads_media_id_fk" FOREIGN KEY ("seed_media_id") REFERENCES "public"."uploads"("media_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sentences" ADD CONSTRAINT "sentences_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sentences" ADD CONSTRAINT "sentences_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_room_id_reveals_room_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."reveals"("room_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abandoned_locks" ADD CONSTRAINT "abandoned_locks_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lock_waiters" ADD CONSTRAINT "lock_waiters_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assets_room_id_index" ON "assets" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "assets_requested_by_index" ON "assets" USING btree ("requested_by");--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "subscriptions_expires_at_index" ON "subscriptions" USING btree ("expires_at") WHERE "subscriptions"."status" = 'active';--> statement-breakpoint
CREATE INDEX "credit_ledger_user_id_created_at_id_index" ON "credit_ledger" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "credit_ledger_asset_id_reason_index" ON "credit_ledger" USING btree ("asset_id","reason");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_index" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "favorites_user_id_created_at_track_id_index" ON "favorites" USING btree ("user_id","created_at","track_id");--> statement-breakpoint
CREATE INDEX "favorites_track_id_index" ON "favorites" USING btree ("track_id");--> statement-breakpoint
CREATE INDEX "play_events_track_id_created_at_index" ON "play_events" USING btree ("track_id","created_at");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_reporter_id_target_type_target_id_index" ON "reports" USING btree ("reporter_id","target_type","target_id");--> statement-breakpoint
CREATE INDEX "reports_room_id_index" ON "reports" USING btree ("room_id") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "likes_user_id_index" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "participants_user_id_index" ON "participants" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_code_index" ON "rooms" USING btree ("code");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_lock_holder_index" ON "rooms" USING btree ("lock_holder_id") WHERE lock_holder_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_daily_date_index" ON "rooms" USING btree ("daily_date") WHERE daily_date is not null;--> statement-breakpoint
CREATE INDEX "rooms_creator_id_index" ON "rooms" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "rooms_seed_media_id_index" ON "rooms" USING btree ("seed_media_id") WHERE seed_media_id is not null;--> statement-breakpoint
CREATE INDEX "rooms_offered_by_time_index" ON "rooms" USING btree ("last_sentence_at","id") WHERE (rooms.visibility = 'open' and rooms.status in ('open', 'locked')
  and rooms.hidden_at is null and rooms.removed_at is null);--> statement-breakpoint
CREATE INDEX "rooms_offered_by_id_index" ON "rooms" USING btree ("id") WHERE (rooms.visibility = 'open' and rooms.status in ('open', 'locked')
  and rooms.hidden_at is null and rooms.removed_at is null);--> statement-breakpoint
CREATE INDEX "rooms_idle_index" ON "rooms" USING btree ("last_sentence_at") WHERE status = 'open' and narrator_on and last_sentence_kind in ('human', 'twist');--> statement-breakpoint
CREATE UNIQUE INDEX "sentences_room_id_index_index" ON "sentences" USING btree ("room_id","index");--> statement-breakpoint
CREATE INDEX "sentences_author_id_index" ON "sentences" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "tracks_room_id_index" ON "tracks" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "tracks_created_by_index" ON "tracks" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "tracks_one_original_index" ON "tracks" USING btree ("room_id") WHERE style = 'original';--> statement-breakpoint
CREATE INDEX "tracks_newest_index" ON "tracks" USING btree ("created_at","id") WHERE tracks.is_on_radio;--> statement-breakpoint
CREATE INDEX "tracks_newest_by_mood_index" ON "tracks" USING btree ("mood","created_at","id") WHERE tracks.is_on_radio;--> statement-breakpoint
CREATE INDEX "tracks_trending_index" ON "tracks" USING btree ("trend_score","id") WHERE tracks.is_on_radio;--> statement-breakpoint
CREATE INDEX "tracks_trending_by_mood_index" ON "tracks" USING btree ("mood","trend_score","id") WHERE tracks.is_on_radio;--> statement-breakpoint
CREATE INDEX "tracks_sampling_index" ON "tracks" USING btree ("mood","id") WHERE tracks.is_on_radio;--> statement-breakpoint
CREATE INDEX "abandoned_locks_user_id_room_id_index" ON "abandoned_locks" USING btree ("user_id","room_id");--> statement-breakpoint
CREATE INDEX "users_banned_index" ON "users" USING btree ("id") WHERE banned_at is not null;