import { keyOf } from '../vocabulary/terms.js';

const WEB_ADDRESS =
  /(?:w{2,3}\W{1,2}([a-z\d-]{3,})|([a-z\d-]{3,})\. ?(?:com|coffee|cafe|net|org|shop|store)\b|([a-z\d-]{4,})\.(?:co|de|fr|nl|be|pl|cz|sk|se|no|dk|fi|it|es|pt|at|ch|ie|ca|eu|in|id|sg|ph|hu|ro|jp|kr|uk|au|nz)\b|@ ?([a-z][a-z\d_-]{3,}))/gi;
const NOT_A_ROASTER =
  /^(gmail|hotmail|yahoo|outlook|instagram|facebook|twitter|terracycle|info|hello)$/;

/** The names in a line's web addresses, mail addresses and handles, as keys. */
export const siteNamesIn = ({ text }) =>
  [...text.replace(/w{3}(?=[a-z]{4}.*\.)/i, 'www.').matchAll(WEB_ADDRESS)]
    .map((match) => keyOf(match.slice(1).find(Boolean)))
    .filter((name) => !NOT_A_ROASTER.test(name));

const STREET =
  /\b(street|road|avenue|ave|lane|unit|suite|strasse|str|rue|calle|jalan|jl|tel|phone)\b/i;

export const isContactLine = (line) =>
  siteNamesIn(line).length > 0 ||
  line.tokens.some((token) => token.company) ||
  (STREET.test(line.text) && /\d/.test(line.text));
