import { oneOf } from '../text/sentence';

const DETAILS = '(?: (?:details?|info|information|notes?|requirements?|required|needed))?';

/** What a field's label or a section's heading says that its text is about. */
const LABELS = {
  character:
    'character(?: names?)?(?: \\d+| [a-f])?|character (?:brief|description|sketch|details|type)|name of character',
  role: '(?:role|position|part|post|vacancy|job)(?: no)?(?: name| title)?(?: \\d+| [a-f])?|name|category|(?:talent|artist) type|profile',
  roles:
    '(?:(?:the|open|available|main|other|principal|supporting|speaking|lead|remaining) )?(?:roles|characters|positions|parts|cast|crew|vacancies)' +
    '(?: (?:available|needed|required|open|list|breakdowns?|to be cast))?|(?:cast|casting|character|role) (?:breakdowns?|list|descriptions)|breakdown|' +
    '(?:(?:who|what) )?(?:we (?:are )?|were |now |currently |also |still )?(?:looking for|seeking|need|want|casting|hiring)|wanted|needed|requirement',
  gender: 'gender|sex',
  age: '(?:(?:playing|screen|stage|actual|real|character|look|apparent) )?ages?(?: (?:range|group|limit|bracket))?',
  voiceAge: '(?:voice|vocal|sound) age(?: range)?',
  height: '(?:height|ht)(?: range)?',
  language: `(?:spoken )?(?:languages?|lang)(?: known| spoken| skills)?${DETAILS}`,
  level: `(?:work )?(?:experience|exp)(?: level)?${DETAILS}|level`,
  must:
    `(?:(?:special|key|required|essential|core) )?skills?(?: ?set)?${DETAILS}|(?:dance |music )?(?:styles?|forms?)|instruments?|software|tools|niche|` +
    'speciali[st]\\w+|(?:(?:key|minimum|other|general) )?requirements|required|essentials?|musts?(?: haves?| know)?|mandatory|criteria|eligibility|qualifications|' +
    'about you|you(?: (?:must|should|will|need|have|are|be))*|(?:what )?(?:you|youll)(?: will)? (?:need|bring)|who (?:can apply|you are)|person specification|(?:vocal|voice) (?:range|type)',
  nice: '(?:nice|good) to haves?|(?:desirable|desired|preferred|bonus|optional|additional)(?: skills| points| if| for)?|plus(?: points?)?|preferences?|(?:added )?advantage|ideally',
  home: '(?:artist|talent|candidate|applicant) (?:location|base)|based(?: in)?|base|residence|local to|seeking talent from',
  place:
    '(?:(?:shoot|shooting|filming|job|work|audition|rehearsal|event|recording) )?(?:locations?|loc|venue|city|place|address)|where|studio',
  look: 'ethnicity|ethnic appearance|race|looks?|appearance|complexion|nationality|build|body(?: type)?|hair|sizes?|measurements|vitals|weight|references?|ref|accents?|tone',
  pay: '(?:total )?(?:pay|payment|payout|budget|(?:day |session )?(?:fees?|rates?)|salary|compensation|remuneration|stipend|honorarium|wages?|ctc|bsf|buyout|per day)(?: and \\w+)?(?: details| rate| range)?',
  deadline:
    '(?:(?:application|submission|tape|self tape) )?deadline(?: to apply)?|(?:last|closing) date(?: to apply)?|(?:apply|submit) by|closes|expires',
  dates:
    '(?:tentative )?(?:(?:shoot|shooting|filming|work|production|rehearsal|performance|show|event|start|contract|recording|tour) )?(?:dates?|days?|schedule|period)(?: and locations?)?|when|shoots?|shooting|filming|rehearsals?|performances?|contract|rehearsal and production dates and locations',
  apply:
    'how to (?:apply|submit|audition)|to (?:apply|submit)|apply|applications?|submissions?(?: instructions)?|contact|email|whatsapp|send|required media|preparation|(?:what )?to (?:prepare|bring)|auditions?(?: (?:dates?|details|info|information))?|callbacks?|recalls?|dress code|wardrobe',
  title:
    '(?:(?:project|film|working|production|show|play) )?title|(?:project|film|show) name|project|production|show|film',
  story:
    '(?:the )?(?:synopsis|story|story ?line|plot|log ?line|premise|concept|summary|setting|script|sample(?: lines?| script)?)|about(?: (?:the|this|our) (?!role|job|character|position)\\w+| us)?|(?:production|project) description|(?:target )?(?:audience|market|group)|listeners|viewers',
  company:
    '(?:production )?(?:company|house|team)|client|brand|product|agency|banner|personnel|creative team|creatives|team|jury|judges|panel|starring|' +
    '(?:directed|written|produced|posted) by|producers?|casting directors?|cd|(?:project|production) type|type|genre|format|platform|network|' +
    'union(?: status)?|usage|rights|media|territory|term|conflicts?|exclusivity|duration|length|time|timings?|call time|perks|benefits|we (?:offer|provide)|what we offer|deliverables|responsibilities|duties|already cast',
  note: '(?:please |important |general )?notes?|nb|ps|important|(?:key|shoot|other|more|project|job) details|details|(?:role |job )?description|about the (?:role|job|character|position)|for all(?: roles)?|general|common(?: for all)?',
  openings: 'openings|(?:no|number) of \\w+|quantity|qty|head ?count',
} as const;

export type Label = keyof typeof LABELS;

const PATTERNS = Object.entries(LABELS).map(([label, source]) => ({
  label: label as Label,
  pattern: oneOf(source),
}));

export const MAX_LABEL_WORDS = 6;
export const labelNamed = (keys: string) =>
  PATTERNS.find(({ pattern }) => pattern.test(keys))?.label;

const ABOUT_THE_JOB = new Set<Label | undefined>([
  'place',
  'pay',
  'deadline',
  'dates',
  'apply',
  'title',
  'company',
]);
export const isAboutTheJob = (label: Label | undefined) => ABOUT_THE_JOB.has(label);
