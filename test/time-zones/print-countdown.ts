import { getGestation } from '../../src/domain/breeding/gestation';
import { toIsoDate } from '../../src/domain/dates/iso-date';

/** Prints the due date of a plan mated on the first argument, and the days remaining at both ends of the second. */
const [matingDate, currentDate] = process.argv.slice(2);

for (const localTime of ['00:01', '23:59']) {
  const today = toIsoDate(new Date(`${currentDate}T${localTime}`));
  const { dueDate, remainingDays } = getGestation({ status: 'mated', matingDate, gestationDays: 31 }, today);
  console.log(`${dueDate} ${remainingDays}`);
}
