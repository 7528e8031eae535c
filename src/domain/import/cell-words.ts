// The keywords that cells hold, in the app's seven languages.
import type { Sex } from '../animals/animal';
import type { SaleStatus } from '../sales/sale';
import { indexWords, toWordKey } from './cell-text';

/** Initials that languages or species disagree on are absent: B is buck or bitch, D dog or doe, H Hengst or Hündin. */
const SEX_BY_WORD = indexWords<Sex>({
  male: `m ♂ male boy buck dog stallion colt gelding bull steer ram wether boar barrow tom cock cockerel rooster drake
    gander jack billy hob stud sire männlich männl männchen rüde kater rammler hengst wallach bock bulle stier eber
    hahn erpel widder mâle étalon hongre bélier bouc taureau coq macho masculino semental maschio maschile stallone
    castrone garanhão man mannelijk mannetje reu ruin bok haan doffer rammelaar`,
  female: `f w v ♀ female girl doe bitch mare filly cow heifer ewe sow gilt queen hen pullet jenny nanny jill dam
    weiblich weibl weibchen hündin kätzin häsin zibbe stute kuh sau henne geiß femelle chienne chatte lapine jument
    pouliche brebis vache poule hembra femenino yegua perra femmina femminile fattrice fêmea feminino égua cadela
    vrouw vrouwelijk vrouwtje teef poes merrie voedster ooi zeug duivin`,
  unknown: 'u unknown unsexed undetermined unbestimmt indéterminé indeterminado indeterminato onbepaald',
});

const LIFE_STATUS_BY_WORD = indexWords({
  deceased: `dead died deceased stillborn stillbirth culled euthanized tot verstorben gestorben mort morte décédé décédée
    muerto muerta fallecido fallecida morto morta deceduto deceduta falecido falecida dood overleden gestorven`,
  living: 'alive living lebt lebend vivant vivante vivo viva levend',
});

const SALE_STATUS_BY_WORD = indexWords<SaleStatus>({
  not_for_sale: `not-for-sale nfs unverkäuflich nicht-zu-verkaufen pas-à-vendre no-está-en-venta non-in-vendita
    não-está-à-venda niet-te-koop`,
  available: `available for-sale verfügbar zu-verkaufen abzugeben disponible à-vendre en-venta disponibile in-vendita
    disponível à-venda beschikbaar te-koop`,
  reserved: 'reserved reserviert réservé réservée reservado reservada prenotato prenotata riservato gereserveerd',
  sold: 'sold verkauft vendu vendue vendido vendida venduto venduta verkocht',
});

/** The words that follow or precede a sex, as in "Male (neutered)". */
export const NEUTER_STATUS_PATTERN =
  /neutered|spayed|desexed|castr(ated|ée?|ad[oa]|at[oa])|intact|entire|kastriert|stérilisée?|gecastreerd/i;

export function parseSexWord(cell: string): Sex | null {
  return SEX_BY_WORD.get(toWordKey(cell.replace(NEUTER_STATUS_PATTERN, ''))) ?? null;
}

/** Returns true for a word such as "dead", and false for one such as "alive". */
export function parseDeceasedWord(cell: string): boolean | null {
  const meaning = LIFE_STATUS_BY_WORD.get(toWordKey(cell));
  return meaning ? meaning === 'deceased' : null;
}

export function parseSaleStatusWord(cell: string): SaleStatus | null {
  return SALE_STATUS_BY_WORD.get(toWordKey(cell)) ?? null;
}
