CREATE FUNCTION count_heads() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	moved record;
BEGIN
	FOR moved IN
		SELECT site_id, date, count(*) * TG_ARGV[0]::int AS heads
		FROM plans WHERE site_id IS NOT NULL GROUP BY site_id, date
	LOOP
		UPDATE head_counts SET heads = heads + moved.heads WHERE id = (
			SELECT id FROM head_counts WHERE site_id = moved.site_id AND day = moved.date
			LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
		);
		IF NOT FOUND THEN
			INSERT INTO head_counts (site_id, day, heads) VALUES (moved.site_id, moved.date, moved.heads);
		END IF;
	END LOOP;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER count_added AFTER INSERT ON day_plans
	REFERENCING NEW TABLE AS plans EXECUTE FUNCTION count_heads('1');--> statement-breakpoint
CREATE TRIGGER count_changed_to AFTER UPDATE ON day_plans
	REFERENCING NEW TABLE AS plans EXECUTE FUNCTION count_heads('1');--> statement-breakpoint
CREATE TRIGGER count_changed_from AFTER UPDATE ON day_plans
	REFERENCING OLD TABLE AS plans EXECUTE FUNCTION count_heads('-1');--> statement-breakpoint
CREATE TRIGGER count_removed AFTER DELETE ON day_plans
	REFERENCING OLD TABLE AS plans EXECUTE FUNCTION count_heads('-1');--> statement-breakpoint
INSERT INTO head_counts (site_id, day, heads)
	SELECT site_id, date, count(*) FROM day_plans WHERE site_id IS NOT NULL GROUP BY site_id, date;
