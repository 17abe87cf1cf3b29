import { anyOf, textAfter, textBefore, type Span } from './plain-text';

const PHONE_WORDS =
  anyOf(`call calls calling phone ph mob mobile cell tel telephone whats\\s?app wa w/a text txt sms ring
  ping dial contact reach\\s(?:me|us|out) signal telegram viber landline sampark ll[aá]ma\\p{L}* tel[eé]fono m[oó]vil portable
  संपर्क फ़?ोन कॉल मोबाइल`);
const NUMBER_WORDS = anyOf('number num no nos digits n[uú]mero num[eé]ro नंबर');
const before = (words: string, gap: string) =>
  new RegExp(`(?<!\\p{L})${words}(?!\\p{L})${gap}$`, 'u');

const AFTER_PHONE_WORD = before(`(?:${PHONE_WORDS}|📞|📱|☎|📲)`, '[^\\d\\0,.;]{0,16}[,.]?\\W{0,3}');
const AFTER_NUMBER_WORD = before(NUMBER_WORDS, '[^\\d\\0,.;]{0,12}\\W{0,3}');
const BEFORE_PHONE_WORD = new RegExp(
  `^\\W{0,3}(?:is my |pe |par |on |for |to )?${PHONE_WORDS}(?!\\p{L})`,
  'u',
);

const AFTER_LABEL = before(
  anyOf(`[₹$€£¥] rs inr usd eur gbp aed fee fees rate rates budget pin pincode zip postcode id isbn isrc iswc ipi upc ean
    gst gstin vat abn ein tax member membership licen[cs]e permit reg registration registered roll cert certificate card
    policy insurance invoice order ref reference serial code equity sag aftra cintaa spotlight dbs imdb vimeo bmi ascap
    episodes? eps? scenes? takes? frames? pages? iso sizes? stats measurements vitals dob born dates? views followers
    subscribers streams`),
  `(?:\\W{1,3}(?:${NUMBER_WORDS}|is|of|from)(?!\\p{L})){0,2}(?:\\W{1,3}[a-z]{1,2})?\\W{0,3}`,
);
const BEFORE_UNIT = new RegExp(
  `^\\+? ?${anyOf(`mm cm inch(?:es)? kgs? lbs? k?hz fps px pixels bpm % /- rs inr usd eur gbp rupees dollars euros pounds per
    views followers subs subscribers likes streams plays downloads listeners impressions words`)}(?!\\p{L})`,
  'u',
);

/** What the words around a number say that it is, if they say. */
export function kindOfNumber(text: string, [start, end]: Span) {
  const [earlier, later] = [textBefore(text, start), textAfter(text, end)];
  const isLabelled = AFTER_LABEL.test(earlier);
  if (BEFORE_UNIT.test(later)) return 'other';
  if (AFTER_PHONE_WORD.test(earlier) && (!isLabelled || /\bid\W*$/.test(earlier))) return 'phone';
  if (isLabelled) return 'other';
  if (AFTER_NUMBER_WORD.test(earlier) || BEFORE_PHONE_WORD.test(later)) return 'phone';
}

const YEAR = String.raw`(?:19|20)\d\d`;
const TO = String.raw` ?[\p{Pd}/|] ?`;
const DAY = String.raw`[0-3]?\d`;
const DAY_AND_MONTH = String.raw`(?:${DAY}[./-](?:0?[1-9]|1[0-2])|(?:0?[1-9]|1[0-2])[./-]${DAY})`;
const DATE = String.raw`(?:${YEAR}[./-]${DAY_AND_MONTH}|${DAY_AND_MONTH}[./-](?:${YEAR}|\d\d)|${DAY} [01]\d ${YEAR})`;
const TIME = String.raw`[0-2]?\d\.[0-5]\d`;
const HOURS = String.raw`(?:[01]\d|2[0-3])(?:00|15|30|45)`;
const range = (end: string) => `${end}${TO}${end}`;
const threeOf = (size: string) => String.raw`${size}(?:[\p{Pd}/]${size}){2}`;

/** Long numbers that belong in a profile: years, dates, hours, fees, audiences, measurements. */
export const EVERYDAY_NUMBER = new RegExp(
  String.raw`(?<=^|[\s(])(?:${[
    `${DATE}(?:${TO}${DATE})?`,
    String.raw`${YEAR}(?:${TO}${YEAR})+|${YEAR}${TO}\d\d|${YEAR}(?:\.?\s${YEAR})+|(?<=\()${YEAR}`,
    range(String.raw`[01]?\d[./]${YEAR}`),
    range(String.raw`${DAY}[./]${DAY}`),
    range(TIME),
    range(HOURS),
    range(String.raw`[1-9]\d{0,4}00`),
    String.raw`[1-9]\d{0,3}0{5}|[1-9]\d{0,2}(?:[ .]\d\d0)(?:[ .]000)+`,
    threeOf(String.raw`(?:1[0-4]\d|[2-9]\d)`),
    '24/7',
  ].join('|')})(?=$|[.)]*\s|\))`,
  'gu',
);
