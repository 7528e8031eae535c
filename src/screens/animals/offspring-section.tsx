import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AnimalRow } from '../../components/animal-row';
import { QueryContent } from '../../components/query-content';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { joinDetails } from '../../i18n/animal-text';
import { listOffspring } from '../../operations/animals/list-offspring';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

const ROWS_PER_STEP = 20;

export function OffspringSection({ parentId }: { parentId: string }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const router = useRouter();
  const [rowLimit, setRowLimit] = useState(ROWS_PER_STEP);
  const query = useOperationQuery(
    ['offspring', parentId, rowLimit],
    (services) => listOffspring(services, parentId, rowLimit),
    { keepsPreviousData: true },
  );

  return (
    <QueryContent query={query}>
      {({ animals, totalCount }) =>
        totalCount > 0 && (
          <Section
            title={joinDetails([t('animals.detail.offspring'), formatNumber(totalCount)])}
            action={{
              label: t('genetics.descendants.action'),
              onPress: () => router.navigate(`/descendants/${parentId}`),
            }}
          >
            <RowGroup>
              {animals.map((animal) => (
                <AnimalRow
                  key={animal.id}
                  animal={animal}
                  avatarSize={40}
                  hasSaleBadge
                  onPress={() => router.navigate(`/animal/${animal.id}`)}
                />
              ))}
              {animals.length < totalCount ? (
                <Button
                  variant="plain"
                  label={t('common.showMore')}
                  onPress={() => setRowLimit(rowLimit + ROWS_PER_STEP)}
                />
              ) : null}
            </RowGroup>
          </Section>
        )
      }
    </QueryContent>
  );
}
