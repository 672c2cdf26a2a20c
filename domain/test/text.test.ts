import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {cleanText, countCodePoints, fitsLength, matchesSearch} from '../src';

describe('typed text', () => {
  it('survives UTF-8 and a second cleaning once it is cleaned', () => {
    const awkward = fc.string({
      unit: fc.constantFrom('a', '\0', '\ud83e', '\uddba', '\f', 'ñ'),
    });
    fc.assert(
      fc.property(awkward, text => {
        const cleaned = cleanText(text);
        expect(cleaned).not.toContain('\0');
        expect(Buffer.from(cleaned).toString()).toBe(cleaned);
        expect(cleanText(cleaned)).toBe(cleaned);
      }),
      {seed: 7},
    );
  });

  it('keeps emoji and the control characters of a pasted document', () => {
    const pasted = 'Page 1\f\u0002\tso\u00adft 👷🏽‍♀️\r\n';
    expect(cleanText(pasted)).toBe(pasted);
  });

  it('is counted in code points', () => {
    expect(countCodePoints('a🦺ñ')).toBe(3);
    expect(fitsLength('🦺🦺', 2)).toBe(true);
    expect(fitsLength('🦺🦺a', 2)).toBe(false);
  });

  it('is searched by every word, without case or accents', () => {
    expect(matchesSearch(' LESION  reporte', 'Reporte de', 'lesión')).toBe(
      true,
    );
    expect(matchesSearch('', 'Hazard')).toBe(true);
    expect(matchesSearch('near hit', 'Near miss')).toBe(false);
  });

  it.each([
    ['o’brien', "Sean O'Brien"],
    ["o'brien", 'Sean O’Brien'],
    ["fa'afetai", 'Faʻafetai'],
    ['lukasz', 'Łukasz'],
    ['soren', 'Søren'],
  ])('%j finds the name %j', (typed, name) =>
    expect(matchesSearch(typed, name)).toBe(true),
  );
});
