CREATE TABLE "retained_bans" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email_hash" text,
	CONSTRAINT "retained_bans_emailHash_unique" UNIQUE("email_hash")
);
--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "retained_ban_id" uuid;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_retained_ban_id_retained_bans_user_id_fk" FOREIGN KEY ("retained_ban_id") REFERENCES "public"."retained_bans"("user_id") ON DELETE set null ON UPDATE no action;