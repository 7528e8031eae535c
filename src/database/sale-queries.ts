import { eq, inArray, ne, sql } from 'drizzle-orm';

import type { Sale } from '../domain/sales/sale';
import type { DatabaseSession } from '../services/database';
import { animals, sales } from './schema';
import { toIdSubquery } from './sql-fragments';

export function selectSale(session: DatabaseSession, animalId: string): Promise<Sale | undefined> {
  return session.select().from(sales).where(eq(sales.animalId, animalId)).get();
}

/** An animal without a sale record has no entry in the result. */
export async function selectSalesByAnimalId(
  session: DatabaseSession,
  animalIds: readonly string[],
): Promise<Map<string, Sale>> {
  const rows = await session
    .select()
    .from(sales)
    .where(inArray(sales.animalId, toIdSubquery(animalIds)));
  return new Map(rows.map((sale) => [sale.animalId, sale]));
}

export async function upsertSale(transaction: DatabaseSession, { animalId, ...columns }: Sale): Promise<void> {
  await transaction
    .insert(sales)
    .values({ animalId, ...columns })
    .onConflictDoUpdate({ target: sales.animalId, set: columns });
}

/** `currency` applies only to new records. A record that already has `status` keeps its `statusChangedAt`. */
export async function upsertSaleStatuses(
  transaction: DatabaseSession,
  animalIds: readonly string[],
  { status, currency, statusChangedAt }: Pick<Sale, 'status' | 'currency' | 'statusChangedAt'>,
): Promise<void> {
  await transaction.run(sql`
    INSERT INTO ${sales} (animal_id, status, currency, status_changed_at)
    SELECT ${animals.id}, ${status}, ${currency}, ${statusChangedAt} FROM ${animals}
    WHERE ${inArray(animals.id, toIdSubquery(animalIds))}
    ON CONFLICT (animal_id) DO UPDATE SET status = ${status}, status_changed_at = ${statusChangedAt}
    WHERE ${ne(sales.status, status)}`);
}
