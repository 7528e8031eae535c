// The headers of the app's seven languages, and those of Kintraks, ZooEasy, Everbreed, BreedMate and SPARKS.
import type { ParentRole } from '../animals/animal';
import { indexWords, toWordKey } from './cell-text';
import type { OwnColumn } from './own-format';

/**
 * What a column is imported as. `sire` and `dam` hold an id, a registration number or a name. `status` is kept as a
 * custom field, and also sets the life or sale status where it holds a known word.
 */
export type ColumnTarget = OwnColumn | `${ParentRole}RegistrationNo` | 'status' | 'weight' | 'custom' | 'omitted';

export interface HeaderMatch {
  readonly target: ColumnTarget;
  /** Of two columns with the same target, the one with the lower rank is the better match. */
  readonly rank: number;
}

const MAX_HEADER_LENGTH = 80;
const NAME_WORDS = 'name nom nombre nome naam';
const ID_WORDS = 'id identifier identifiant identificador identificativo number no nr nummer numéro code código codice';
const REGISTRATION_WORDS = `registration-no registration-number registration reg reg-no reg-nr reg-num reg-number
  zuchtbuchnummer zuchtbuch-nr zb-nr registriernummer registrierungsnummer register-nr lebensnummer lof no-lof
  numéro-d'enregistrement n°-d'enregistrement n°-d'inscription immatriculation registro número-de-registro nº-de-registro
  n°-de-registro numero-di-registrazione n-di-registrazione registrazione roi stamboeknummer stamboek-nr
  stamboomnummer registratienummer registratie-nr nhsb`;
/** Marks on the animal. They are custom fields, unless the file identifies its animals by nothing else. */
const MARKING_WORDS = `tattoo ear ear-no ear-number ear-tag tag tag-no tag-number ring ring-no ring-number band chip
  chip-id chip-no chip-number microchip microchip-number tätowierung täto ohrmarke ringnummer chipnummer tatouage puce
  boucle bague tatuaje crotal anilla tatuaggio anello tatuagem brinco anilha tatoeage oormerk oornummer
  microchip-no chip-nr ring-nr täto-nr transponder`;

const ROLE_BY_WORD = indexWords<ParentRole>({
  sire: `sire sire's of-sire father father's dad vater des-vaters vatertier père du-père padre del-padre pai do-pai
    vader van-vader`,
  dam: `dam dam's of-dam mother mother's mum mom mutter der-mutter muttertier mère de-la-mère madre de-la-madre
    della-madre mãe da-mãe moeder van-moeder`,
});
const PARENT_ATTRIBUTE_BY_WORD = indexWords({ Name: NAME_WORDS, Id: ID_WORDS, RegistrationNo: REGISTRATION_WORDS });
const MARKINGS = indexWords({ marking: MARKING_WORDS });

/** Within a list, a more specific header comes first. */
const TARGET_BY_HEADER = indexWords({
  name: `registered-name full-name ${NAME_WORDS} animal-name dog-name horse-name rabbit-name pedigree-name tiername
    cat-name hundename pferdename name-des-hundes name-des-tieres nom-de-l'animal nom-du-chien
    call-name pet-name rufname roepnaam horse rabbit hund pferd`,
  id: `pedigree-tracker-id stud-id studbook-id animal-id tier-id tiernummer ${ID_WORDS} animal individual indiv tier`,
  registrationNo: REGISTRATION_WORDS,
  sex: 'sex gender m/f geschlecht geschl sexe sexo género sesso geslacht',
  species: 'species animal-type tierart art spezies espèce especie specie diersoort soort',
  breed: 'breed breed-or-morph morph rasse race raza razza raça ras',
  color: `colour color coat-colour coat-color variety farbe farbschlag farbenschlag fellfarbe couleur robe capa colore
    mantello cor pelagem kleur kleurslag`,
  birthDate: `date-of-birth birth-date dob born birth birthday bdate date-born whelped whelp-date foaled hatched
    hatch-date geburtsdatum geb-datum geboren geboren-am geb-am geb
    geburtstag wurftag wurfdatum date-de-naissance naissance né
    né-le née-le fecha-de-nacimiento fecha-nacimiento nacimiento nacido data-di-nascita data-nascita nascita nato nato-il
    data-de-nascimento data-nascimento nascimento geboortedatum birth-year year-of-birth yob geburtsjahr
    année-de-naissance año-de-nacimiento anno-di-nascita ano-de-nascimento geboortejaar`,
  deathDate: `date-of-death death-date died-date date-died dod died death sterbedatum todesdatum todestag gestorben
    gestorben-am gest gest-am verstorben-am
    date-de-décès décès décédé-le fecha-de-muerte fecha-de-fallecimiento fecha-de-defunción fallecimiento muerte
    data-di-morte data-del-decesso decesso morte data-de-óbito data-de-morte data-de-falecimento óbito falecimento
    overlijdensdatum sterfdatum death-year`,
  isDeceased: 'deceased dead verstorben tot décédé mort fallecido muerto deceduto morto falecido overleden dood',
  isExternal: 'not-mine',
  tags: 'tags labels schlagwörter étiquettes etiquetas etichette',
  saleStatus:
    'sale-status verkaufsstatus statut-de-vente estado-de-venta stato-di-vendita status-de-venda verkoopstatus',
  price: 'sale-price price verkaufspreis preis prix precio prezzo preço prijs',
  currency: 'currency währung devise moneda valuta moeda',
  saleDate: `sale-date date-sold sold-date verkaufsdatum date-de-vente fecha-de-venta data-di-vendita data-da-venda
    verkoopdatum`,
  buyerNote: 'buyer-note buyer sold-to käufer acheteur comprador acquirente koper',
  notes: `notes note comments comment remarks notizen notiz bemerkungen bemerkung anmerkungen kommentar remarques
    commentaires commentaire notas observaciones comentarios osservazioni observações notities opmerkingen opmerking`,
  status: 'status statut estado stato situação',
  weight: 'weight wt birth-weight adult-weight current-weight gewicht geburtsgewicht poids peso geboortegewicht',
  custom: `${MARKING_WORDS} prefix suffix affix kennel pre-title post-title title titles legs gc genotype genetics breeder
    owner zwinger zwingername
    titel genotyp züchter besitzer affixe titre éleveur propriétaire afijo título genotipo criador
    propietario affisso titolo allevatore proprietario fokker eigenaar`,
});

const RANK_BY_HEADER = new Map([...TARGET_BY_HEADER.keys()].map((key, rank) => [key, rank]));

/** Matches a parent word alone, or before or after an attribute: "Sire", "Father ID", "Nom de la mère". */
function matchParentKey(key: string): HeaderMatch | null {
  for (const [word, role] of ROLE_BY_WORD) {
    if (!key.startsWith(word) && !key.endsWith(word)) continue;
    const attribute = key === word ? 'Name' : PARENT_ATTRIBUTE_BY_WORD.get(key.replace(word, ''));
    if (attribute) return { target: attribute === 'Name' ? role : `${role}${attribute}`, rank: 0 };
  }
  return null;
}

function matchKey(key: string): HeaderMatch | null {
  const target = TARGET_BY_HEADER.get(key);
  return target ? { target, rank: RANK_BY_HEADER.get(key) ?? 0 } : matchParentKey(key);
}

/** A unit or a hint after a header: "Weight (kg)", "weight_kg", "Gewicht in g", "Born [d/m/y]". */
const HEADER_SUFFIX_PATTERN = /\s*[([（](.*)[)\]）]$|(?:\s(?:in|en|em))?[\s_](kg|g|lbs?|oz)$/i;

export function splitHeader(header: string): { label: string; suffix: string | null } {
  const match = HEADER_SUFFIX_PATTERN.exec(header);
  if (!match || match.index === 0) return { label: header, suffix: null };
  return { label: header.slice(0, match.index), suffix: match[1] ?? match[2] ?? null };
}

export function matchHeader(header: string): HeaderMatch | null {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return null;
  return matchKey(toWordKey(header)) ?? matchKey(toWordKey(splitHeader(header).label));
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.filter((cell) => matchHeader(cell) !== null)).size;
}

export function isMarkingHeader(header: string): boolean {
  return MARKINGS.has(toWordKey(header));
}
