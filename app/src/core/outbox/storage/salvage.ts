const FORM_NAME = /"(?:name|templateName)":"([^"\\]+)"/;
const CONFIDENTIAL = /"sendToUnitId":"|"confidential":true/;
const QUESTION = /"key":"([^"]+)","label":"([^"\\]+)"/g;
const ANSWERS =
  /"(?:answers|inputs|note|text)":(.*?)(?:\},"(?:uploads|revision)":|,"fromUnitId":|$)/s;

/** The form's name, unless it is confidential, and the author's words in a damaged entry. When they cannot be told apart, all of it. */
export function salvage(text: string): {
  form: string | undefined;
  words: string;
} {
  const labels = new Map(
    [...text.matchAll(QUESTION)].map(([, key, label]) => [key, label]),
  );
  const words = ANSWERS.exec(text)?.[1]
    ?.replace(
      /[{,]"([\w.-]+)":/g,
      (_match, key: string) => `\n\n${labels.get(key) ?? key}\n`,
    )
    .replace(/\\(.)|["[\]{}]/g, (_match, escaped = '') =>
      escaped === 'n' ? '\n' : escaped,
    )
    .trim();
  const form = CONFIDENTIAL.test(text) ? undefined : FORM_NAME.exec(text)?.[1];
  return {form, words: words || text};
}
