ALTER TABLE "bookings" ADD CONSTRAINT "bookings_no_overlap" EXCLUDE USING gist (
	"space_id" WITH =,
	tstzrange("start_at", "end_at") WITH &&
) WHERE ("state" IN ('booked', 'checked_in'));--> statement-breakpoint
-- Noon only stands for the split, so that the two halves of one date can be separate requests.
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_no_overlap" EXCLUDE USING gist (
	"user_id" WITH =,
	tsrange(
		"start_date" + CASE WHEN "half" = 'afternoon' THEN time '12:00' ELSE time '00:00' END,
		"end_date" + CASE WHEN "half" = 'morning' THEN time '12:00' ELSE time '24:00' END
	) WITH &&
) WHERE ("state" IN ('pending', 'approved'));
