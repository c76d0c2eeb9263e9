// Spaces, dashes and brackets, and the invisible marks that come along when a number is copied from a chat.
const SPACER = '[\\s.()\\-\\u200b-\\u2015\\u202a-\\u202e\\u2060-\\u2069]';
const SPACERS = new RegExp(SPACER, 'g');

// Full-width digits and marks, and the circled and bold digits of "fancy text" keyboards. One circled digit is a bullet.
const STYLED =
  /[\uff08-\uff19]|[\u2460-\u2468\u24ea]{2,}|\ud835[\udfce-\udfff]/g;

const unstyled = text => text.replace(STYLED, sign => sign.normalize('NFKC'));

const refuse = error => ({ error });

/**
 * Reads a number as people type or paste it: `{ phone: '+593991234567', isMobile }` or `{ error }`.
 * One in the full form that is no mobile is accepted, and the form asks the user to check it.
 */
export const parsePhone = typed => {
  const compact = unstyled(typed ?? '').replace(SPACERS, '');
  if (compact === '') return refuse('required');
  const number = compact.replace(/^[^\d+]+/, '').replace(/^00/, '+');
  if (!/^\+?\d+$/.test(number)) return refuse('phone_not_mobile');
  if (/^\+(?!593)\d{3}/.test(number)) return refuse('phone_foreign');

  const national = number.replace(/^(\+593|593(?=\d{8})|\+)?0?/, '');
  const isMobile = /^9\d{8}$/.test(national);
  if (isMobile || /^\+593[1-9]\d{8}$/.test(number))
    return { phone: `+593${national}`, isMobile };
  if (/^[2-7]\d{7}$/.test(national)) return refuse('phone_landline');
  const isShort = national.length < 9 && !national.startsWith('0');
  return refuse(isShort ? 'phone_too_short' : 'phone_not_mobile');
};

/** A stored number as Ecuadorians write it, 099 123 4567. `parsePhone` reads it back unchanged. */
export const formatPhone = phone =>
  phone.replace(
    /^\+593(\d\d)(\d{3})(\d{4})$/,
    phone.startsWith('+5939') ? '0$1 $2 $3' : '+593 $1 $2 $3',
  );

const PHONE_MASK = '••••••••••';

const MARK = `(?:${SPACER}|[/_*|·−\\ufe0f\\u20e3])`;
const GAP = `${MARK}{0,4}`;
const digits = count => `(?:${GAP}\\d){${count}}`;

const DAY_AND_MONTH = '(?:[0-2]?\\d|3[01])[-./ ](?:0?[1-9]|1[0-2])';
const WITH_DECIMALS = '\\d{1,2}[.,]\\d\\d';
const ROUND_FIGURE = '(?:[5-9]\\d?|1[0-2])[05]';
const LIKE_FIGURE = `(?:9\\d\\d?|${ROUND_FIGURE})`;
const UNIT =
  '(?:kg|kilo|lb|libra|qq|quintal|tonelada|caja|saco|racimo|usd|d[oó]lar)(?:e?s)?\\b';

// These are matched first, and put back, so that no phone is seen in them.
const LOOKALIKES = [
  '20[2-9]\\d-[01]\\d-[0-3]\\d',
  `${DAY_AND_MONTH}(?:[-./ ]20[2-9]\\d|/[2-3]\\d(?!/))`,
  '\\$ ?9\\d\\d(?:[., ]\\d{3}){2}',
  `${WITH_DECIMALS}(?: -)? ${WITH_DECIMALS}(?![.,]\\d)`,
  // "900 950 980 kg". The figures must be round or alike, since "991 234 567 cajas" may well be a phone.
  `9\\d\\d?(?:${MARK}{1,4}${LIKE_FIGURE}){2,3} ?${UNIT}`,
  `9[05](?: ${ROUND_FIGURE}){3}`,
];

const PHONE_FORMS = [
  '09\\d[,:]\\d{3}[,:]\\d{4}',
  `\\(?(?:(?:\\+|00)${GAP})?593(?:${GAP}0)?${GAP}(?:9${digits(8)}|[2-7]${digits(7)})`,
  `(?:\\+ ?|00)[1-9]${digits('8,13')}`,
  `\\(?0${GAP}9${digits(8)}`,
  `(?<!\\d[.,])\\(?0[2-7]${digits(7)}`,
  '0\\d{8,}|\\d{10,}',
];

// Without its leading 0 a mobile is told from a row of prices only by its grouping.
const MOBILE_GROUPINGS = [
  '9## ### ###',
  '9## ## ## ##',
  '9# ### ## ##',
  '9 #### ####',
].map(shape => shape.replace(/ /g, GAP).replace(/#/g, '\\d'));

const masking = forms => {
  const pattern = new RegExp(
    `(?<!\\d)(?:(${LOOKALIKES.join('|')})|${forms.join('|')})(?!\\d)`,
    'gi',
  );
  return text => text.replace(pattern, (_match, kept) => kept ?? PHONE_MASK);
};

const maskForms = masking(PHONE_FORMS);
const maskGroupings = masking(MOBILE_GROUPINGS);
const HAS_EIGHT_DIGITS = /^(?:\D*\d){8}/;

/** Hides whatever looks like a phone number. Prices, quantities and dates stay. */
export const maskPhones = text => {
  const plain = unstyled(text);
  if (!HAS_EIGHT_DIGITS.test(plain)) return text;
  // Groupings come second, or a price of 900 and the start of the phone after it would pass for one.
  const masked = maskGroupings(maskForms(plain));
  return masked === plain ? text : masked;
};
