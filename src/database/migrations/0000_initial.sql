CREATE TABLE `animal_tags` (
	`animal_id` text NOT NULL,
	`tag_id` text NOT NULL,
	PRIMARY KEY(`animal_id`, `tag_id`),
	FOREIGN KEY (`animal_id`) REFERENCES `animals`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `animal_tags_by_tag` ON `animal_tags` (`tag_id`,`animal_id`);--> statement-breakpoint
CREATE TABLE `animals` (
	`id` text PRIMARY KEY NOT NULL,
	`tree_id` text NOT NULL,
	`species_id` text NOT NULL,
	`sire_id` text,
	`dam_id` text,
	`name` text NOT NULL,
	`sex` text NOT NULL,
	`breed` text,
	`color` text,
	`birth_date` text,
	`death_date` text,
	`is_deceased` integer NOT NULL,
	`is_external` integer NOT NULL,
	`registration_no` text,
	`litter_id` text,
	`primary_photo_id` text,
	`import_key` text,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`notes` text,
	FOREIGN KEY (`tree_id`) REFERENCES `trees`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`species_id`) REFERENCES `species`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`sire_id`) REFERENCES `animals`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`dam_id`) REFERENCES `animals`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`litter_id`) REFERENCES `litters`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`primary_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `animals_by_name` ON `animals` (`tree_id`,`sort_key`);--> statement-breakpoint
CREATE INDEX `animals_by_age` ON `animals` (`tree_id`,"birth_date" desc,`is_deceased`,`is_external`,`sort_key`);--> statement-breakpoint
CREATE INDEX `animals_by_creation` ON `animals` (`tree_id`,`created_at`,`is_deceased`,`is_external`);--> statement-breakpoint
CREATE INDEX `animals_by_search_key` ON `animals` (`tree_id`,`search_key`,`sex`,`is_deceased`,`is_external`,`species_id`);--> statement-breakpoint
CREATE INDEX `animals_by_id` ON `animals` (`tree_id`,`id`,`sex`,`is_deceased`,`is_external`);--> statement-breakpoint
CREATE INDEX `animals_by_species` ON `animals` (`species_id`,`tree_id`);--> statement-breakpoint
CREATE INDEX `animals_by_sire` ON `animals` (`sire_id`);--> statement-breakpoint
CREATE INDEX `animals_by_dam` ON `animals` (`dam_id`);--> statement-breakpoint
CREATE INDEX `animals_by_litter` ON `animals` (`litter_id`);--> statement-breakpoint
CREATE INDEX `animals_by_primary_photo` ON `animals` (`primary_photo_id`);--> statement-breakpoint
CREATE INDEX `animals_by_life_status` ON `animals` (`tree_id`,`is_deceased`,`is_external`,`sex`);--> statement-breakpoint
CREATE TABLE `breeding_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`tree_id` text NOT NULL,
	`sire_id` text,
	`dam_id` text,
	`status` text NOT NULL,
	`mating_date` text,
	`gestation_days` integer NOT NULL,
	`has_reminder` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`tree_id`) REFERENCES `trees`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sire_id`) REFERENCES `animals`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`dam_id`) REFERENCES `animals`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `breeding_plans_by_status` ON `breeding_plans` (`status`,`tree_id`);--> statement-breakpoint
CREATE INDEX `breeding_plans_by_sire` ON `breeding_plans` (`sire_id`);--> statement-breakpoint
CREATE INDEX `breeding_plans_by_dam` ON `breeding_plans` (`dam_id`);--> statement-breakpoint
CREATE TABLE `custom_field_values` (
	`animal_id` text NOT NULL,
	`field_id` text NOT NULL,
	`value` text NOT NULL,
	`search_key` text NOT NULL,
	PRIMARY KEY(`animal_id`, `field_id`),
	FOREIGN KEY (`animal_id`) REFERENCES `animals`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`field_id`) REFERENCES `custom_fields`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `custom_field_values_by_field` ON `custom_field_values` (`field_id`,`search_key`,`animal_id`);--> statement-breakpoint
CREATE TABLE `custom_fields` (
	`id` text PRIMARY KEY NOT NULL,
	`species_id` text NOT NULL,
	`label` text NOT NULL,
	`type` text NOT NULL,
	`unit` text,
	`choices` text,
	`show_on_certificate` integer NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`species_id`) REFERENCES `species`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `journal_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`note_date` text NOT NULL,
	`text` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `breeding_plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `journal_notes_by_plan` ON `journal_notes` (`plan_id`);--> statement-breakpoint
CREATE TABLE `litters` (
	`id` text PRIMARY KEY NOT NULL,
	`tree_id` text NOT NULL,
	`plan_id` text,
	`sire_id` text,
	`dam_id` text,
	`birth_date` text NOT NULL,
	`born_count` integer NOT NULL,
	`alive_count` integer NOT NULL,
	`notes` text,
	FOREIGN KEY (`tree_id`) REFERENCES `trees`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`plan_id`) REFERENCES `breeding_plans`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`sire_id`) REFERENCES `animals`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`dam_id`) REFERENCES `animals`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `litters_by_birth_date` ON `litters` (`tree_id`,`birth_date`);--> statement-breakpoint
CREATE UNIQUE INDEX `litters_by_plan` ON `litters` (`plan_id`);--> statement-breakpoint
CREATE INDEX `litters_by_sire` ON `litters` (`sire_id`);--> statement-breakpoint
CREATE INDEX `litters_by_dam` ON `litters` (`dam_id`);--> statement-breakpoint
CREATE TABLE `milestone_completions` (
	`milestone_id` text NOT NULL,
	`plan_id` text,
	`litter_id` text,
	`completed_date` text NOT NULL,
	FOREIGN KEY (`milestone_id`) REFERENCES `milestones`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`plan_id`) REFERENCES `breeding_plans`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`litter_id`) REFERENCES `litters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `milestone_completions_by_plan` ON `milestone_completions` (`plan_id`,`milestone_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `milestone_completions_by_litter` ON `milestone_completions` (`litter_id`,`milestone_id`);--> statement-breakpoint
CREATE TABLE `milestones` (
	`id` text PRIMARY KEY NOT NULL,
	`species_id` text NOT NULL,
	`label` text NOT NULL,
	`anchor` text NOT NULL,
	`day_offset` integer NOT NULL,
	FOREIGN KEY (`species_id`) REFERENCES `species`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`animal_id` text NOT NULL,
	`file_name` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` text,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`animal_id`) REFERENCES `animals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_animal` ON `photos` (`animal_id`,`sort_order`);--> statement-breakpoint
CREATE TABLE `sales` (
	`animal_id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`price_minor` integer,
	`currency` text NOT NULL,
	`buyer_note` text,
	`sale_date` text,
	`status_changed_at` text NOT NULL,
	FOREIGN KEY (`animal_id`) REFERENCES `animals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sales_by_status` ON `sales` (`status`,`animal_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`language` text NOT NULL,
	`date_format` text NOT NULL,
	`weight_unit` text NOT NULL,
	`paper_size` text NOT NULL,
	`default_generation_count` integer NOT NULL,
	`show_coi_on_certificate` integer DEFAULT false NOT NULL,
	`has_completed_onboarding` integer DEFAULT false NOT NULL,
	`active_tree_id` text,
	`breeder_name` text,
	`kennel_name` text,
	`breeder_address` text,
	`breeder_contact` text,
	`logo_file_name` text,
	FOREIGN KEY (`active_tree_id`) REFERENCES `trees`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `species` (
	`id` text PRIMARY KEY NOT NULL,
	`built_in_key` text,
	`name` text,
	`gestation_days` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `species_built_in_key_unique` ON `species` (`built_in_key`);--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`color` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_name_key_unique` ON `tags` (`name_key`);--> statement-breakpoint
CREATE TABLE `trees` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`default_species_id` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`default_species_id`) REFERENCES `species`(`id`) ON UPDATE no action ON DELETE no action
);
