import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { ImportWarning } from '../../domain/import/import-warning';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeWarning } from '../../i18n/import-text';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { ExcerptSection } from './excerpt-section';

export function WarningsSection({
  warnings,
  footnote,
}: {
  warnings: readonly ImportWarning[];
  footnote: string;
}): ReactElement {
  const localizer = useLocalizer();

  function renderWarning(warning: ImportWarning): ReactElement {
    const { title, message } = describeWarning(localizer, warning);
    return (
      <ListRow
        title={title}
        titleVariant="bodyMedium"
        subtitle={message}
        leading={<IconTile icon={TriangleAlert} tone="warning" size={36} />}
      />
    );
  }

  return (
    <ExcerptSection
      title={localizer.t('importing.preview.warnings')}
      footnote={footnote}
      items={warnings}
      renderRow={renderWarning}
    />
  );
}
