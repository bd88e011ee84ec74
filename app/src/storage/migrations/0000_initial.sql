CREATE TABLE `cached_photos` (
	`path` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`byte_count` integer NOT NULL,
	`last_used_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cursors` (
	`project_id` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `project_lists` (
	`id` integer PRIMARY KEY NOT NULL,
	`projects` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`project_id` text NOT NULL,
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`version` integer NOT NULL,
	`json` text NOT NULL,
	PRIMARY KEY(`project_id`, `collection`, `id`)
);
