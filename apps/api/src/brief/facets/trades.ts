import type { Category, Gender } from '@callboard/contract';
import { phraseOf } from '../../text/words';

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
  actor: `actor, thespian, extras, junior artist, background artist, supporting artist, child artist,
    kid artist, character artist, background performer, background talent, stand in, role player,
    roleplayer, theatre artist=theatre, theater artist=theatre, hero, heroine, actress`,
  model: 'model, supermodel',
  singer: `singer, vocalist, crooner, songstress, singer songwriter, frontman, frontwoman, chorister,
    rapper=rap, soprano=soprano, mezzo=mezzo, mezzo soprano=mezzo soprano|mezzo, tenor=tenor,
    baritone=baritone, alto=alto, beatboxer=beatboxing, qawwal=qawwali`,
  musician: `musician, instrumentalist, music director, music producer, composer, music composer,
    accompanist, songwriter=songwriting, dj=dj|djing, guitarist=guitar, bassist=bass guitar|bass,
    bass guitarist=bass guitar|bass, pianist=piano, drummer=drums, violinist=violin, cellist=cello,
    violist=viola, fiddler=fiddle|violin, flautist=flute, flutist=flute, saxophonist=saxophone,
    trumpeter=trumpet, trombonist=trombone, clarinettist=clarinet, clarinetist=clarinet, oboist=oboe,
    keyboardist=keyboard|keys, sitarist=sitar, percussionist=percussion, harpist=harp, organist=organ,
    accordionist=accordion, double bassist=double bass, piper=bagpipes, bagpiper=bagpipes`,
  dancer: `dancer, ballerina=ballet, breakdancer=breaking|breakdance, b boy=breaking, bboy=breaking,
    b girl=breaking, bgirl=breaking, dance artist, dance captain`,
  photographer: 'photographer, photog, second shooter',
  'voice-artist': `voice artist, vo, vo artist, vo actor, vo talent, voice actor, voice actress, voice talent,
    voiceover, voice over, voiceover artist, voice over artist, voiceover actor, voice over actor,
    voiceover talent, voice over talent, narrator, dubbing artist=dubbing, dubbing actor=dubbing`,
  anchor: `anchor, host, hostess, presenter, emcee, mc, compere, newsreader, news reader, vj, rj,
    radio jockey, master of ceremonies, moderator, commentator`,
  comedian: 'comedian, comedienne, comic',
  influencer: `influencer, creator, content creator, youtuber, vlogger, blogger, instagrammer,
    tiktoker, streamer`,
  writer: `writer, scriptwriter, script writer, screenwriter, screen writer, playwright, author,
    script editor=script editing, copywriter=copywriting, lyricist=lyrics`,
  director: 'director, filmmaker, film maker',
  cinematographer: `cinematographer, dop, dp, director of photography, cameraman, camera man,
    camerawoman, cameraperson, camera person, camera operator, camera op, videographer,
    steadicam operator=steadicam, gimbal operator=gimbal, drone operator=drone, drone pilot=drone`,
  editor: `editor, video editor, film editor, colourist=colour grading, colorist=colour grading`,
  choreographer: `choreographer, choreo, dance director, dance master, movement director`,
  'makeup-artist': `makeup artist, make up artist, mua, hmua, hmu, muah, makeup man, makeup person,
    makeup designer, make up designer, hair and makeup, makeup and hair, hair and make up,
    make up and hair, sfx artist=sfx, prosthetics artist=prosthetics, prosthetic artist=prosthetics`,
  stylist: `stylist, wardrobe stylist, costume stylist, costume designer, wardrobe supervisor,
    hairstylist=hair, hair stylist=hair, hairdresser=hair`,
  'stunt-performer': `stunt performer, stunt artist, stunt double, stunt actor, stunt person, stunt people,
    stuntperson, stuntman, stunt man, stuntwoman, stunt woman, stunt coordinator, fight master,
    action director, fight director, stunt driver=precision driving|driving, stunt rider, stunt player`,
};

export const INSTRUMENTS =
  `accordion, banjo, bansuri, bass, cajon, cello, clarinet, dhol, dholak, djembe, erhu,
  fiddle, flute, ghatam, guitar, harmonica, harmonium, harp, horn, keyboard, keys, kora, mandolin, mridangam,
  nadaswaram, oboe, oud, pedal steel, percussion, piano, santoor, sarangi, sarod, sax, saxophone, shehnai, sitar,
  synth, tabla, trombone, trumpet, tuba, ukulele, veena, viola, violin, double bass, upright bass, bass guitar`.split(
    /,\s+/,
  );

const CRAFTS: Record<string, string> = {
  actor: 'acting, act, acts',
  model: 'modelling, modeling',
  singer: 'singing, sing, sings, vocals',
  dancer: 'dancing, dance, dances',
  photographer: 'photography',
  'voice-artist': 'voice acting, voice, voices, narration, dubbing',
  anchor: 'anchoring, hosting',
  comedian: 'comedy',
  writer: 'writing',
  director: 'directing, direction',
  cinematographer: 'cinematography, videography',
  editor: 'editing, video editing',
  choreographer: 'choreography',
  'makeup-artist': 'makeup, make up',
  stylist: 'styling',
  'stunt-performer': 'stunt, stunts',
};

const FEMALE = /(actress|songstress|ballerina|hostess|comedienne|woman|b ?girl)$/;
const MALE = /^(b ?boy|stunt ?man|frontman)$/;

const pluralOf = (noun: string) =>
  /(ss|hero)$/.test(noun) ? `${noun}es` : noun.replace(/man$/, 'men').replace(/(?<!men)$/, 's');

const BUILT_IN: Trades = new Map();
for (const [category, people] of Object.entries(PEOPLE)) {
  for (const [noun, skills] of people.split(/,\s+/).map((entry) => entry.split('='))) {
    const gender = FEMALE.test(noun) ? 'female' : MALE.test(noun) ? 'male' : undefined;
    const trade = { category, isPerson: true, gender, skills: skills?.split('|') } as const;
    BUILT_IN.set(noun, trade).set(pluralOf(noun), trade);
  }
}
for (const instrument of INSTRUMENTS) {
  const trade = { category: 'musician', isPerson: true, skills: [instrument] };
  for (const noun of ['player', 'players', 'artist', 'artists'])
    BUILT_IN.set(`${instrument} ${noun}`, trade);
}
for (const [category, crafts] of Object.entries(CRAFTS)) {
  for (const craft of crafts.split(', ')) BUILT_IN.set(craft, { category, isPerson: false });
}

export const MAX_TRADE_WORDS = 4;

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
