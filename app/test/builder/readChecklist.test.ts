import {expect, test} from 'vitest';
import {readChecklist} from '../../src/screens/builder/paste/readChecklist';

const read = (pasted: string): string =>
  readChecklist(pasted)
    .map(
      ({text, help, isHeading}) =>
        (isHeading ? `[${text}]` : text) + (help && ` {${help}}`),
    )
    .join(' | ');

test.each([
  'Oil\r\n\r\n  \r\nHorn \r\nBelt\r\n',
  'Oil\rHorn\u2028Belt',
  '1. Oil\n2) Horn\n10.Belt',
  '1 Oil\n2 Horn\n3 - Belt',
  '1.1 Oil\n1.2 Horn\n2.1. Belt',
  '•\tOil\n\uf0b7\tHorn\n•\tBelt',
  '- [ ] Oil\n* Horn\n☐ Belt',
  'a) Oil\n(b) Horn\nc. Belt',
  'Oil ☐ Pass ☐ Fail\nHorn ........ Y/N\nBelt Yes / No / N/A',
  'Oil:\nHorn: ____\nBelt:',
  'Oil\tHorn\tBelt\r\n',
  '#\tItem\tPass\tFail\tComments\n1\tOil\t☐\t☐\t\n2\tHorn\tx\t\t\nA3\tBelt\t\t\t',
  'No.\tCheck\n1\tOil\n2\tHorn\n3\tBelt',
  ' 8. Oil\n 9. Horn\n10. Belt',
])('%j is three checks', pasted => {
  expect(read(pasted)).toBe('Oil | Horn | Belt');
});

test.each([
  'Engine:\nOil\nFan\n\nCab:\nHorn',
  '## Engine\nOil\nFan\n**Cab**\nHorn',
  'Engine\n1. Oil\n2. Fan\nCab\n3. Horn',
  'Engine\n1.\tOil\n2.\tFan\nCab\n3.\tHorn',
  '1. Engine\n1.1 Oil\n1.2 Fan\n2. Cab\n2.1 Horn',
  '1. Engine\n- Oil\n- Fan\n2. Cab\n- Horn',
  '- Engine\n  - Oil\n  - Fan\n- Cab\n  - Horn',
  'Engine\n\tOil\n\tFan\nCab\n\tHorn',
  'Section\tCheck\nEngine\tOil\nEngine\tFan\nCab\tHorn',
  'Engine\tOil\tPass\n\tFan\tPass\nCab\tHorn\tN/A',
  '\tEngine\n1\tOil\n2\tFan\n\tCab\n3\tHorn',
])('%j has two sections', pasted => {
  expect(read(pasted)).toBe('[Engine] | Oil | Fan | [Cab] | Horn');
});

test.each([
  ['', ''],
  ['ENGINE\nOil\nCAB\nHorn', '[ENGINE] | Oil | [CAB] | Horn'],
  ['OIL\nHORN\nBELT', 'OIL | HORN | BELT'],
  ['Oil\nROPS\nHorn', 'Oil | ROPS | Horn'],
  ['1. PPE\n2. Oil\n3. Horn', 'PPE | Oil | Horn'],
  ['Oil\nFan\n\nHorn\nBelt', 'Oil | Fan | Horn | Belt'],
  [
    '12 V socket\n2.5 t jack\n-5 °C alarm\nHorn',
    '12 V socket | 2.5 t jack | -5 °C alarm | Horn',
  ],
  ['1. 12 V socket\n2. 4WD lever', '12 V socket | 4WD lever'],
  ['1. Oil and\ncoolant\n2. Horn', 'Oil and coolant | Horn'],
  ['Oil\t"On level\nground"\nHorn\t', 'Oil {On level ground} | Horn'],
  ['"Stop" button\nHorn', '"Stop" button | Horn'],
  ['No leaks\nHorn is OK', 'No leaks | Horn is OK'],
])('%j reads as %j', (pasted, expected) => {
  expect(read(pasted)).toBe(expected);
});
