import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';

/** A formula's first character, in ASCII or full width, or the protecting apostrophe itself. */
const FORMULA_START = /^(?:\s*[=+\-@＝＋－＠]|['\t\r\n])/;
const BOOLEAN_OR_ERROR = /^(?:true|false|verdadero|verdadeiro|falso|#\S+[!?]|#N\/A)$/i;
/** An integer that a spreadsheet shows digit for digit; from 12 digits on it shows an exponent. */
const PLAIN_INTEGER = /^(?:0|[1-9]\d{0,10})$/;
const DIGIT = /\p{Nd}/u;
const LETTER = /\p{L}/u;

const MONTH_NAMES = [enUS, es, ptBR].flatMap(({ localize }) =>
  ([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const).flatMap((month) => [
    localize.month(month, { width: 'wide' }),
    localize.month(month, { width: 'abbreviated' }),
  ]),
);

/** The letters that a number, an amount, a date or a time can contain. */
const NUMERIC_LETTERS = new RegExp(
  [
    String.raw`\d\.?[et][+-]?\d`,
    String.raw`\d\s*[ap]\.?m\.?$`,
    String.raw`\d\s+[ap]$`,
    String.raw`^R\$`,
    `(?:^|[^a-z])(?:sept|${MONTH_NAMES.join('|')})(?![a-z])`,
  ].join('|'),
  'gi',
);

/** Tells whether a spreadsheet could turn `text` into a number, a date or a time. */
function isConvertible(text: string): boolean {
  return (
    DIGIT.test(text) && !PLAIN_INTEGER.test(text) && !LETTER.test(text.replace(NUMERIC_LETTERS, ''))
  );
}

/**
 * Prefixes an apostrophe to `text` that a spreadsheet would evaluate or convert, such as `=1+1`,
 * `00123` or `12E345`. Removing one leading apostrophe always restores `text`.
 */
export function protectText(text: string): string {
  const needsPrefix =
    FORMULA_START.test(text) || BOOLEAN_OR_ERROR.test(text) || isConvertible(text);
  return needsPrefix ? `'${text}` : text;
}
