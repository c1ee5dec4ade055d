CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"is_active" boolean NOT NULL,
	"next_check_at" timestamp with time zone NOT NULL,
	CONSTRAINT "purchases_store_subscription_id_pk" PRIMARY KEY("store","subscription_id")
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");