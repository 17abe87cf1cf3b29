// Briefs and their meanings are model-written and model-labelled.
import type { BriefReading } from '@callboard/contract';

const skilled = (category: string, skills: string) => ({
  categories: [category],
  skills: skills.split(', '),
});
const named = (stageName: string) => ({ stageName, categories: ['actor'] });

export const ARTISTS = [
  skilled('dancer', 'Kathak, Ballet, Hip-hop, Salsa, Bharatanatyam, Contemporary, Irish dance'),
  skilled('dancer', 'Belly dance, Latin, Bollywood'),
  skilled('actor', "Method acting, Horse riding, Swimming, Stage combat, Driver's license, Improv"),
  skilled('actor', 'British accent, Comic timing, Singing, Sight reading, Martial arts, Theatre'),
  skilled('singer', 'R&B, Rap, Opera, Playback, Hindustani classical, Jazz'),
  skilled('musician', 'Guitar, Bass guitar, French horn, Tabla, Piano, Music theory, Drums'),
  skilled('model', 'Runway, Hand modelling, E-commerce, Fitness, Fashion'),
  skilled('photographer', 'Wedding, Portrait, Drone, Travel, Mobile photography'),
  skilled('voice-artist', 'Audiobooks, Dubbing, Character voices'),
  skilled('makeup-artist', 'Bridal, Prosthetics, SFX makeup'),
  skilled('comedian', 'Stand-up, Sketch'),
  skilled('anchor', 'Live events, Teleprompter'),
  skilled('editor', 'Music videos, Video editing, Colour grading, C++'),
  skilled('stunt-performer', 'Wire work, Parkour, Precision driving'),
  ...['Paris Adams', 'Dawn French', 'Bryan Singer', 'Priya Díaz', 'Grant Young'].map(named),
  ...['Austin Rose', 'London Price', 'Will Long', 'Ana de los Ángeles'].map(named),
  { stageName: 'Zephyrine Quill', skills: ['Stiltwalking'], visible: false },
];

/** A reading in one line, as its chips would show it. */
export function summarise({ params, place, nearMeKm }: BriefReading) {
  const range = (label: string, min?: number, max?: number) =>
    (min ?? max) !== undefined && `${label} ${min ?? ''}..${max ?? ''}`;
  return [
    params.category,
    params.gender,
    range('age', params.ageMin, params.ageMax),
    range('cm', params.heightMin, params.heightMax),
    params.exp,
    params.lang && `speaks ${params.lang.replaceAll(',', params.langMode === 'all' ? '+' : '/')}`,
    params.skills && `[${params.skills}]`,
    params.q && `named ${params.q}`,
    place && `${params.radiusKm} km of ${place.name}, ${place.country}`,
    nearMeKm && `${nearMeKm} km of me`,
    params.sort && `by ${params.sort}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

const table = (rows: string) =>
  rows
    .trim()
    .split('\n')
    .map((row) => row.split('→').map((cell) => cell.trim().replaceAll('⏎', '\n')));

export const BRIEFS = {
  categories: table(`
    dancers → dancer
    ACTRESSES → actor · female
    actors and actresses → actor
    VO → voice-artist
    voice-over artist → voice-artist
    MUA → makeup-artist
    make-up artists → makeup-artist
    DoP → cinematographer
    director of photography → cinematographer
    music director → musician
    stuntwomen → stunt-performer · female
    emcee → anchor
    content creators → influencer
    guitarist → musician · [guitar]
    harpist → musician
    ballerina → dancer · female · [ballet]
    child artist → actor · age ..12
    photography → photographer
    casting director looking for a singer → singer
    actor who can sing → actor · [singing]
    singer and dancer → singer,dancer
    actor/model → actor,model
    actor to play a singer → actor
    stylist for a female singer → stylist
    not models, actors → actor`),
  gender: table(`
    women → female
    Men 30-40 → male · age 30..40
    non-binary performer → non_binary
    male or female anchor → anchor
    singer, any gender → singer
    model, no men → model · female,non_binary,undisclosed
    F/25-30 → female · age 25..30
    28M actor → actor · male · age 28..28
    actor to play a mother → actor · female
    actor for the male lead → actor · male
    photographer for women → photographer
    makeup artist for a bride → makeup-artist
    hi guys, need a comedian → comedian`),
  age: table(`
    actor in her 30s → actor · female · age 30..39
    model 20's → model · age 20..29
    early 30s → age 30..33
    mid-to-late forties → age 44..49
    late 20s to early 30s → age 27..33
    thirty-something actor → actor · age 30..39
    late teens → age 17..19
    teen model → model · age 13..19
    aged 25 to 35 → age 25..35
    Age: 22–28 years → age 22..28
    between 35 and 25 → age 25..35
    singer 25+ → singer · age 25..
    under 25 → age ..24
    actor over 60 → actor · age 60..
    no older than 30 → age ..30
    18 and above → age 18..
    over 21 and under 30 → age 21..29
    over 40 under 25 → age 40..
    25-year-old actress → actor · female · age 25..25
    twenty-five years old → age 25..25
    actor around 40 → actor · age 37..43
    girl 8-10 → female · age 8..10
    middle-aged man → male · age 40..60
    models, no minors → model · age 18..
    need 20-30 dancers → dancer
    women 20-30, men 30-40 → age 20..40
    over 18s only → age 18..
    model 34-26-36 → model
    3 singers → singer
    singer for 80s music → singer
    model, size 8-10, 12-15 March, ₹20,000-30,000 → model
    actor for a 30 second ad, 2-3 days → actor`),
  height: table(`
    model 5'7" → model · cm 167..173
    model 5’7”+ → model · cm 170..
    5 ft 7 to 6 ft → cm 170..183
    5'6"-5'10" → cm 168..178
    over 180cm → cm 180..
    at least 6 feet tall → cm 183..
    170-185 cm → cm 170..185
    under 1.65m → cm ..165
    height 5.8 and above → cm 173..
    5ft10in or taller → cm 178..
    male model 20-25 6ft+ → model · male · age 20..25 · cm 183..
    actor 5'9 in Pune → actor · cm 172..178 · 50 km of Pune, India
    tall model → model`),
  level: table(`
    experienced anchor → anchor · mid,pro
    newcomers → new
    fresh faces 18-22 → age 18..22 · new
    professional photographer → photographer · pro
    editor who knows Final Cut Pro → editor
    semi-pro singer → singer · mid
    dancers, no beginners → dancer · mid,pro
    actor, freshers welcome → actor
    model, no experience needed → model
    editor with 5+ years of experience → editor · pro
    writer 25-35, 2-4 yrs experience → writer · age 25..35 · mid`),
  languages: table(`
    hindi → speaks hi
    Hindi and Tamil → speaks hi+ta
    anchor, speaks Hindi or Tamil → anchor · speaks hi/ta
    Hindi/English VO → voice-artist · speaks hi/en
    fluent in English, Marathi & Gujarati → speaks en+mr+gu
    Bhojpuri-speaking singer → singer · speaks bho
    Cantonese or Mandarin speaker → speaks yue/zh
    actor who knows ASL → actor · speaks ase
    actor for a Telugu film → actor · speaks te
    model for a French perfume brand → model
    French horn → [french-horn]
    actor with a British accent → actor · [british-accent]
    actor with a German accent → actor
    Irish dancer → dancer · [irish]
    Latin dancer → dancer · [latin]
    actor, speaks Hindi, Tamil is a plus → actor · speaks hi
    singer, does not need to speak English → singer`),
  places: table(`
    dancer near Pune → dancer · 50 km of Pune, India
    actors in bombay → actor · 50 km of Mumbai, India
    Bangalore-based editor → editor · 50 km of Bengaluru, India
    model based in NYC → model · 50 km of New York City, United States
    actor in L.A. → actor · 50 km of Los Angeles, United States
    singer chennai → singer · 50 km of Chennai, India
    new delhi models → model · 50 km of New Delhi, India
    within 25km of São Paulo → 25 km of São Paulo, Brazil
    within 30 miles of Leeds → 48 km of Leeds, United Kingdom
    Gurgaon, 100 km radius → 100 km of Gurugram, India
    within 2 km of Pune → 5 km of Pune, India
    within 900 km of Pune → 500 km of Pune, India
    dancers near me → dancer · 50 km of me
    MUA within 10 km → makeup-artist · 10 km of me
    actor in London, Ontario → actor · 50 km of London, Canada
    singer from Hyderabad, Pakistan → singer · 50 km of Hyderabad, Pakistan
    near Portland or Seattle → 50 km of Portland, United States
    within an hour of Manchester → 50 km of Manchester, United Kingdom
    singer in Santo Domingo → singer · 50 km of Santo Domingo, Dominican Republic
    model Long Beach → model · 50 km of Long Beach, United States
    actor in India → actor
    actor in Ontario → actor
    model for a shoot in Goa, based in Mumbai → model · 50 km of Mumbai, India
    actor not from Mumbai → actor
    closest stylists to me → stylist · 50 km of me
    recently active actors in Lagos → actor · 50 km of Lagos, Nigeria · by recent`),
  'words that are also towns or names': table(`
    nice singer → singer
    singer in Nice → singer · 50 km of Nice, France
    model in nice clothes → model
    actor good at sight reading → actor · [sight-reading]
    actor near Reading → actor · 50 km of Reading, United Kingdom
    dancer trained in Kathak → dancer · [kathak]
    Paris Adams → named Paris Adams
    paris → named paris
    Paris Hilton → named Paris Hilton
    dancer in Paris → dancer · 50 km of Paris, France
    Paris dancers → dancer · 50 km of Paris, France
    actor London → actor · 50 km of London, United Kingdom
    Dawn French → named Dawn French
    bryan singer → named bryan singer
    Austin Rose → named Austin Rose
    young actor with long hair who will travel → actor
    actor named Grant → actor · named Grant
    actress like Priya Diaz → actor · female
    Will Long → named Will Long
    actor Rose → actor · named Rose
    actor Priya Mumbai → actor · named Priya · 50 km of Mumbai, India
    actress, Los Angeles, CA → actor · female · 50 km of Los Angeles, United States
    Priya Diaz type, energetic actor → actor
    DÍAZ → named DÍAZ
    pri → named pri`),
  skills: table(`
    hip hop dancer → dancer · [hip-hop]
    hiphop → [hip-hop]
    R&B singer → singer · [r&b]
    C++ → [c++]
    % → named %
    kath → [kath]
    actor who swims and rides horses → actor · [swimming horse-riding]
    actor with a driver’s licence → actor · [drivers-license]
    hand model → model · ["Hand modelling"]
    stand-up comedian → comedian · [stand-up]
    tabla player → musician · [tabla]
    SFX makeup artist → makeup-artist · [sfx]
    singer for weddings → singer
    dancer, send reels to combat@opera.example → dancer
    "bass guitar" → ["Bass guitar"]
    actor for "Dancer in the Dark" → actor
    photographer for weddings → photographer · [wedding]
    VO for audiobooks → voice-artist · [audiobooks]
    dancer for a music video → dancer
    dancer for music video → dancer
    photographer willing to travel → photographer
    actor, must live in Pune → actor · 50 km of Pune, India
    dancer, no ballet or salsa → dancer · [-ballet -salsa]
    kathak or ballet dancer → dancer · [kathak|ballet]`),
  misspellings: table(`
    femal photgrapher → photographer · female
    choreografer in Banglore → choreographer · 50 km of Bengaluru, India
    telegu actres → actor · female · speaks te
    bharatnatyam → [bharatanatyam]
    actor Singh → actor · named Singh
    finger → named finger`),
  'whole briefs': table(`
    Looking for a female lead, 22-28, 5'4" to 5'8", fluent in Hindi and English, Mumbai based → actor · female · age 22..28 · cm 163..173 · speaks hi+en · 50 km of Mumbai, India
    URGENT!! NEED MALE MODELS 20-26 IN DELHI FOR A FASHION SHOW → model · male · age 20..26 · 50 km of Delhi, India
    Role: Actor⏎Gender: Male⏎Age: 30-40⏎Height: 175cm+⏎Location: Kolkata⏎Language: Bengali → actor · male · age 30..40 · cm 175.. · speaks bn · 50 km of Kolkata, India
    For a travel documentary we need an experienced cinematographer near Jaipur → cinematographer · mid,pro · 50 km of Jaipur, India
    stunt double, female, 165-170cm, wire work & parkour → stunt-performer · female · cm 165..170 · [wire-work parkour]`),
};
