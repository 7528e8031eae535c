import { desc } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { SEXES } from '../domain/animals/animal';
import { MILESTONE_ANCHORS } from '../domain/breeding/milestone';
import { PLAN_STATUSES } from '../domain/breeding/plan-status';
import { CUSTOM_FIELD_TYPES } from '../domain/custom-fields/custom-field';
import { SALE_STATUSES } from '../domain/sales/sale';
import { DATE_FORMATS, type GenerationCount, LANGUAGES, PAPER_SIZES, WEIGHT_UNITS } from '../domain/settings/settings';
import { BUILT_IN_SPECIES_KEYS } from '../domain/species/species';

export const species = sqliteTable('species', {
  id: text('id').primaryKey(),
  builtInKey: text('built_in_key', { enum: BUILT_IN_SPECIES_KEYS }).unique(),
  name: text('name'),
  gestationDays: integer('gestation_days'),
});

export const trees = sqliteTable('trees', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  defaultSpeciesId: text('default_species_id')
    .notNull()
    .references(() => species.id),
  createdAt: text('created_at').notNull(),
});

/** Holds exactly one row. */
export const settings = sqliteTable('settings', {
  language: text('language', { enum: LANGUAGES }).notNull(),
  dateFormat: text('date_format', { enum: DATE_FORMATS }).notNull(),
  weightUnit: text('weight_unit', { enum: WEIGHT_UNITS }).notNull(),
  paperSize: text('paper_size', { enum: PAPER_SIZES }).notNull(),
  defaultGenerationCount: integer('default_generation_count').$type<GenerationCount>().notNull(),
  showCoiOnCertificate: integer('show_coi_on_certificate', { mode: 'boolean' }).notNull().default(false),
  hasCompletedOnboarding: integer('has_completed_onboarding', { mode: 'boolean' }).notNull().default(false),
  activeTreeId: text('active_tree_id').references(() => trees.id, { onDelete: 'set null' }),
  breederName: text('breeder_name'),
  kennelName: text('kennel_name'),
  breederAddress: text('breeder_address'),
  breederContact: text('breeder_contact'),
  logoFileName: text('logo_file_name'),
});

export const animals = sqliteTable(
  'animals',
  {
    id: text('id').primaryKey(),
    treeId: text('tree_id')
      .notNull()
      .references(() => trees.id, { onDelete: 'cascade' }),
    speciesId: text('species_id')
      .notNull()
      .references(() => species.id),
    sireId: text('sire_id').references((): AnySQLiteColumn => animals.id, { onDelete: 'set null' }),
    damId: text('dam_id').references((): AnySQLiteColumn => animals.id, { onDelete: 'set null' }),
    name: text('name').notNull(),
    sex: text('sex', { enum: SEXES }).notNull(),
    breed: text('breed'),
    color: text('color'),
    birthDate: text('birth_date'),
    deathDate: text('death_date'),
    isDeceased: integer('is_deceased', { mode: 'boolean' }).notNull(),
    isExternal: integer('is_external', { mode: 'boolean' }).notNull(),
    registrationNo: text('registration_no'),
    litterId: text('litter_id').references((): AnySQLiteColumn => litters.id, { onDelete: 'set null' }),
    primaryPhotoId: text('primary_photo_id').references((): AnySQLiteColumn => photos.id, { onDelete: 'set null' }),
    importKey: text('import_key'),
    searchKey: text('search_key').notNull(),
    sortKey: text('sort_key').notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    notes: text('notes'),
  },
  (table) => [
    index('animals_by_name').on(table.treeId, table.sortKey),
    // Deceased and external animals cluster among the oldest, so these two indexes test both flags without a row lookup.
    index('animals_by_age').on(table.treeId, desc(table.birthDate), table.isDeceased, table.isExternal, table.sortKey),
    index('animals_by_creation').on(table.treeId, table.createdAt, table.isDeceased, table.isExternal),
    // These two cover the columns that an `AnimalFilter` tests.
    index('animals_by_search_key').on(
      table.treeId,
      table.searchKey,
      table.sex,
      table.isDeceased,
      table.isExternal,
      table.speciesId,
    ),
    index('animals_by_id').on(table.treeId, table.id, table.sex, table.isDeceased, table.isExternal),
    index('animals_by_species').on(table.speciesId, table.treeId),
    index('animals_by_sire').on(table.sireId),
    index('animals_by_dam').on(table.damId),
    index('animals_by_litter').on(table.litterId),
    index('animals_by_primary_photo').on(table.primaryPhotoId),
    index('animals_by_life_status').on(table.treeId, table.isDeceased, table.isExternal, table.sex),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    animalId: text('animal_id')
      .notNull()
      .references(() => animals.id, { onDelete: 'cascade' }),
    fileName: text('file_name').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    takenAt: text('taken_at'),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => [index('photos_by_animal').on(table.animalId, table.sortOrder)],
);

export const customFields = sqliteTable('custom_fields', {
  id: text('id').primaryKey(),
  speciesId: text('species_id')
    .notNull()
    .references(() => species.id, { onDelete: 'cascade' }),
  label: text('label').notNull(),
  type: text('type', { enum: CUSTOM_FIELD_TYPES }).notNull(),
  unit: text('unit'),
  choices: text('choices', { mode: 'json' }).$type<readonly string[]>(),
  showOnCertificate: integer('show_on_certificate', { mode: 'boolean' }).notNull(),
  sortOrder: integer('sort_order').notNull(),
});

export const customFieldValues = sqliteTable(
  'custom_field_values',
  {
    animalId: text('animal_id')
      .notNull()
      .references(() => animals.id, { onDelete: 'cascade' }),
    fieldId: text('field_id')
      .notNull()
      .references(() => customFields.id, { onDelete: 'cascade' }),
    value: text('value').notNull(),
    searchKey: text('search_key').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.animalId, table.fieldId] }),
    index('custom_field_values_by_field').on(table.fieldId, table.searchKey, table.animalId),
  ],
);

export const tags = sqliteTable('tags', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** The lowercase name. SQLite's NOCASE collation folds ASCII only. */
  nameKey: text('name_key').notNull().unique(),
  color: text('color').notNull(),
});

export const animalTags = sqliteTable(
  'animal_tags',
  {
    animalId: text('animal_id')
      .notNull()
      .references(() => animals.id, { onDelete: 'cascade' }),
    tagId: text('tag_id')
      .notNull()
      .references(() => tags.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.animalId, table.tagId] }),
    index('animal_tags_by_tag').on(table.tagId, table.animalId),
  ],
);

export const sales = sqliteTable(
  'sales',
  {
    animalId: text('animal_id')
      .primaryKey()
      .references(() => animals.id, { onDelete: 'cascade' }),
    status: text('status', { enum: SALE_STATUSES }).notNull(),
    priceMinor: integer('price_minor'),
    currency: text('currency').notNull(),
    buyerNote: text('buyer_note'),
    saleDate: text('sale_date'),
    statusChangedAt: text('status_changed_at').notNull(),
  },
  (table) => [index('sales_by_status').on(table.status, table.animalId)],
);

export const breedingPlans = sqliteTable(
  'breeding_plans',
  {
    id: text('id').primaryKey(),
    treeId: text('tree_id')
      .notNull()
      .references(() => trees.id, { onDelete: 'cascade' }),
    sireId: text('sire_id').references(() => animals.id, { onDelete: 'set null' }),
    damId: text('dam_id').references(() => animals.id, { onDelete: 'set null' }),
    status: text('status', { enum: PLAN_STATUSES }).notNull(),
    matingDate: text('mating_date'),
    gestationDays: integer('gestation_days').notNull(),
    hasReminder: integer('has_reminder', { mode: 'boolean' }).notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('breeding_plans_by_status').on(table.status, table.treeId),
    index('breeding_plans_by_sire').on(table.sireId),
    index('breeding_plans_by_dam').on(table.damId),
  ],
);

export const journalNotes = sqliteTable(
  'journal_notes',
  {
    id: text('id').primaryKey(),
    planId: text('plan_id')
      .notNull()
      .references(() => breedingPlans.id, { onDelete: 'cascade' }),
    noteDate: text('note_date').notNull(),
    text: text('text').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('journal_notes_by_plan').on(table.planId)],
);

export const litters = sqliteTable(
  'litters',
  {
    id: text('id').primaryKey(),
    treeId: text('tree_id')
      .notNull()
      .references(() => trees.id, { onDelete: 'cascade' }),
    planId: text('plan_id').references(() => breedingPlans.id, { onDelete: 'set null' }),
    sireId: text('sire_id').references(() => animals.id, { onDelete: 'set null' }),
    damId: text('dam_id').references(() => animals.id, { onDelete: 'set null' }),
    birthDate: text('birth_date').notNull(),
    bornCount: integer('born_count').notNull(),
    aliveCount: integer('alive_count').notNull(),
    notes: text('notes'),
  },
  (table) => [
    index('litters_by_birth_date').on(table.treeId, table.birthDate),
    uniqueIndex('litters_by_plan').on(table.planId),
    index('litters_by_sire').on(table.sireId),
    index('litters_by_dam').on(table.damId),
  ],
);

export const milestones = sqliteTable('milestones', {
  id: text('id').primaryKey(),
  speciesId: text('species_id')
    .notNull()
    .references(() => species.id, { onDelete: 'cascade' }),
  label: text('label').notNull(),
  anchor: text('anchor', { enum: MILESTONE_ANCHORS }).notNull(),
  dayOffset: integer('day_offset').notNull(),
});

/** A mating milestone is completed for a plan, and a birth milestone for a litter. The other id is null. */
export const milestoneCompletions = sqliteTable(
  'milestone_completions',
  {
    milestoneId: text('milestone_id')
      .notNull()
      .references(() => milestones.id, { onDelete: 'cascade' }),
    planId: text('plan_id').references(() => breedingPlans.id, { onDelete: 'cascade' }),
    litterId: text('litter_id').references(() => litters.id, { onDelete: 'cascade' }),
    completedDate: text('completed_date').notNull(),
  },
  (table) => [
    uniqueIndex('milestone_completions_by_plan').on(table.planId, table.milestoneId),
    uniqueIndex('milestone_completions_by_litter').on(table.litterId, table.milestoneId),
  ],
);
