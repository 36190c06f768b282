CREATE TABLE `badges` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`earned_at` text NOT NULL,
	`is_celebrated` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `badges_code_unique` ON `badges` (`code`);--> statement-breakpoint
CREATE TABLE `doses` (
	`id` text PRIMARY KEY NOT NULL,
	`medication_id` text NOT NULL,
	`taken_at` text NOT NULL,
	`local_date` text NOT NULL,
	`dose_mg` real NOT NULL,
	`site` text,
	`notes` text NOT NULL,
	FOREIGN KEY (`medication_id`) REFERENCES `medications`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `doses_local_date` ON `doses` (`local_date`,`taken_at`);--> statement-breakpoint
CREATE INDEX `doses_medication` ON `doses` (`medication_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `doses_site` ON `doses` (`site`,`taken_at`);--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` integer PRIMARY KEY NOT NULL,
	`is_pro` integer NOT NULL,
	`free_scans_used` integer NOT NULL,
	`first_insight_id` text,
	`checked_at` text
);
--> statement-breakpoint
CREATE TABLE `foods` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`barcode` text,
	`kcal_per_serving` real NOT NULL,
	`protein_g_per_serving` real NOT NULL,
	`serving_label` text,
	`catalog_id` text,
	`use_count` integer NOT NULL,
	`last_used_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `foods_barcode` ON `foods` (`barcode`);--> statement-breakpoint
CREATE UNIQUE INDEX `foods_catalog_id` ON `foods` (`catalog_id`);--> statement-breakpoint
CREATE INDEX `foods_use_count` ON `foods` (`use_count`,`last_used_at`);--> statement-breakpoint
CREATE TABLE `health_exports` (
	`weight_id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`weight_kg` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_tombstones` (
	`external_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `insights` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`symptom_type` text,
	`figures` text NOT NULL,
	`evidence_days` integer NOT NULL,
	`created_at` text NOT NULL,
	`unlocked_free` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`local_date` text NOT NULL,
	`slot` text NOT NULL,
	`food_id` text,
	`name` text NOT NULL,
	`servings` real NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	FOREIGN KEY (`food_id`) REFERENCES `foods`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `meals_daily_totals` ON `meals` (`local_date`,`kcal`,`protein_g`);--> statement-breakpoint
CREATE INDEX `meals_food` ON `meals` (`food_id`,`date`);--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`brand` text NOT NULL,
	`generic_name` text NOT NULL,
	`rxcui` text,
	`form` text NOT NULL,
	`initial_dose_mg` real NOT NULL,
	`current_dose_mg` real NOT NULL,
	`interval_days` integer NOT NULL,
	`started_at` text NOT NULL,
	`is_current` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`local_date` text NOT NULL,
	`file_path` text NOT NULL,
	`weight_kg` real
);
--> statement-breakpoint
CREATE INDEX `photos_local_date` ON `photos` (`local_date`,`date`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`units` text NOT NULL,
	`sex` text NOT NULL,
	`birth_year` integer NOT NULL,
	`height_cm` real NOT NULL,
	`goal_weight_kg` real NOT NULL,
	`activity` text NOT NULL,
	`program` text NOT NULL,
	`calorie_goal` integer NOT NULL,
	`protein_target_g` integer NOT NULL,
	`lock_enabled` integer NOT NULL,
	`language` text NOT NULL,
	`health_sync_in` integer NOT NULL,
	`health_sync_out` integer NOT NULL,
	`disclaimer_accepted_at` text NOT NULL,
	`visit_questions` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `symptoms` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`local_date` text NOT NULL,
	`type` text NOT NULL,
	`severity` integer NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `symptoms_local_date` ON `symptoms` (`local_date`,`at`);--> statement-breakpoint
CREATE TABLE `victories` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`local_date` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `victories_local_date` ON `victories` (`local_date`,`date`);--> statement-breakpoint
CREATE TABLE `water` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`local_date` text NOT NULL,
	`ml` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `water_daily_totals` ON `water` (`local_date`,`ml`);--> statement-breakpoint
CREATE TABLE `weights` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`local_date` text NOT NULL,
	`weight_kg` real NOT NULL,
	`source` text NOT NULL,
	`external_id` text
);
--> statement-breakpoint
CREATE INDEX `weights_date` ON `weights` (`date`);--> statement-breakpoint
CREATE INDEX `weights_daily_mean` ON `weights` (`local_date`,`weight_kg`);--> statement-breakpoint
CREATE UNIQUE INDEX `weights_external_id` ON `weights` (`external_id`);