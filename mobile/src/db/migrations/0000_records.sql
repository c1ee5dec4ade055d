CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`write_id` text NOT NULL,
	`payload` text,
	`date` text,
	`queue_index` integer,
	`rejection_code` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `records_date_index` ON `records` (`type`,`date`);--> statement-breakpoint
CREATE INDEX `records_queue_index` ON `records` (`queue_index`) WHERE queue_index is not null;--> statement-breakpoint
CREATE INDEX `records_rejection_index` ON `records` (`rejection_code`) WHERE rejection_code is not null;