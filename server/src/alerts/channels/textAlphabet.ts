/** GSM 03.38. One character outside it makes the whole text UCS-2, which takes up to three times the parts. */
const GSM = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

/** What keyboards and word processors put in place of plain punctuation. Letters stay as they were typed. */
const PLAIN_FORMS: [RegExp, string][] = [
  [/[‘’‚‛′`´]/g, "'"],
  [/[“”„‟″«»]/g, '"'],
  [/[\p{Pd}−·•]/gu, '-'],
  [/…/g, '...'],
  [/[\u00ad\u200b\ufeff]/g, ''],
  [/\s+/g, ' '],
];

export function fitsGsm(text: string): boolean {
  return GSM.test(text);
}

export function withPlainPunctuation(text: string): string {
  return PLAIN_FORMS.reduce(
    (soFar, [pattern, plain]) => soFar.replace(pattern, plain),
    text.normalize('NFC'),
  );
}
