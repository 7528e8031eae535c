import { useOperationQuery } from '../../hooks/use-operation-query';
import {
  type LitterReference,
  type OffspringSuggestion,
  suggestOffspring,
} from '../../operations/litters/suggest-offspring';

export function useOffspringSuggestion({ id, damId, birthDate }: LitterReference): OffspringSuggestion | undefined {
  return useOperationQuery(
    ['offspringSuggestion', id, damId, birthDate],
    (services) => suggestOffspring(services, { id, damId, birthDate }),
    { keepsPreviousData: true },
  ).data;
}
