CREATE INDEX `checklist_items_rejected` ON `checklist_items` (`trip_id`) WHERE sync_error is not null;--> statement-breakpoint
CREATE INDEX `checklists_rejected` ON `checklists` (`trip_id`) WHERE sync_error is not null;--> statement-breakpoint
CREATE INDEX `documents_rejected` ON `documents` (`trip_id`) WHERE sync_error is not null;--> statement-breakpoint
CREATE INDEX `expenses_rejected` ON `expenses` (`trip_id`) WHERE sync_error is not null;--> statement-breakpoint
CREATE INDEX `settlements_rejected` ON `settlements` (`trip_id`) WHERE sync_error is not null;--> statement-breakpoint
CREATE INDEX `days_rejected` ON `days` (`trip_id`) WHERE sync_error is not null;--> statement-breakpoint
CREATE INDEX `items_rejected` ON `items` (`trip_id`) WHERE sync_error is not null;--> statement-breakpoint
CREATE INDEX `members_rejected` ON `members` (`trip_id`) WHERE sync_error is not null;--> statement-breakpoint
CREATE INDEX `notes_rejected` ON `notes` (`trip_id`) WHERE sync_error is not null;