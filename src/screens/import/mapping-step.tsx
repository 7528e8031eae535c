import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackHeader } from '../../components/back-header';
import { hasIdentityColumn } from '../../domain/import/column-mapping';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useLocalizer } from '../../hooks/use-localizer';
import type { Localizer } from '../../i18n/localizer';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { MAX_HEADER_FONT_SCALE, Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { ColumnsSection } from './columns-section';
import { QuestionField } from './question-field';
import type { ImportForm } from './use-import-form';

interface MappingStepProps {
  form: ImportForm;
  isBusy: boolean;
  onPreview: () => void;
  /** Shown above the questions. */
  children: ReactNode;
}

/** Returns what the keeper must still decide, or null. */
function describeMissingInput({ t }: Localizer, { mapping, questions, answers }: ImportForm): string | null {
  if (!hasIdentityColumn(mapping)) return t('failures.importNoNameColumn');
  const count = questions.filter(({ id }) => answers[id] === undefined).length;
  return count > 0 ? t('importing.mapping.openQuestions', { count }) : null;
}

export function MappingStep({ form, isBusy, onPreview, children }: MappingStepProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const missingInput = describeMissingInput(localizer, form);
  const lacksTreeName = form.destination.treeId === null && form.destination.newTreeName.trim() === '';
  useAnnouncement(missingInput);
  useDiscardGuard(form.hasChanges);

  const footer = (
    <>
      {missingInput ? (
        <Text
          variant="captionMedium"
          color="warning"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.missingInput}
        >
          {missingInput}
        </Text>
      ) : null}
      <Button
        label={t('importing.mapping.preview')}
        isBusy={isBusy}
        isDisabled={missingInput !== null || lacksTreeName}
        onPress={onPreview}
      />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('importing.mapping.title')} />} footer={footer}>
      <ScrollContent>
        {children}
        {form.questions.map((question) => (
          <QuestionField key={question.id} question={question} form={form} />
        ))}
        <ColumnsSection form={form} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  missingInput: { textAlign: 'center', paddingBottom: spacing.xs },
});
