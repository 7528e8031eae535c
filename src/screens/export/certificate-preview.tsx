import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANDSCAPE_PAGE_SIZES } from '../../domain/documents/page-layout';
import { countAncestorPositions } from '../../domain/pedigree/pedigree';
import { useLocalizer } from '../../hooks/use-localizer';
import type { PreparedCertificate } from '../../operations/export/prepare-certificate';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { PagePreview } from './page-preview';

export function CertificatePreview({ pedigree, page }: PreparedCertificate): ReactElement {
  const { t } = useLocalizer();
  if (!page) {
    return (
      <Notice
        isAnnounced
        tone="warning"
        icon={TriangleAlert}
        title={t('certificate.export.overflowTitle')}
        message={t('certificate.export.overflowMessage')}
      />
    );
  }
  return (
    <View style={styles.preview}>
      <View style={styles.pageArea}>
        <PagePreview page={page} label={t('certificate.export.preview', { name: pedigree.animal.name })} />
      </View>
      <Text variant="caption" color="textMuted" style={styles.caption}>
        {t('certificate.export.knownAncestors', countAncestorPositions(pedigree))}
      </Text>
    </View>
  );
}

const TALLEST_PAGE_SIZE = LANDSCAPE_PAGE_SIZES.letter;

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  // Has one height for every paper size, so that the controls below it do not move.
  pageArea: { aspectRatio: TALLEST_PAGE_SIZE.width / TALLEST_PAGE_SIZE.height, justifyContent: 'center' },
  caption: { textAlign: 'center' },
});
