import type { Category, Gender } from '@callboard/contract';
import { phraseOf } from '../text/words';

/** What a word for a kind of artist, or for their craft, says about a search. */
export interface Trade {
  category: string;
  /** "dancer" is a person; "dancing" is a craft, which gives way to any person. */
  isPerson: boolean;
  gender?: Gender;
  /** Spellings of a skill that the word implies; the first that any artist has is used. */
  skills?: string[];
}
export type Trades = Map<string, Trade>;

/** Each person may be followed by `=skill|other spelling`. Plurals are added. */
const PEOPLE: Record<string, string> = {
  actor: `actor, thespian, extras, junior artist, background artist, supporting artist,
    character artist, theatre artist=theatre, theater artist=theatre, hero, heroine, actress`,
  model: 'model, supermodel',
  singer: `singer, vocalist, crooner, songstress, rapper=rap, soprano=soprano, tenor=tenor,
    baritone=baritone, alto=alto, beatboxer=beatboxing`,
  musician: `musician, instrumentalist, music director, music producer, composer=composition|composing,
    songwriter=songwriting, dj=dj|djing, guitarist=guitar, bassist=bass, pianist=piano,
    drummer=drums, violinist=violin, cellist=cello, flautist=flute, flutist=flute,
    saxophonist=saxophone, trumpeter=trumpet, keyboardist=keyboard|keyboards|keys, sitarist=sitar,
    percussionist=percussion, harpist=harp`,
  dancer: 'dancer, ballerina=ballet, breakdancer=breaking|breakdance|breakdancing, b boy=breaking',
  photographer: 'photographer, photog',
  'voice-artist': `voice artist, vo, vo artist, vo actor, voice actor, voice actress, voice talent,
    voiceover, voice over, voiceover artist, voice over artist, voiceover actor, voice over actor,
    narrator, dubbing artist=dubbing`,
  anchor: 'anchor, host, hostess, presenter, emcee, mc, compere, newsreader, vj, rj, radio jockey',
  comedian: 'comedian, comedienne, comic',
  influencer: `influencer, creator, content creator, youtuber, vlogger, blogger, instagrammer,
    tiktoker, streamer`,
  writer: `writer, scriptwriter, script writer, screenwriter, screen writer, playwright, author,
    copywriter=copywriting, lyricist=lyrics`,
  director: 'director, filmmaker, film maker',
  cinematographer: `cinematographer, dop, dp, director of photography, cameraman, camera man,
    camerawoman, cameraperson, camera person, camera operator, videographer`,
  editor: `editor, video editor, film editor, colourist=colour grading|color grading,
    colorist=colour grading|color grading`,
  choreographer: 'choreographer, choreo, dance director, dance master, movement director',
  'makeup-artist': 'makeup artist, make up artist, mua, hmua, hmu, makeup man, makeup person',
  stylist: `stylist, wardrobe stylist, costume designer=costume, hairstylist=hair, hair stylist=hair,
    hairdresser=hair`,
  'stunt-performer': `stunt performer, stunt artist, stunt double, stunt actor, stunt person,
    stuntperson, stuntman, stunt man, stuntwoman, stunt woman, stunt coordinator, fight master,
    action director, stunt driver=driving`,
};

const INSTRUMENTS = `accordion, banjo, bansuri, bass, cello, clarinet, dhol, dholak, flute, guitar,
  harmonica, harmonium, harp, horn, keyboard, mandolin, mridangam, oud, piano, santoor, sarangi, sarod,
  saxophone, shehnai, sitar, tabla, trombone, trumpet, ukulele, veena, viola, violin`;

const CRAFTS: Record<string, string> = {
  actor: 'acting, act, acts',
  model: 'modelling, modeling',
  singer: 'singing, sing, sings, vocals',
  dancer: 'dancing, dance, dances',
  photographer: 'photography',
  'voice-artist': 'voice acting, voice',
  anchor: 'anchoring, hosting',
  comedian: 'comedy',
  writer: 'writing',
  director: 'directing, direction',
  cinematographer: 'cinematography, videography',
  editor: 'editing',
  choreographer: 'choreography',
  'makeup-artist': 'makeup, make up',
  stylist: 'styling',
  'stunt-performer': 'stunt, stunts',
};

const FEMALE = /(actress|heroine|songstress|ballerina|hostess|comedienne|woman)$/;
const MALE = /^(hero|b boy|stunt ?man)$/;

const pluralOf = (noun: string) =>
  /(ss|hero)$/.test(noun) ? `${noun}es` : noun.replace(/man$/, 'men').replace(/(?<!men)$/, 's');

const BUILT_IN: Trades = new Map();
for (const [category, people] of Object.entries(PEOPLE)) {
  for (const [noun, skills] of people.split(/,\s+/).map((entry) => entry.split('='))) {
    const gender = FEMALE.test(noun) ? 'female' : MALE.test(noun) ? 'male' : undefined;
    const trade = { category, isPerson: true, gender, skills: skills?.split('|') } as const;
    for (const spelling of new Set([noun, noun.replace(/artist$/, 'artiste')])) {
      BUILT_IN.set(spelling, trade).set(pluralOf(spelling), trade);
    }
  }
}
for (const instrument of INSTRUMENTS.split(/,\s+/)) {
  const trade = { category: 'musician', isPerson: true, skills: [instrument] };
  BUILT_IN.set(`${instrument} player`, trade).set(`${instrument} players`, trade);
}
for (const [category, crafts] of Object.entries(CRAFTS)) {
  for (const craft of crafts.split(', ')) BUILT_IN.set(craft, { category, isPerson: false });
}

export const MAX_TRADE_WORDS = 3;

/** The words for these categories, an operator's own included. */
export function tradesFor(categories: Category[]): Trades {
  const ids = new Set(categories.map(({ id }) => id));
  const trades = new Map([...BUILT_IN].filter(([, { category }]) => ids.has(category)));
  for (const { id, name } of categories) {
    for (const noun of [id, name].map(phraseOf)) {
      for (const form of [noun, noun.replace(/s$/, '')]) {
        trades.set(form, { category: id, isPerson: true });
      }
    }
  }
  return trades;
}
