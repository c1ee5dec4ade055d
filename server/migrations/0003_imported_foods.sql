CREATE TABLE "foods" (
	"code" text NOT NULL,
	"source" text NOT NULL,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"kcal" real NOT NULL,
	"protein_g" real NOT NULL,
	"carbs_g" real NOT NULL,
	"fat_g" real NOT NULL,
	"fiber_g" real,
	"portions" jsonb NOT NULL,
	"scan_count" integer NOT NULL,
	"search_terms" text[] NOT NULL,
	CONSTRAINT "foods_code_source_pk" PRIMARY KEY("code","source")
);
--> statement-breakpoint
CREATE INDEX "foods_search_index" ON "foods" USING gin ("search_terms");--> statement-breakpoint
CREATE INDEX "foods_survey_search_index" ON "foods" USING gin ("search_terms") WHERE source = 'usdaSurvey';--> statement-breakpoint
CREATE INDEX "foods_popular_search_index" ON "foods" USING gin ("search_terms") WHERE scan_count >= 10;