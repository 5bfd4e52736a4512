import { createTermFinder } from './createTermFinder';
import { findCodeTokens, WORD_SHAPE_SCORE } from './findCodeTokens';
import {
  ADJACENT_DISTANCE,
  CLAUSE_DISTANCE,
  isDisjoint,
  isNear,
  PREPOSITION_DISTANCE,
} from './ranges';
import { scoreToken } from './scoreToken';

// A mail states its code early, and its footer has unrelated terms and numbers.
const MAX_TEXT_LENGTH = 1000;
const MIN_CODE_SCORE = 4;

// The last line of the WebOTP format.
const ORIGIN_BOUND_CODE = /^@[\w.-]+ #\w*\d\w{3,}/m;
// Vietnamese "mã" also names IDs, as in "Mã đơn hàng", and folds to a common
// word, so it is a code term only alone or before a company's name.
const VIETNAMESE_CODE_TERM =
  /\b[Mm](?:ã|a\u0303)(?=(?: [A-Z](?:[a-z]\w*)?){0,2}(?::| là| \d))/;
// The words in a name such as "Booking.com" are not terms.
const DOMAIN_NAME = /\b[A-Z][a-z]+\.com\b(?!\/)/g;
const PERCENTAGE = /\d ?%|%\d/;

const isPromotion = (text, findTerms) =>
  PERCENTAGE.test(text) || findTerms('promotion').length > 0;

function hasCode(text, tokens, findTerms) {
  const code = findTerms('code');
  const authentication = [...findTerms('signIn'), ...findTerms('verification')];
  const secrecy = findTerms('secrecy');
  const enter = findTerms('enter');
  if (
    code.length + authentication.length + secrecy.length + enter.length ===
    0
  ) {
    return false;
  }
  const terms = {
    code,
    authentication,
    secrecy,
    enter,
    copula: findTerms('copula'),
    label: findTerms('label'),
    purpose: findTerms('purpose'),
  };
  const codeTokens = tokens.filter(
    token => scoreToken(text, token, terms) >= MIN_CODE_SCORE,
  );
  if (codeTokens.length === 0) {
    return false;
  }
  // "Verification code 4821" outweighs a sender's name such as "Daily Deals".
  const isExplicit =
    codeTokens.some(token => token.shapeScore > WORD_SHAPE_SCORE) &&
    code.some(term => isNear(text, term, authentication, PREPOSITION_DISTANCE));
  // "Rewards code is 4821" has a company's name; "use code 4821" is an advert.
  const isStated = token =>
    token.shapeScore >= 0 &&
    (text.endsWith(': ', token.start) ||
      isNear(text, token, terms.copula, ADJACENT_DISTANCE));
  return (
    isExplicit ||
    (!isPromotion(text, findTerms) &&
      (codeTokens.some(isStated) || findTerms('loyalty').length === 0) &&
      (secrecy.length > 0 || findTerms('otherCode').length === 0))
  );
}

function hasApprovalRequest(text, findTerms) {
  if (findTerms('request').length > 0) {
    return true;
  }
  const verbs = findTerms('approve');
  if (verbs.length === 0) {
    return text.includes('?') && findTerms('attempt').length > 0;
  }
  const objects = [...findTerms('signIn'), ...findTerms('payment')];
  const hasObject = verb =>
    isNear(
      text,
      verb,
      objects.filter(object => isDisjoint(verb, object)),
      CLAUSE_DISTANCE,
    );
  return (
    (verbs.some(hasObject) || findTerms('attempt').length > 0) &&
    findTerms('notRequest').length === 0
  );
}

/** Whether `text` has a sign-in code, or asks to approve a sign-in or payment. */
export function isSignInText(text) {
  const excerpt = text.slice(0, MAX_TEXT_LENGTH);
  const { foldedText, tokens } = findCodeTokens(
    excerpt.replace(VIETNAMESE_CODE_TERM, 'code').replace(DOMAIN_NAME, ''),
  );
  const findTerms = createTermFinder(foldedText);
  return (
    (tokens.length > 0 && hasCode(foldedText, tokens, findTerms)) ||
    (hasApprovalRequest(foldedText, findTerms) &&
      !isPromotion(foldedText, findTerms) &&
      findTerms('loyalty').length === 0) ||
    ORIGIN_BOUND_CODE.test(excerpt)
  );
}
