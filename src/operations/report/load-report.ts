import { selectAnimalPage } from '../../database/animal-list-queries';
import { selectAllCustomFields, selectCustomValuesByAnimalId } from '../../database/custom-field-queries';
import { selectReportCounts, selectReportDetailsById } from '../../database/report-queries';
import { selectTagsByAnimalId } from '../../database/tag-queries';
import { selectTree } from '../../database/tree-queries';
import type { AnimalFilter } from '../../domain/animals/animal-filter';
import { LANDSCAPE_PAGE_SIZES } from '../../domain/documents/page-layout';
import { isSaleList, MAX_THUMBNAIL_COUNT, type ReportAnimal, type ReportRequest } from '../../domain/documents/report';
import { requireRecord } from '../../domain/failures/failure';
import type { PageRange } from '../../domain/page-range';
import type { ReportContext } from '../../formats/report/report-context';
import type { ReportBlock } from '../../formats/report/report-style';
import { measureRow } from '../../formats/report/report-table';
import { joinDetails } from '../../i18n/animal-text';
import { describeFilter } from '../../i18n/filter-text';
import type { Localizer } from '../../i18n/localizer';
import { createPriceFormatter } from '../../i18n/price-text';
import { getSpeciesName } from '../../i18n/species-name';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getFilterOptions } from '../animals/get-filter-options';
import { getToday } from '../current-time';
import { readLogoDataUri, readThumbnailDataUri } from '../photos/read-image-data-uri';
import { getSettings } from '../settings/get-settings';

export async function loadReportContext(
  services: Services,
  localizer: Localizer,
  { filter, privateColumns }: ReportRequest,
): Promise<ReportContext> {
  const settings = await getSettings(services);
  const options = await getFilterOptions(services, filter.treeId);
  const { tree, counts, customFields } = await services.database.runQuery(async (session) => ({
    tree: requireRecord(await selectTree(session, filter.treeId)),
    counts: await selectReportCounts(session, filter),
    customFields: await selectAllCustomFields(session),
  }));
  const landscapeSize = LANDSCAPE_PAGE_SIZES[settings.paperSize];
  return {
    localizer,
    formatPrice: createPriceFormatter(localizer),
    pageSize: { width: landscapeSize.height, height: landscapeSize.width },
    heading: localizer.t(isSaleList(filter) ? 'report.saleList' : 'report.title'),
    treeName: tree.name,
    subtitle: joinDetails([
      localizer.formatDate(getToday(services)),
      describeFilter(localizer, filter, privateColumns.includes('tags') ? options : { ...options, tags: [] }),
    ]),
    breeder: { ...settings, logoDataUri: await readLogoDataUri(services, settings.logoFileName) },
    counts,
    hasThumbnails: counts.total <= MAX_THUMBNAIL_COUNT,
    privateColumns,
    speciesNamesById: new Map(options.treeSpecies.map((species) => [species.id, getSpeciesName(localizer, species)])),
    printedFields: customFields.filter(({ showOnCertificate }) => showOnCertificate),
  };
}

async function readAnimals(session: DatabaseSession, filter: AnimalFilter, range: PageRange): Promise<ReportAnimal[]> {
  const summaries = await selectAnimalPage(session, filter, range);
  const animalIds = summaries.map(({ id }) => id);
  const detailsById = await selectReportDetailsById(session, animalIds);
  const tagsById = await selectTagsByAnimalId(session, animalIds);
  const customValuesById = await selectCustomValuesByAnimalId(session, animalIds);
  return summaries.map((summary) => ({
    ...summary,
    ...requireRecord(detailsById.get(summary.id)),
    tags: tagsById.get(summary.id) ?? [],
    customValues: customValuesById.get(summary.id) ?? {},
  }));
}

/** Returns one measured row for each animal of `filter` in `range`. */
export async function loadReportRows(
  services: Services,
  context: ReportContext,
  filter: AnimalFilter,
  range: PageRange,
): Promise<ReportBlock[]> {
  const rows: ReportBlock[] = [];
  for (const animal of await services.database.runQuery((session) => readAnimals(session, filter, range))) {
    const photoDataUri = context.hasThumbnails ? await readThumbnailDataUri(services, animal.photoFileName) : undefined;
    rows.push(measureRow({ ...animal, photoDataUri }, context));
  }
  return rows;
}
