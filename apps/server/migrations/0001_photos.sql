CREATE TABLE `public_photos` (
	`storage_key` text PRIMARY KEY NOT NULL,
	`box` text NOT NULL,
	`isbn` text NOT NULL,
	`title` text NOT NULL,
	FOREIGN KEY (`storage_key`) REFERENCES `uploads`(`storage_key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `public_photos_by_isbn` ON `public_photos` (`isbn`,`box`);--> statement-breakpoint
CREATE INDEX `public_photos_by_title` ON `public_photos` (`title`,`box`);--> statement-breakpoint
CREATE TABLE `uploads` (
	`storage_key` text PRIMARY KEY NOT NULL,
	`owner` text NOT NULL,
	`request_key` text,
	`photo_id` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`bytes` integer NOT NULL,
	`received_at` integer NOT NULL,
	FOREIGN KEY (`owner`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `uploads_by_request` ON `uploads` (`owner`,`request_key`);--> statement-breakpoint
CREATE INDEX `uploads_unclaimed` ON `uploads` (`received_at`) WHERE photo_id is null;