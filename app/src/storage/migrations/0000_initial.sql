CREATE TABLE `local_alerts` (
	`project_id` text PRIMARY KEY NOT NULL,
	`deliveries` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `message_cursors` (
	`project_id` text PRIMARY KEY NOT NULL,
	`sequence` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`chat_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`author_id` text NOT NULL,
	`text` text NOT NULL,
	`pdf_url` text,
	`pdf_name` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `messages_thread_index` ON `messages` (`chat_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `read_markers` (
	`project_id` text NOT NULL,
	`chat_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`confirmed_sequence` integer NOT NULL,
	PRIMARY KEY(`project_id`, `chat_id`)
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `records_collection_index` ON `records` (`project_id`,`collection`);