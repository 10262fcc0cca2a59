CREATE TABLE "head_counts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"day" date NOT NULL,
	"heads" integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX "head_counts_day" ON "head_counts" USING btree ("site_id","day");