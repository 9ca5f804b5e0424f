CREATE TABLE `draft_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`file_uri` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` text,
	`utc_offset_minutes` integer,
	`capture_source` text NOT NULL,
	`imported_at` text NOT NULL,
	`markers` text NOT NULL,
	`sort_order` integer NOT NULL,
	`draft_key` text NOT NULL,
	FOREIGN KEY (`draft_key`) REFERENCES `drafts`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `draft_photos_by_draft` ON `draft_photos` (`draft_key`,`sort_order`);--> statement-breakpoint
CREATE INDEX `draft_photos_by_file` ON `draft_photos` (`file_uri`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`residence_id` text NOT NULL,
	`content` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`residence_id`) REFERENCES `residences`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entitlements` (
	`product_id` text PRIMARY KEY NOT NULL,
	`owned` integer NOT NULL,
	`is_pending` integer NOT NULL,
	`last_checked_at` text,
	`empty_since` text
);
--> statement-breakpoint
CREATE TABLE `pending_captures` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`raw_file_uri` text NOT NULL,
	`taken_at` text NOT NULL,
	`utc_offset_minutes` integer,
	`destination` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_captures_id_unique` ON `pending_captures` (`id`);--> statement-breakpoint
CREATE TABLE `pending_file_deletions` (
	`id` text PRIMARY KEY NOT NULL,
	`file_uri` text NOT NULL,
	`attempts` integer NOT NULL,
	`last_error` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_file_deletions_file_uri_unique` ON `pending_file_deletions` (`file_uri`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`file_uri` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` text,
	`utc_offset_minutes` integer,
	`capture_source` text NOT NULL,
	`imported_at` text NOT NULL,
	`markers` text NOT NULL,
	`sort_order` integer NOT NULL,
	`record_id` text NOT NULL,
	`reference_photo_id` text,
	`is_retake_skipped` integer NOT NULL,
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`reference_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `photos_by_record` ON `photos` (`record_id`,`sort_order`,`id`,`is_retake_skipped`);--> statement-breakpoint
CREATE INDEX `photos_by_file` ON `photos` (`file_uri`);--> statement-breakpoint
CREATE INDEX `photos_by_reference` ON `photos` (`reference_photo_id`);--> statement-breakpoint
CREATE TABLE `record_links` (
	`record_id` text NOT NULL,
	`earlier_record_id` text NOT NULL,
	PRIMARY KEY(`record_id`, `earlier_record_id`),
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`earlier_record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `record_links_by_earlier_record` ON `record_links` (`earlier_record_id`);--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`residence_id` text NOT NULL,
	`room_id` text,
	`time_point` text NOT NULL,
	`room_part` text,
	`symptom` text,
	`severity` text,
	`memo` text NOT NULL,
	`claim_amount_yen` integer,
	`claim_item_name` text,
	`billed_on` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`residence_id`) REFERENCES `residences`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `records_by_location` ON `records` (`residence_id`,`time_point`,`room_id`,`created_at`,`id`,`claim_amount_yen`);--> statement-breakpoint
CREATE INDEX `records_by_room` ON `records` (`room_id`);--> statement-breakpoint
CREATE TABLE `residences` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`move_in_date` text,
	`move_out_date` text,
	`selected_time_point` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`residence_id` text NOT NULL,
	`name` text,
	`kind` text NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`residence_id`) REFERENCES `residences`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `rooms_by_residence` ON `rooms` (`residence_id`,`sort_order`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
