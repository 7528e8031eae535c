import { selectSettings } from '../../database/settings-queries';
import type { ValueFormat } from '../../domain/custom-fields/custom-value';
import { getDatePattern } from '../../i18n/date-formatter';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getToday } from '../current-time';

/** Returns the conventions in which the keeper types values. */
export async function getValueFormat(services: Services, session: DatabaseSession): Promise<ValueFormat> {
  const { weightUnit, dateFormat } = await selectSettings(session);
  const { decimalSeparator, languageTag } = services.appEnvironment.getDeviceLocale();
  const dateOrder = getDatePattern(dateFormat, languageTag).order;
  return { decimalSeparator, weightUnit, dateOrder, today: getToday(services) };
}
