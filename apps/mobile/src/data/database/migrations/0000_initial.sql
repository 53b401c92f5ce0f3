CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`countries` text NOT NULL,
	`base_currency` text NOT NULL,
	`budget_minor` integer,
	`cover` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer DEFAULT true NOT NULL,
	`sync_error` text,
	`self_member_id` text NOT NULL,
	`account_id` text,
	`cursor` text,
	`read_only_reason` text
);
--> statement-breakpoint
CREATE TABLE `checklist_items` (
	`trip_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer DEFAULT true NOT NULL,
	`sync_error` text,
	`order_key` text NOT NULL,
	`is_private` integer NOT NULL,
	`checklist_id` text NOT NULL,
	`text` text NOT NULL,
	`is_done` integer NOT NULL,
	PRIMARY KEY(`trip_id`, `id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `checklist_items_dirty` ON `checklist_items` (`trip_id`,`dirty`);--> statement-breakpoint
CREATE TABLE `checklists` (
	`trip_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer DEFAULT true NOT NULL,
	`sync_error` text,
	`order_key` text NOT NULL,
	`is_private` integer NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	PRIMARY KEY(`trip_id`, `id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `checklists_dirty` ON `checklists` (`trip_id`,`dirty`);--> statement-breakpoint
CREATE TABLE `country_packs` (
	`country` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`version` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`downloaded_at` integer NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`trip_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer DEFAULT true NOT NULL,
	`sync_error` text,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`mime_type` text NOT NULL,
	`file_name` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` integer NOT NULL,
	`added_by` text NOT NULL,
	`is_private` integer DEFAULT false NOT NULL,
	`vault_item_id` text,
	`local_path` text,
	`upload_state` text DEFAULT 'local' NOT NULL,
	PRIMARY KEY(`trip_id`, `id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `documents_dirty` ON `documents` (`trip_id`,`dirty`);--> statement-breakpoint
CREATE TABLE `vault_items` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`mime_type` text NOT NULL,
	`file_name` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` integer NOT NULL,
	`local_path` text NOT NULL,
	`expiry_date` text
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`trip_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer DEFAULT true NOT NULL,
	`sync_error` text,
	`title` text,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`rate_to_base` text NOT NULL,
	`category` text NOT NULL,
	`date` text NOT NULL,
	`scope` text NOT NULL,
	`payer_id` text NOT NULL,
	`split_mode` text NOT NULL,
	`shares` text NOT NULL,
	`is_refund` integer NOT NULL,
	`receipt_document_id` text,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`trip_id`, `id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `expenses_dirty` ON `expenses` (`trip_id`,`dirty`);--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`trip_id`,`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `settlements` (
	`trip_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer DEFAULT true NOT NULL,
	`sync_error` text,
	`from_id` text NOT NULL,
	`to_id` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`date` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`trip_id`, `id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `settlements_dirty` ON `settlements` (`trip_id`,`dirty`);--> statement-breakpoint
CREATE TABLE `days` (
	`trip_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer DEFAULT true NOT NULL,
	`sync_error` text,
	`title` text,
	`destination` text,
	PRIMARY KEY(`trip_id`, `id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `days_dirty` ON `days` (`trip_id`,`dirty`);--> statement-breakpoint
CREATE TABLE `items` (
	`trip_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer DEFAULT true NOT NULL,
	`sync_error` text,
	`day_id` text NOT NULL,
	`order_key` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`time` text,
	`note` text,
	`document_id` text,
	`place` text,
	`night_count` integer,
	`leg` text,
	PRIMARY KEY(`trip_id`, `id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `items_dirty` ON `items` (`trip_id`,`dirty`);--> statement-breakpoint
CREATE INDEX `items_order` ON `items` (`trip_id`,`day_id`,`order_key`,`id`);--> statement-breakpoint
CREATE TABLE `members` (
	`trip_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer DEFAULT true NOT NULL,
	`sync_error` text,
	`display_name` text NOT NULL,
	PRIMARY KEY(`trip_id`, `id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `members_dirty` ON `members` (`trip_id`,`dirty`);--> statement-breakpoint
CREATE TABLE `memberships` (
	`trip_id` text NOT NULL,
	`member_id` text NOT NULL,
	`user_id` text,
	`role` text NOT NULL,
	`joined_at` integer NOT NULL,
	`removed_at` integer,
	PRIMARY KEY(`trip_id`, `member_id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`trip_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer DEFAULT true NOT NULL,
	`sync_error` text,
	`text` text NOT NULL,
	`edited_by` text NOT NULL,
	`base_updated_at` integer,
	`is_conflict_copy` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`trip_id`, `id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `notes_dirty` ON `notes` (`trip_id`,`dirty`);--> statement-breakpoint
CREATE TABLE `dismissed_findings` (
	`trip_id` text NOT NULL,
	`finding_id` text NOT NULL,
	PRIMARY KEY(`trip_id`, `finding_id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `visa_stamps` (
	`trip_id` text NOT NULL,
	`stay_id` text NOT NULL,
	`valid_until` text NOT NULL,
	PRIMARY KEY(`trip_id`, `stay_id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
