import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryContent } from '../query-content';
import { FormScreen } from './form-screen';

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** Renders the form in `children` once its record has loaded. A later reload error does not unmount it. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <FormScreen title={title}>
      <QueryContent query={query}>{children}</QueryContent>
    </FormScreen>
  );
}
