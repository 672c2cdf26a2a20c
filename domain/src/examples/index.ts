import type {Language} from '../wire/common';
import {newTemplateSchema, type TemplateContent} from '../wire/templates';
import {hazard} from './hazard';
import {injury} from './injury';
import {nearMiss} from './nearMiss';
import {preStart} from './preStart';
import {wellbeing} from './wellbeing';

const EXAMPLES = {nearMiss, hazard, injury, preStart, wellbeing};

export type ExampleId = keyof typeof EXAMPLES;
export const EXAMPLE_IDS = Object.keys(EXAMPLES) as ExampleId[];

/** A ready-made form to start from, given to no unit yet. */
export function exampleForm(
  id: ExampleId,
  language: Language,
): TemplateContent {
  return newTemplateSchema.parse(
    EXAMPLES[id]((en, es) => ({en, es})[language]),
  );
}
