import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { hasFailureCode } from '../domain/failures/failure';
import { useLocalizer } from '../hooks/use-localizer';
import { describeError } from '../i18n/describe-failure';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { LoadingState } from '../ui/loading-state';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Renders the loading or error state of `query`, or else `children` with its data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;

  if (hasFailureCode(query.error, 'recordNotFound')) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('common.error.deletedTitle')}
        message={t('failures.recordNotFound')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.error.loadTitle')}
        message={describeError(localizer, query.error)}
      >
        <Button label={t('common.retry')} variant="secondary" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <LoadingState label={t('common.loading')} /> : children(query.data);
}
