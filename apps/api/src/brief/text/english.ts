import scowl from '../ordinary-words.json' with { type: 'json' };

const words = (list: string) => list.trim().split(/\s+/);

/** Holds a sentence together. Left over on its own, it is not worth showing as ignored. */
const GLUE = new Set(
  words(`a an the and or nor but plus also both either of in on at to by as with from for who whos that
  which is are be being been has have having can could must should will would do does i im we were
  me us our my their they he she her his it its some any only very really well - / + < >`),
);

/** Says nothing about who is wanted, even where some skill or name has the word in it. */
const FILLER = new Set(
  words(`looking look looks seeking seek searching search find show get need needs needed want wants
  wanted require required requires requirement requirements hiring hire casting cast call calls
  audition auditions urgent urgently asap please pls kindly hi hello thanks someone somebody anyone
  anybody person people talent talents artist artists artiste artistes performer performers profile
  profiles candidate candidates able knows know knowing knowledge skilled skill skills trained
  training good great strong excellent basic fluent talented available availability preferably
  preferred ideally ideal based speaks speak speaking speaker speakers play plays playing player
  players role roles lead leads part type shoot shoots shooting project job gig paid unpaid work
  works working worked experience background comfortable young old age aged tall short height
  around about near not no non all this next new day days week weeks month time like own valid years
  year gender language languages location category accent character`),
);

/** Everyday English without proper nouns, to tell a word from a town, a name or a slip. */
const ORDINARY = new Set([
  ...words(scowl.words),
  ...words(`online offline email app promo indie freelance freelancer showreel onscreen unisex
  monday tuesday wednesday thursday friday saturday sunday january february march april may june july
  august september october november december indian american british asian african european
  christmas diwali colour theatre programme centre favour honour licence jewellery nonunion vibe vibes
  recce whatsapp instagram youtube tiktok insta pic pics dm cv ott tvc`),
]);

export const isGlue = (word: string) => GLUE.has(word);
export const isFiller = (word: string) => GLUE.has(word) || FILLER.has(word);
export const isOrdinary = (word: string) => isFiller(word) || ORDINARY.has(word);
