/** Classes of words that several parts of the reader match, as sources of patterns. */

export const FEMALE = 'females?|wom[ae]n|lady|ladies|girls?|gals?|ladki|ladkiyan';
export const MALE = 'males?|m[ae]n|guys?|boys?|gents?|gentlem[ae]n|lads?|blokes?|ladka|ladke';
export const GENDERED = `${FEMALE}|${MALE}|non ?binary`;

export const FEMALE_PART =
  '(?:grand|step|god)?(?:mother(?! tongue)|daughter)s?|moms?|mums?|mummy|grandma|granny|nana|(?:house)?wi(?:fe|ves)|' +
  'sisters?|aunt|aunt(?:y|ie|ies)|nieces?|brides?|bridesmaids?|widows?|girlfriends?|fiancee|matriarch|' +
  'heroines?|(?<!drag )queens?|princess(?:es)?|duchess|countess|goddess|waitress(?:es)?|landlady|barmaid|maids?|nuns?|' +
  'headmistress|(?:business|police|sales)wom[ae]n|schoolgirls?|mrs|ms|(?<!dont |not )miss|madam|' +
  'dadi|nani|bhabhi|maa|amma|chachi|bua|mausi|saas|bahu|didi|abuela';
export const MALE_PART =
  '(?:grand|step|god)?(?:father|son)s?|dads?|daddy|grandpa|grand?dad|husbands?|brothers?|uncles?|nephews?|' +
  '(?:bride)?grooms?|widowers?|boyfriends?|patriarch|hero|kings?|princes?|duke|lord|monks?|' +
  '(?:business|police|sales|watch|post|bar|fisher|hench|milk)m[ae]n|schoolboys?|mr|sir|' +
  'papa|dada|dadaji|chacha|bhai|abuelo';

export const CHILD =
  'child|children|kids?|bab(?:y|ies)|toddlers?|infants?|teens?|teenagers?|boys?|girls?';
export const PEOPLE =
  'artists?|talents?|performers?|candidates?|applicants?|people|persons?|folks|profiles?|faces?|' +
  'someone|somebody|anyone|crew|cast|freelancers?|professionals?';

/** How a part is billed. */
export const BILLING =
  '(?<!band |team |to )leads?(?! (?:vocal|singer|guitar|editor|dancer|the|a|an)\\w*)|supporting|principals?|featured|' +
  'day players?|co ?stars?|guest stars?|series regular|recurring|cameo|protagonist|antagonist|' +
  'villain|understudy|non speaking|walk on|playing age|screen age';

/** Productions that are made in a language. */
export const SPOKEN_PRODUCTION =
  'videos?|films?|movie|feature|ads?|advert|advertisement|commercials?|tvc|(?:web)?series|serial|shows?|' +
  'play|musical|drama|documentary|album|songs?|podcast|project|production|channel|promo|thriller|' +
  'pilot|sitcom|soap|short|audiobook|explainer|spot|jingle|animation|game|novel|reels';
export const PRODUCTION =
  `${SPOKEN_PRODUCTION}|campaign|shoot|photoshoot|event|wedding|party|launch|concert|tour|festival|` +
  'brand|label|app|catalogue|catalog|lookbook|sequence|scene|gig|night|season|gala|conference|book';

export const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may(?! (?:be|have|apply|also|not|include))|june?|july?|' +
  'aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
export const CURRENCY =
  '\\$|rs|inr|usd|gbp|eur|aed|aud|cad|nzd|sgd|zar|ngn|kes|ksh|php|rm|chf|pkr|bdt|sek|pln|ghs|idr|sar|' +
  'rupees|dollars|pounds|euros?|naira|rand|dirhams';

/** Says that somebody is being looked for. */
export const SEEKING =
  '(?:look(?:ing|out)?|search(?:ing)?|hunt(?:ing)?|scouting|call(?: ?out)?|casting|auditions?|' +
  'requirements?|openings?|vacancy|opportunity|hiring) for|in (?:search|need) of|seek(?:s|ing)?|' +
  '(?<!no |not |dont )(?:needs?|wants?|requires?)(?! to| not)|(?<=^|^ |[,:-] |urgently |urgent )(?:needed|wanted|required|requirement|req)|' +
  'hiring|hire|contracting|engaging(?= an? )|staffing|(?<=is |are |were )(?:adding|scouting|signing|sourcing|selecting|taking on|bringing on)|commissioning|recruiting|(?<!the )casting(?! (?:directors?|team|office|by|assistant|associate))|' +
  'auditioning|(?<=are |were |be )seeing|calling(?: all)?|invit(?:es?|ing)|booking|to (?:cast|find|book|meet|see)|(?:are|were|is|am|im) after|' +
  '(?:hear|applications|pitches|submissions|quotes|reels|profiles|treatments|tapes) from|open (?:only )?to';
export const SOUGHT =
  'needed|wanted|required|sought|reqd?|requirements?|auditions?|casting|call|vacancy|chahiye';
