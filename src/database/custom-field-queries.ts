import { and, asc, count, eq, inArray, sql } from 'drizzle-orm';

import type { CustomField, CustomFieldValue, CustomValues } from '../domain/custom-fields/custom-field';
import { toSearchKey } from '../domain/text/search-key';
import type { DatabaseSession } from '../services/database';
import { customFields, customFieldValues } from './schema';
import { toIdSubquery } from './sql-fragments';

/** Returns the fields of every species. Those of one species are in the keeper's order. */
export function selectAllCustomFields(session: DatabaseSession): Promise<CustomField[]> {
  return session.select().from(customFields).orderBy(asc(customFields.sortOrder)).all();
}

export async function selectCustomFields(session: DatabaseSession, speciesId: string): Promise<CustomField[]> {
  return (await selectAllCustomFields(session)).filter((field) => field.speciesId === speciesId);
}

export function selectCustomField(session: DatabaseSession, fieldId: string): Promise<CustomField | undefined> {
  return session.select().from(customFields).where(eq(customFields.id, fieldId)).get();
}

export async function insertCustomField(transaction: DatabaseSession, field: CustomField): Promise<void> {
  await transaction.insert(customFields).values(field);
}

export async function updateCustomField(
  transaction: DatabaseSession,
  fieldId: string,
  changes: Partial<Omit<CustomField, 'id' | 'speciesId'>>,
): Promise<void> {
  await transaction.update(customFields).set(changes).where(eq(customFields.id, fieldId));
}

/** A foreign key deletes the field's values. */
export async function deleteCustomFieldRow(transaction: DatabaseSession, fieldId: string): Promise<void> {
  await transaction.delete(customFields).where(eq(customFields.id, fieldId));
}

/** Adds the computed search key. */
export function toCustomValueRow(value: CustomFieldValue): typeof customFieldValues.$inferSelect {
  return { ...value, searchKey: toSearchKey(value.value) };
}

/** An animal without values has no entry in the result. */
export async function selectCustomValuesByAnimalId(
  session: DatabaseSession,
  animalIds: readonly string[],
): Promise<Map<string, CustomValues>> {
  const { animalId, fieldId, value } = customFieldValues;
  const rows = await session
    .select({ animalId, fieldId, value })
    .from(customFieldValues)
    .where(inArray(animalId, toIdSubquery(animalIds)));
  const valuesByAnimalId = new Map<string, CustomValues>();
  for (const row of rows) {
    valuesByAnimalId.set(row.animalId, { ...valuesByAnimalId.get(row.animalId), [row.fieldId]: row.value });
  }
  return valuesByAnimalId;
}

export async function selectCustomValues(session: DatabaseSession, animalId: string): Promise<CustomValues> {
  return (await selectCustomValuesByAnimalId(session, [animalId])).get(animalId) ?? {};
}

export async function replaceCustomValues(
  transaction: DatabaseSession,
  animalId: string,
  values: CustomValues,
): Promise<void> {
  const rows = Object.entries(values).map(([fieldId, value]) => toCustomValueRow({ animalId, fieldId, value }));
  await transaction.delete(customFieldValues).where(eq(customFieldValues.animalId, animalId));
  if (rows.length > 0) await transaction.insert(customFieldValues).values(rows);
}

export async function countFieldValues(session: DatabaseSession, fieldId: string): Promise<number> {
  const row = await session
    .select({ valueCount: count() })
    .from(customFieldValues)
    .where(eq(customFieldValues.fieldId, fieldId))
    .get();
  return row?.valueCount ?? 0;
}

export async function selectDistinctFieldValues(
  session: DatabaseSession,
  fieldId: string,
): Promise<{ value: string; animalCount: number }[]> {
  const rows = await session.values<[string, number]>(
    sql`SELECT value, count(*) FROM ${customFieldValues} WHERE field_id = ${fieldId} GROUP BY value`,
  );
  return rows.map(([value, animalCount]) => ({ value, animalCount }));
}

/** Stops reading after `limit` distinct values. */
export async function selectFirstDistinctValues(
  session: DatabaseSession,
  fieldId: string,
  limit: number,
): Promise<string[]> {
  const rows = await session
    .selectDistinct({ value: customFieldValues.value })
    .from(customFieldValues)
    .where(eq(customFieldValues.fieldId, fieldId))
    .limit(limit);
  return rows.map(({ value }) => value);
}

export interface ValueChange {
  readonly value: string;
  /** Null deletes the rows that hold `value`. */
  readonly newValue: string | null;
}

/** Updates in one statement, so two values can be swapped. */
export async function applyValueChanges(
  transaction: DatabaseSession,
  fieldId: string,
  changes: readonly ValueChange[],
): Promise<void> {
  const deletedValues = changes.filter(({ newValue }) => newValue === null).map(({ value }) => value);
  const updates = changes.flatMap(({ value, newValue }) =>
    newValue === null ? [] : [{ value, key: toSearchKey(value), newValue, newKey: toSearchKey(newValue) }],
  );
  await transaction
    .delete(customFieldValues)
    .where(and(eq(customFieldValues.fieldId, fieldId), inArray(customFieldValues.value, toIdSubquery(deletedValues))));
  // CROSS JOIN fixes the join order, so each change is one index lookup.
  await transaction.run(sql`
    UPDATE custom_field_values SET value = matches.new_value, search_key = matches.new_key
    FROM (
      SELECT stored.rowid AS row_id, change.value ->> 'newValue' AS new_value, change.value ->> 'newKey' AS new_key
      FROM json_each(${JSON.stringify(updates)}) AS change CROSS JOIN custom_field_values AS stored
      WHERE stored.field_id = ${fieldId}
        AND stored.search_key = change.value ->> 'key'
        AND stored.value = change.value ->> 'value'
    ) AS matches
    WHERE custom_field_values.rowid = matches.row_id`);
}
