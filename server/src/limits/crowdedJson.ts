import {ApiError} from '../http/errors';

/** The longest list that any route takes is a form's units. */
const MOST_ITEMS = 2000;
/** The largest form has about 84,000. */
const MOST_VALUES = 100_000;

/**
 * Counts a body's items before it is parsed. Two megabytes can hold a million, and to build and
 * check them would stop the server for seconds. Whether it is JSON at all is left to the parser.
 */
export function refuseCrowdedJson(text: string): ApiError | null {
  if (text.length <= 2 * MOST_ITEMS) return null;
  const enclosing: number[] = [];
  let items = 0;
  let values = 0;

  for (let at = 0; at < text.length; at++) {
    switch (text.charAt(at)) {
      case '"':
        while (++at < text.length && text[at] !== '"')
          if (text[at] === '\\') at++;
        break;
      case '[':
      case '{':
        enclosing.push(items);
        items = 1;
        values++;
        break;
      case ',':
        items++;
        values++;
        break;
      case ']':
      case '}':
        items = enclosing.pop() ?? 0;
    }
    if (items > MOST_ITEMS || values > MOST_VALUES)
      return new ApiError(
        'too_large',
        'A list or object can hold 2,000 items at most, and a body 100,000 values.',
      );
  }
  return null;
}
