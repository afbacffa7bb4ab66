import { getOrCreate } from './collections';

// The server stores decimal(12, 2).
const MAX_INTEGER_DIGITS = 10;
const FRACTION_DIGITS = 2;

const SIGN_AND_CURRENCY_PATTERN =
  /^([-−+]?)(?:[A-Z]{3}|[A-Z]{0,2}\p{Sc})?([-−+]?)([\d.,]*\d[.,]?)(?:[A-Z]{3}|\p{Sc})?$/u;
// Groups of two before the last group are the Indian convention.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;
// Joining `240 50` would multiply the amount by 100.
const SHORT_LAST_GROUP_PATTERN = /\d[\s'’]+\d{1,2}(?![\s'’]*\d)/;

export type AmountProblem = 'notANumber' | 'tooManyDecimals' | 'tooLarge';
type ParsedAmount = { amount: string } | { problem: AmountProblem };

/** Splits at the decimal separator. `1,240` is grouped unless the locale writes decimals so. */
function splitNumber(
  digits: string,
  decimalSeparator: string,
): [integer: string, fraction: string] {
  const isGrouped = GROUPED_INTEGER_PATTERN.test(digits);
  if (isGrouped && digits.split(decimalSeparator).length !== 2) return [digits, ''];
  const [, integer = digits, fraction = ''] = digits.match(/^(.*)[.,](\d*)$/) ?? [];
  return [integer, fraction];
}

/** Parses an amount as people type it into a decimal string, such as `-1240.50`. */
export function parseAmount(input: string, decimalSeparator: string): ParsedAmount {
  if (SHORT_LAST_GROUP_PATTERN.test(input)) return { problem: 'notANumber' };
  const compactInput = input
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .toUpperCase();
  const [, outerSign, innerSign, digits] = compactInput.match(SIGN_AND_CURRENCY_PATTERN) ?? [];
  if (!digits || (outerSign && innerSign)) return { problem: 'notANumber' };

  const [groupedInteger, fraction] = splitNumber(digits, decimalSeparator);
  const isSeparatorReused =
    fraction !== '' && groupedInteger.includes(digits.charAt(groupedInteger.length));
  const isValidInteger =
    /^\d*$/.test(groupedInteger) || GROUPED_INTEGER_PATTERN.test(groupedInteger);
  if (!isValidInteger || isSeparatorReused) return { problem: 'notANumber' };
  if (fraction.length > FRACTION_DIGITS) return { problem: 'tooManyDecimals' };

  const integer = groupedInteger.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (integer.length > MAX_INTEGER_DIGITS) return { problem: 'tooLarge' };

  const magnitude = `${integer}.${fraction.padEnd(FRACTION_DIGITS, '0')}`;
  return { amount: /[-−]/.test(compactInput) ? toCreditAmount(magnitude) : magnitude };
}

/** Makes a decimal string negative, unless it is zero or negative already. */
export function toCreditAmount(amount: string): string {
  return amount === '0.00' || isCreditAmount(amount) ? amount : `-${amount}`;
}

export function isCreditAmount(amount: string): boolean {
  return amount.startsWith('-');
}

const formatters = new Map<string, Intl.NumberFormat>();

/** "$240.00", without a sign. */
export function formatMagnitude(amount: string, currency: string): string {
  const formatter = getOrCreate(
    formatters,
    currency,
    () =>
      new Intl.NumberFormat(undefined, {
        style: 'currency',
        currency,
        minimumFractionDigits: FRACTION_DIGITS,
        maximumFractionDigits: FRACTION_DIGITS,
      }),
  );
  // For display only: a double represents twelve digits exactly enough to print them unchanged.
  return formatter.format(Math.abs(Number(amount)));
}

/** "$240.00" or "−$75.00". */
export function formatAmount(amount: string, currency: string): string {
  return (isCreditAmount(amount) ? '−' : '') + formatMagnitude(amount, currency);
}

/** "+$240.00", "−$75.00" or "$0.00". */
export function formatSignedAmount(amount: string, currency: string): string {
  return (Number(amount) > 0 ? '+' : '') + formatAmount(amount, currency);
}

export function getCurrencySymbol(currency: string): string {
  return formatMagnitude('0', currency)
    .replace(/\p{Nd}.\p{Nd}+/u, '')
    .trim();
}
