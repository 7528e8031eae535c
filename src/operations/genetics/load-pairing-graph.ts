import { type Rowid, selectAncestry, selectRowid } from '../../database/ancestry-queries';
import type { Pairing } from '../../domain/genetics/pairing';
import {
  buildPedigreeGraph,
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
