CREATE TABLE `device_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`rotated_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `device_sessions_user` ON `device_sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`id` integer PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`hash` text NOT NULL,
	`sent_at` integer NOT NULL,
	`tries_left` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sign_in_codes_email` ON `sign_in_codes` (`email`);--> statement-breakpoint
CREATE INDEX `sign_in_codes_sent_at` ON `sign_in_codes` (`sent_at`);--> statement-breakpoint
CREATE TABLE `catalog_editions` (
	`isbn` integer PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`author` text DEFAULT '' NOT NULL,
	`edition` text DEFAULT '' NOT NULL,
	`box_id` text,
	`origin` text DEFAULT 'community' NOT NULL
);
--> statement-breakpoint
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
CREATE INDEX `uploads_unclaimed` ON `uploads` (`received_at`) WHERE photo_id is null;--> statement-breakpoint
CREATE TABLE `receipts` (
	`owner` text NOT NULL,
	`batch_id` text NOT NULL,
	`stamp` integer NOT NULL,
	`received_at` integer NOT NULL,
	`rejected` text NOT NULL,
	PRIMARY KEY(`owner`, `batch_id`),
	FOREIGN KEY (`owner`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `receipts_by_age` ON `receipts` (`owner`,`received_at`);--> statement-breakpoint
CREATE TABLE `records` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`owner` text,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`parent` text,
	`body` text,
	`stamps` text,
	FOREIGN KEY (`owner`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `records_by_id` ON `records` (`owner`,`kind`,`id`);--> statement-breakpoint
CREATE INDEX `records_by_seq` ON `records` (`owner`);--> statement-breakpoint
CREATE INDEX `records_by_parent` ON `records` (`owner`,`kind`,`parent`,`id`) WHERE body is not null;--> statement-breakpoint
CREATE INDEX `records_by_isbn` ON `records` (`owner`,body ->> 'isbn') WHERE body ->> 'isbn' is not null;--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`last_seq` integer
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`role` text DEFAULT 'collector' NOT NULL,
	`member_until` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);