import {withPlainDigits} from '@crewline/domain';

/** Words that may stand beside a code, without their accents. No mix of them can mean "no". */
const ASSENT = new Set(
  `reply code ok okay k yes y yep yeah ack acknowledge acknowledged confirm confirmed
  i ill im will take taking taken got on to it this thanks
  responde responder codigo si vale listo acepto confirmo confirmado recibido
  yo me encargo lo tomo para encargarte gracias`.split(/\s+/),
);

const CODE = /^\d{4,9}$/;
/** Accents, invisible marks and apostrophes. */
const UNSEEN = /[\p{M}\p{Cf}'’]/gu;
/** A question mark or any other emoji leaves the meaning in doubt. */
const BETWEEN_WORDS = /(?![?¿])[\p{P}\p{Cc}\p{Emoji_Modifier}👍👌✅✔]/gu;

/** The code that a text agrees to. Null when it says anything more, such as "can't take 4821". */
export function codeIn(text: string): string | null {
  const parts =
    withPlainDigits(text)
      .normalize('NFKD')
      .toLowerCase()
      .replace(UNSEEN, '')
      .replace(BETWEEN_WORDS, ' ')
      .match(/\d+|[^\d\s]+/g) ?? [];
  // Two codes are not one long one.
  if (parts.filter(part => CODE.test(part)).length > 1) return null;
  const rest = parts
    .map(part => (ASSENT.has(part) ? ' ' : part))
    .join('')
    .trim();
  return CODE.test(rest) ? rest : null;
}
