CREATE TABLE "ai_usage" (
	"date" date PRIMARY KEY NOT NULL,
	"question_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fetch_leases" (
	"key" text PRIMARY KEY NOT NULL,
	"instance_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_cache" (
	"key" text PRIMARY KEY NOT NULL,
	"payload" "bytea" NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "source_cache_expires_at" ON "source_cache" USING btree ("expires_at");