import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

interface FailureScreenProps {
  title: string;
  message: string;
  /** Untranslated text that the keeper can copy into a support request. */
  technicalDetails?: string;
  /** The action buttons. */
  children: ReactNode;
}

export function FailureScreen({ title, message, technicalDetails, children }: FailureScreenProps): ReactElement {
  const { t } = useLocalizer();
  const footer = technicalDetails ? (
    <Section title={t('common.error.details')}>
      <Card>
        <Text selectable variant="caption" color="textMuted" numberOfLines={3}>
          {technicalDetails}
        </Text>
      </Card>
    </Section>
  ) : null;

  return (
    <Screen footer={footer}>
      <EmptyState icon={TriangleAlert} tone="warning" title={title} message={message}>
        {children}
      </EmptyState>
    </Screen>
  );
}
