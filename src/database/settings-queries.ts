import type { Preferences, Settings } from '../domain/settings/settings';
import type { DatabaseSession } from '../services/database';
import { settings } from './schema';

export async function hasSettings(session: DatabaseSession): Promise<boolean> {
  return (await session.$count(settings)) > 0;
}

export async function selectSettings(session: DatabaseSession): Promise<Settings> {
  const row = await session.select().from(settings).get();
  if (!row) throw new Error('The settings table has no row.');
  return row;
}

export async function insertSettings(transaction: DatabaseSession, preferences: Preferences): Promise<void> {
  await transaction.insert(settings).values(preferences);
}

export async function updateSettings(transaction: DatabaseSession, changes: Partial<Settings>): Promise<void> {
  await transaction.update(settings).set(changes);
}
