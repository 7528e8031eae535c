import type { CustomField } from '../../domain/custom-fields/custom-field';
import type { Size } from '../../domain/documents/page-layout';
import type { PrivateColumn, ReportCounts } from '../../domain/documents/report';
import type { Localizer } from '../../i18n/localizer';
import type { FormatPrice } from '../../i18n/price-text';
import type { CertificateBreeder } from '../certificate/certificate';

/** Everything that a report prints or depends on, except its animals. Text is in the document's language. */
export interface ReportContext {
  readonly localizer: Localizer;
  readonly formatPrice: FormatPrice;
  readonly pageSize: Size;
  /** "Collection report" or "Sale list". */
  readonly heading: string;
  readonly treeName: string;
  /** The filter and the date. */
  readonly subtitle: string;
  readonly breeder: CertificateBreeder;
  readonly counts: ReportCounts;
  readonly hasThumbnails: boolean;
  readonly privateColumns: readonly PrivateColumn[];
  /** The species of the tree. */
  readonly speciesNamesById: ReadonlyMap<string, string>;
  readonly printedFields: readonly CustomField[];
}
