import { type Rowid, selectAncestry, selectRowid, selectSummariesByRowid } from '../../database/lineage-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { Pairing } from '../../domain/genetics/pairing';
import {
  buildPedigreeGraph,
  getId,
  getIndex,
  type ParentPair,
  type PedigreeGraph,
} from '../../domain/genetics/pedigree-graph';
import type { DatabaseSession } from '../../services/database';

export interface PairingGraph {
  /** The two parents and all their ancestors. */
  readonly graph: PedigreeGraph<Rowid>;
  readonly parents: ParentPair;
}

export async function loadPairingGraph(session: DatabaseSession, { sireId, damId }: Pairing): Promise<PairingGraph> {
  const sireRowid = await selectRowid(session, sireId);
  const damRowid = await selectRowid(session, damId);
  const graph = buildPedigreeGraph(await selectAncestry(session, [sireRowid, damRowid]));
  return { graph, parents: { sireIndex: getIndex(graph, sireRowid), damIndex: getIndex(graph, damRowid) } };
}

/** Returns the summaries of `indexes`, by index. Looking up `UNKNOWN_INDEX` gives undefined. */
export async function loadSummaries(
  session: DatabaseSession,
  graph: PedigreeGraph<Rowid>,
  indexes: readonly number[],
): Promise<ReadonlyMap<number, AnimalSummary | undefined>> {
  const rowids = indexes.map((index) => getId(graph, index));
  const summariesByRowid = await selectSummariesByRowid(session, rowids);
  return new Map(indexes.map((index) => [index, summariesByRowid.get(getId(graph, index))]));
}
