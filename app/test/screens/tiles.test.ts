import type {Priority} from '@crewline/domain';
import {expect, test} from 'vitest';
import {tilesOf} from '../../src/screens/home/tiles';

function tiles(forms: Record<string, Priority>, used: string[]): string[] {
  return tilesOf(
    Object.entries(forms).map(([id, defaultPriority]) => ({
      id,
      defaultPriority,
      sendToUnitId: id === 'speakUp' ? 'people' : null,
    })),
    used.map(templateId => ({templateId})),
  ).map(({id}) => id);
}

test('Home offers three urgent forms and the most used of the rest, but never a confidential one', () => {
  const forms = {
    speakUp: 'critical',
    injury: 'high',
    hazard: 'medium',
    nearMiss: 'medium',
    audit: 'low',
    preStart: 'low',
  } as const;
  const urgent = ['injury', 'hazard', 'nearMiss'];
  const often = ['speakUp', 'hazard'].flatMap(id => Array<string>(5).fill(id));
  expect(tiles(forms, often)).toEqual(urgent);
  expect(tiles(forms, [...often, 'audit', 'preStart', 'preStart'])).toEqual([
    ...urgent,
    'preStart',
  ]);
});

test('routine forms fill the places that urgent ones leave, in the order of the list', () => {
  const forms = {
    injury: 'high',
    audit: 'low',
    preStart: 'low',
    take5: 'low',
  } as const;
  expect(tiles(forms, [])).toEqual(['injury', 'audit', 'preStart']);
  expect(tiles(forms, ['take5'])).toEqual(['injury', 'audit', 'take5']);
});
