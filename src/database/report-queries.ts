import { count, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { AnimalFilter } from '../domain/animals/animal-filter';
import type { ReportCounts, ReportDetails } from '../domain/documents/report';
import { requireRecord } from '../domain/failures/failure';
import type { DatabaseSession } from '../services/database';
import { toIndexedFilterCondition } from './animal-list-queries';
import { animals, sales } from './schema';
import { toIdSubquery } from './sql-fragments';

const sires = alias(animals, 'sires');
const dams = alias(animals, 'dams');

function countWhere(condition: SQL): SQL<number> {
  return sql<number>`count(*) FILTER (WHERE ${condition})`;
}

export async function selectReportCounts(session: DatabaseSession, filter: AnimalFilter): Promise<ReportCounts> {
  const counts = await session
    .select({
      total: count(),
      male: countWhere(eq(animals.sex, 'male')),
      female: countWhere(eq(animals.sex, 'female')),
      living: countWhere(eq(animals.isDeceased, false)),
      available: countWhere(eq(sales.status, 'available')),
      reserved: countWhere(eq(sales.status, 'reserved')),
      sold: countWhere(eq(sales.status, 'sold')),
    })
    .from(animals)
    .leftJoin(sales, eq(sales.animalId, animals.id))
    .where(toIndexedFilterCondition(filter))
    .get();
  return requireRecord(counts);
}

export async function selectReportDetailsById(
  session: DatabaseSession,
  animalIds: readonly string[],
): Promise<Map<string, ReportDetails>> {
  const rows = await session
    .select({
      id: animals.id,
      sireName: sires.name,
      damName: dams.name,
      notes: animals.notes,
      priceMinor: sales.priceMinor,
      currency: sales.currency,
      buyerNote: sales.buyerNote,
    })
    .from(animals)
    .leftJoin(sires, eq(sires.id, animals.sireId))
    .leftJoin(dams, eq(dams.id, animals.damId))
    .leftJoin(sales, eq(sales.animalId, animals.id))
    .where(inArray(animals.id, toIdSubquery(animalIds)));
  return new Map(rows.map((row) => [row.id, row]));
}
