import {isSerious} from '../priority';
import type {AlertRuleContent} from '../wire/alerts';
import {CHANNELS, type Language} from '../wire/common';
import {newTemplateSchema, type TemplateContent} from '../wire/templates';
import type {Example} from './example';
import {hazard} from './hazard';
import {injury} from './injury';
import {nearMiss} from './nearMiss';
import {preStart} from './preStart';
import {wellbeing} from './wellbeing';

const EXAMPLES = {nearMiss, hazard, injury, preStart, wellbeing};

export type ExampleId = keyof typeof EXAMPLES;
export const EXAMPLE_IDS = Object.keys(EXAMPLES) as ExampleId[];

function worded(id: ExampleId, language: Language): ReturnType<Example> {
  return EXAMPLES[id]((en, es) => ({en, es})[language]);
}

/** A ready-made form to start from, given to no unit yet. */
export function exampleForm(
  id: ExampleId,
  language: Language,
): TemplateContent {
  return newTemplateSchema.parse(worded(id, language));
}

/** The rules that come with an example. */
export function exampleRules(
  id: ExampleId,
  language: Language,
): Omit<AlertRuleContent, 'templateId'>[] {
  return worded(id, language).rules.map(({priority, ...condition}) => ({
    condition,
    priority,
    channels: CHANNELS.filter(one => one !== 'sms' || isSerious(priority)),
    recipientMemberIds: [],
    recipientRoles: ['leader'],
    active: true,
  }));
}
