ALTER TABLE "bookings" ADD CONSTRAINT "bookings_no_overlap" EXCLUDE USING gist (
	"space_id" WITH =,
	tstzrange("start_at", "end_at") WITH &&
) WHERE ("state" IN ('booked', 'checked_in'));--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_no_overlap" EXCLUDE USING gist (
	"user_id" WITH =,
	daterange("start_date", "end_date", '[]') WITH &&
) WHERE ("state" IN ('pending', 'approved'));
