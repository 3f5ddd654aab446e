import type { Meal } from '@health/domain/food/meals';
import { createLookup, foldText, splitSpellings } from './spelling';

const createWordSet = (list: string): ReadonlySet<string> => new Set(splitSpellings(list));

// The sets hold folded words: lower case, with no accents.

/** Ignored when matching a heading or a file name. */
export const fillerWords =
  createWordSet(`of|in|the|and|at|on|my|number|local|utc|gmt|deg|detected|daily|aggregates|export
  der|und|im|erkannt|de|du|la|et|au|detecte|detectes|del|y|en|se|detecto|di|della|e|da|rilevato|gedetecteerd|и`);

/** Ignored when matching a heading such as "Systolic blood pressure". */
export const pressureWords =
  createWordSet(`blood|pressure|bp|value|blutdruck|druck|wert|rr|pression|tension|arterielle
  presion|arterial|pressione|pressao|bloeddruk|druk|blodtryck|blodtrykk|blodtryk|cisnienie|tlak|давление
  left|right|arm`);

/** Labels that distinguish several readings in one row. */
export const readingLabelWords =
  createWordSet(`1|2|3|4|1st|2nd|3rd|first|second|third|reading|am|pm|morning|noon|afternoon|evening
  night|morgens|mittags|abends|morgen|abend|matin|midi|soir|manana|tarde|noche|mattina|sera|ochtend|avond|朝|夜|晩`);

/** In the heading of a time column, these make 7:30 parse as 19:30. */
export const afterNoonWords = createWordSet('pm|afternoon|evening|abend|abends|soir|tarde|sera|avond|晩');

/** Identify a column that aggregates other readings. */
export const averageWords = createWordSet(
  'avg|average|mean|mittel|mittelwert|durchschnitt|moyenne|media|promedio|gemiddeld',
);

/** In a heading's brackets, these identify a column that is not a measurement. */
export const derivedWords = createWordSet(
  `min|max|goal|target|trend|change|diff|lost|arm|arms|leg|legs|trunk|ziel`,
);

/** A column whose heading has one of these is never the date of a record. */
export const birthDateWords =
  createWordSet(`birth|birthday|birthdate|dob|born|geburtstag|geburtsdatum|naissance|nacimiento
  nascita|nascimento|geboortedatum|生年月日`);

/** In a food diary's meal column, these identify a row of calories burned. */
export const exerciseWords = createWordSet('exercise|workout|training|sport|exercice|ejercicio|esercizio');

const blanks = createWordSet('null|nil|none|nan|n/a|na|n.a.|k.a.|?');

export const isBlank = (text: string): boolean =>
  text.length <= 4 && (/^[-–—]*$/.test(text) || blanks.has(text.toLowerCase()));

export const parseMeal = createLookup<Meal>({
  breakfast: 'breakfast|frühstück|petit déjeuner|desayuno|colazione|café da manhã|ontbijt|frukost|朝食',
  lunch: 'lunch|mittagessen|déjeuner|almuerzo|comida|pranzo|almoço|昼食',
  dinner: 'dinner|supper|abendessen|dîner|cena|jantar|avondeten|middag|夕食',
  snack: 'snack|snacks|zwischenmahlzeit|collation|collations|merienda|aperitivos|spuntini|間食',
});

export const parseActivityKind = createLookup({
  walk: 'walk|walking|hike|hiking|gehen|wandern|marche|randonnée|caminar|camminata|wandelen',
  run: 'run|running|jogging|treadmill running|trail running|laufen|course|course à pied|carrera|corsa|hardlopen',
  cycle: `cycle|cycling|ride|bike|biking|outdoor bike|road cycling|indoor cycling|mountain biking|radfahren|vélo
    cyclisme|ciclismo|fietsen`,
});

/** Returns `raised` for a positive detection flag, and `wrong` for a failed fit or position check. */
export const parseFlagState = createLookup({
  raised: `1|x|y|yes|true|detected|irregular|ja|erkannt|oui|détecté|sí|detectado|se detectó|rilevato|gedetecteerd
    upptäckt|wykryto|検出|あり|有|偵測到|检测到|감지됨`,
  wrong: `ng|not ok|loose|too loose|incorrect|low|high|too low|too high|locker|zu locker|flojo|incorrecto|te los
    ゆるい|低い|高い`,
});

const monthsByLanguage = `january february march april may june july august september october november december
  januar februar marz april mai juni juli august september oktober november dezember
  janner feber mrz
  januar februar marts
  janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre
  enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre
  gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre
  janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro
  januari februari maart april mei juni juli augustus september oktober november december
  januari februari mrt april maj juni juli augusti september oktober november desember
  stycznia lutego marca kwietnia maja czerwca lipca sierpnia wrzesnia pazdziernika listopada grudnia
  tammikuuta helmikuuta maaliskuuta huhtikuuta toukokuuta kesakuuta heinakuuta elokuuta syyskuuta lokakuuta marraskuuta joulukuuta
  ocak subat mart nisan mayıs haziran temmuz agustos eylul ekim kasım aralık
  января февраля марта апреля мая июня июля августа сентября октября ноября декабря`;

let months: Map<string, number> | undefined;

/** From 1 to 12, for a folded month name or any abbreviation of three letters or more. Earlier languages win. */
export function parseMonthName(word: string): number | undefined {
  months ??= new Map(
    splitSpellings(foldText(monthsByLanguage))
      .reverse()
      .flatMap((language) => [...language.split(' ').entries()])
      .flatMap(([i, name]) =>
        Array.from(name.slice(2), (_, extraLength) => [name.slice(0, 3 + extraLength), i + 1] as const),
      ),
  );
  return months.get(word);
}
