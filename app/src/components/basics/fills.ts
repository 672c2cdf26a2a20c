import type {Tone} from './Text';

/** Each background with the tone that keeps its contrast. */
export const FILLS = {
  action: {background: 'bg-action', tone: 'on-action'},
  tint: {background: 'bg-tint', tone: 'action'},
  card: {background: 'bg-card', tone: 'action'},
  page: {background: 'bg-page', tone: 'text'},
  none: {background: 'bg-transparent', tone: 'action'},
  critical: {background: 'bg-critical', tone: 'on-critical'},
  high: {background: 'bg-high', tone: 'on-high'},
  medium: {background: 'bg-medium', tone: 'on-medium'},
  low: {background: 'bg-low', tone: 'on-low'},
  done: {background: 'bg-done', tone: 'on-done'},
} as const satisfies Record<string, {background: string; tone: Tone}>;

export type Fill = keyof typeof FILLS;
