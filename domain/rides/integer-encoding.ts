/** Base64url digits need no escaping in JSON. The upper 32 mean that another digit follows. */
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const BASE = 32;
const MAX_DIGITS_PER_INTEGER = 8;

/** `C(40)` stands for 40 times `C`. Two-digit counts bound the size of the expanded text. */
const RUN_PATTERN = /(.)\1{5,98}/g;
const COMPRESSED_RUN_PATTERN = /([\w-])\((\d{1,2})\)/g;

/** Encodes each integer's difference from the previous one. From -16 to 15 it takes one digit. */
export function encodeIntegers(integers: readonly number[]): string {
  let text = '';
  let previous = 0;
  for (const integer of integers) {
    const difference = integer - previous;
    previous = integer;
    let remainder = difference < 0 ? -2 * difference - 1 : 2 * difference;
    for (; remainder >= BASE; remainder = Math.floor(remainder / BASE)) {
      text += DIGITS.charAt(BASE + (remainder % BASE));
    }
    text += DIGITS.charAt(remainder);
  }
  return text.replace(RUN_PATTERN, (run, digit: string) => `${digit}(${run.length})`);
}

/** Returns `null` if `text` is malformed. Stops after `maxCount` integers. */
export function decodeIntegers(text: string, maxCount: number): number[] | null {
  const digits = text.replace(COMPRESSED_RUN_PATTERN, (_, digit: string, count: string) =>
    digit.repeat(Number(count)),
  );
  const integers: number[] = [];
  let previous = 0;
  let value = 0;
  let digitCount = 0;
  for (let index = 0; index < digits.length && integers.length < maxCount; index++) {
    const digit = DIGITS.indexOf(digits.charAt(index));
    if (digit < 0 || digitCount === MAX_DIGITS_PER_INTEGER) return null;
    value += (digit % BASE) * BASE ** digitCount++;
    if (digit >= BASE) continue;
    previous += value % 2 === 0 ? value / 2 : -(value + 1) / 2;
    integers.push(previous);
    value = 0;
    digitCount = 0;
  }
  return digitCount === 0 ? integers : null;
}
