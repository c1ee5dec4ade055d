CREATE TABLE "photos" (
	"user_id" uuid NOT NULL,
	"photo_key" uuid NOT NULL,
	"meal_sync_version" bigint,
	"unreferenced_since" timestamp with time zone,
	CONSTRAINT "photos_user_id_photo_key_pk" PRIMARY KEY("user_id","photo_key")
);
--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;