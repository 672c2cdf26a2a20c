import type {SubmissionFilters} from '@crewline/domain';
import type {AlertView} from '../../api/alerts/alertCalls';

// A cache belongs to one member, so no key names the member or the organisation.

export const organisationKeys = {
  all: ['organisation'],
  settings: ['organisation', 'settings'],
  units: ['organisation', 'units'],
  contacts: ['organisation', 'contacts'],
} as const;

export const templateKeys = {all: ['templates']} as const;

export const submissionKeys = {
  all: ['submissions'],
  lists: ['submissions', 'list'],
  list: (filters: SubmissionFilters): readonly unknown[] => [
    'submissions',
    'list',
    filters,
  ],
  count: ['submissions', 'count'],
  details: ['submissions', 'detail'],
  detail: (id: string): readonly unknown[] => ['submissions', 'detail', id],
} as const;

export const alertKeys = {
  all: ['alerts'],
  lists: ['alerts', 'list'],
  list: (view: AlertView): readonly unknown[] => ['alerts', 'list', view],
  count: ['alerts', 'count'],
} as const;

/** Queries under this key are refreshed when a record's deliveries move on. */
export const deliveryKeys = {all: ['deliveries']} as const;

export const mediaKeys = {
  all: ['media'],
  stored: (key: string): readonly unknown[] => ['media', 'stored', key],
  onDevice: (fileId: string): readonly unknown[] => ['media', 'device', fileId],
} as const;

export const meKey = ['me'] as const;
