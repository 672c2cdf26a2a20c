import {LIMITS} from './limits';

/** What can be wrong with one value. The app translates the code; the API also sends this wording. */
export const PROBLEMS = {
  required: 'is required',
  invalid: 'is not a valid value',
  too_long: 'is too long',
  too_many: 'has too many items',
  below_min: 'is below the minimum',
  above_max: 'is above the maximum',
  not_a_number: 'is not a number',
  ambiguous_number: 'could be read as two different numbers',
  too_many_digits: 'has more digits than a number can keep',
  skipped_time: 'is a time that a clock change skipped',
  not_an_option: 'is not one of the options',
  in_future: 'is more than 5 minutes in the future',
  too_many_photos: `takes the record past ${LIMITS.photosPerRecord} photos`,
  unknown_field: 'is not a field of this form',
  media_missing: 'names an upload that the server does not have',
  options_required: 'needs at least one option',
  duplicate: 'is given twice',
  min_above_max: 'has a minimum above its maximum',
  key_reused: 'reuses the key of an earlier field',
  wrong_field_type: 'is not a kind of field that this condition can test',
  not_earlier: 'must name a question that comes earlier in the form',
  cannot_flag: 'is only for a choice or a yes/no question',
  nothing_flagged: 'reads no question that has a flagged answer',
  ambiguous_question: 'is the key of different questions on different forms',
  not_found: 'does not exist in this organisation',
  archived: 'is archived',
  under_itself: 'would put the unit under itself',
  too_deep: `would make the tree deeper than ${LIMITS.unitLevels} levels`,
  has_live_children: 'still has live units under it',
  nobody_to_act: 'has no active leader or manager of its own',
  last_admin: 'would leave the organisation without an admin',
  already_member: 'already belongs to a member with that role',
  deactivated: 'belongs to a deactivated member: reactivate them instead',
  invalid_email: 'is not an email address',
  invalid_phone: 'is not a possible phone number',
  password_too_short: `needs ${LIMITS.passwordMin} characters or more`,
  incorrect: 'is not correct',
} as const;

export type Problem = keyof typeof PROBLEMS;

/** Keyed by a form field's key, or by a dotted path into the request (`fields.2.options`). */
export type Problems = Record<string, Problem>;

export function isProblem(code: string): code is Problem {
  return Object.hasOwn(PROBLEMS, code);
}
