CREATE TABLE `playlist_items` (
	`id` text PRIMARY KEY NOT NULL,
	`playlist_id` text NOT NULL,
	`track_id` integer NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`track_id`) REFERENCES `tracks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `playlist_items_playlist_id` ON `playlist_items` (`playlist_id`);--> statement-breakpoint
CREATE INDEX `playlist_items_track_id` ON `playlist_items` (`track_id`);--> statement-breakpoint
CREATE TABLE `playlists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`media_store_id` text NOT NULL,
	`uri` text NOT NULL,
	`path` text NOT NULL,
	`title` text NOT NULL,
	`artist` text,
	`album` text,
	`album_artist` text,
	`disc_number` integer NOT NULL,
	`track_number` integer,
	`duration_ms` integer NOT NULL,
	`format` text NOT NULL,
	`added_at` integer NOT NULL,
	`modified_at` integer NOT NULL,
	`search_text` text NOT NULL,
	`title_sort_key` text NOT NULL,
	`artist_sort_key` text,
	`album_sort_key` text,
	`lrc_path` text,
	`is_favorite` integer NOT NULL,
	`is_available` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tracks_path_unique` ON `tracks` (`path`);--> statement-breakpoint
CREATE TABLE `party_config` (
	`id` integer PRIMARY KEY NOT NULL,
	`palette` text NOT NULL,
	`intensity` integer NOT NULL,
	`strobe_hz` integer NOT NULL,
	`shake_toggle` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `playback_queue` (
	`id` integer PRIMARY KEY NOT NULL,
	`entries` blob NOT NULL,
	`shuffled_entries` blob,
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
CREATE TABLE `ringtone_clips` (
	`id` text PRIMARY KEY NOT NULL,
	`source_track_id` integer NOT NULL,
	`name` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`fade_in` integer NOT NULL,
	`output_uri` text NOT NULL,
	`created_at` integer NOT NULL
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
