// Arabic-Indic, Persian, the ten Indic scripts, Thai, Lao, Tibetan, Myanmar,
// Khmer and full-width digits.
const NON_ASCII_DIGITS =
  /[٠-٩۰-۹०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯෦-෯๐-๙໐-໙༠-༩၀-၉០-៩０-９]/g;
const FIRST_INDIC_CODE = 0x0900;
const LAST_INDIC_CODE = 0x0dff;

// Zero is at a multiple of 16, or 6 past one in the Indic blocks.
function convertDigit(digit) {
  const code = digit.charCodeAt(0);
  const isIndic = code >= FIRST_INDIC_CODE && code <= LAST_INDIC_CODE;
  return (code % 16) - (isIndic ? 6 : 0);
}

/** Replaces the decimal digits of other scripts with ASCII digits. */
export const convertDigits = text =>
  text.replace(NON_ASCII_DIGITS, convertDigit);

export const extractDigits = text => convertDigits(text).replace(/\D/g, '');
