import type { ReactElement } from 'react';

import { PAPER_SIZES } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { savePreferences } from '../../operations/settings/save-preferences';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';

export function PaperSizeSection(): ReactElement {
  const { t } = useLocalizer();
  const settings = useSettings();
  const saving = useOperation(savePreferences);
  const title = t('certificate.export.paperSize');
  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={PAPER_SIZES.map((value) => ({ value, label: t(`certificate.export.paperSizes.${value}`) }))}
        value={settings.paperSize}
        onChange={(paperSize) => saving.run({ paperSize })}
      />
    </Section>
  );
}
