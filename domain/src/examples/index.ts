import {isSerious, type Priority} from '../priority';
import type {AlertRuleContent} from '../wire/alerts';
import {CHANNELS, type Language} from '../wire/common';
import type {Condition} from '../wire/conditions';
import {newTemplateSchema, type TemplateContent} from '../wire/templates';
import {ANY_FLAGGED} from './checklist';
import type {Example} from './example';
import {hazard} from './hazard';
import {injury} from './injury';
import {nearMiss} from './nearMiss';
import {preStart} from './preStart';
import {siteInspection} from './siteInspection';
import {speakUp} from './speakUp';
import {takeFive} from './takeFive';
import {wellbeing} from './wellbeing';

const EXAMPLES = {
  nearMiss,
  hazard,
  injury,
  preStart,
  takeFive,
  siteInspection,
  wellbeing,
  speakUp,
};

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

export function isConfidentialExample(id: ExampleId): boolean {
  return worded(id, 'en').confidential === true;
}

type FormRule = Omit<AlertRuleContent, 'templateId'>;

function toLeaders(condition: Condition, priority: Priority): FormRule {
  return {
    condition,
    priority,
    channels: CHANNELS.filter(one => one !== 'sms' || isSerious(priority)),
    recipientMemberIds: [],
    recipientRoles: ['leader'],
    active: true,
  };
}

/** The rules that come with an example. */
export function exampleRules(id: ExampleId, language: Language): FormRule[] {
  return worded(id, language).rules.map(({priority, ...condition}) =>
    toLeaders(condition, priority),
  );
}

/** The rule that the builder offers with a form's first flagged answers. */
export function flaggedAnswerRule(): FormRule {
  return toLeaders(ANY_FLAGGED, 'high');
}
