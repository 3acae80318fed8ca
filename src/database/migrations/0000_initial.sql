CREATE TABLE `playback_queue` (
	`id` integer PRIMARY KEY NOT NULL,
	`entries` text NOT NULL,
	`shuffled_entries` text,
	`next_entry_id` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `playback_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`current_entry_id` integer,
	`position_ms` integer NOT NULL,
	`repeat` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`theme` text NOT NULL,
	`deck_style` text NOT NULL,
	`safety_ceiling` integer NOT NULL,
	`hearing_protection` integer NOT NULL,
	`hearing_limit` integer NOT NULL,
	`warning_accepted` integer NOT NULL,
	`onboarding_completed` integer NOT NULL,
	`eq_enabled` integer NOT NULL,
	`boost_other_apps` integer NOT NULL,
	`track_sort` text NOT NULL,
	`language` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bluetooth_speakers` (
	`name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `eq_presets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`gains_db` text NOT NULL,
	`bass` integer NOT NULL,
	`virtualizer` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `output_profiles` (
	`route` text PRIMARY KEY NOT NULL,
	`boost_percent` integer NOT NULL,
	`eq_preset_id` text,
	`custom_values` text NOT NULL,
	`enabled` integer NOT NULL
);
