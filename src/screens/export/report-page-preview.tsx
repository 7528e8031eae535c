import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_THUMBNAIL_COUNT } from '../../domain/documents/report';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeFailure } from '../../i18n/describe-failure';
import type { ReportPreview } from '../../operations/report/preview-report';
import { Notice } from '../../ui/notice';
import { PagePreview } from './page-preview';

/** One height for every paper size, so that the controls below the page do not move. */
const PAGE_HEIGHT = 280;

export function ReportPagePreview({ preview }: { preview: ReportPreview }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  if (preview.failure) {
    return (
      <Notice isAnnounced tone="warning" icon={TriangleAlert} message={describeFailure(localizer, preview.failure)} />
    );
  }
  const { firstPage, hasThumbnails } = preview;
  return (
    <>
      <View style={[styles.page, { width: (PAGE_HEIGHT * firstPage.width) / firstPage.height }]}>
        <PagePreview page={firstPage} label={t('report.preview')} />
      </View>
      {hasThumbnails ? null : (
        <Notice icon={ImageOff} message={t('report.photosOmitted', { limit: MAX_THUMBNAIL_COUNT })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: 'center' },
});
