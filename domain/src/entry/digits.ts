const DIGITS = /\p{Nd}/gu;

function isDigit(code: number): boolean {
  return String.fromCodePoint(code).search(DIGITS) === 0;
}

/** Writes every script's digits as 0 to 9. Unicode's own folding leaves most of them, and turns 5² into 52. */
export function withPlainDigits(text: string): string {
  return text.replace(DIGITS, digit => {
    // Each script's digits are encoded in a row from zero, and some rows touch.
    const code = digit.codePointAt(0) ?? 0;
    let before = 0;
    while (isDigit(code - before - 1)) before++;
    return String(before % 10);
  });
}
