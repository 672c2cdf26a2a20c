import type {Field, TemplateContent} from '@crewline/domain';
import {useMemo} from 'react';
import {sameJson} from '../../../api/json';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';
import {PARTS, type Conflict, type Part} from '../mergeForms';
import {
  edited,
  rebased,
  resolved,
  unedited,
  type WorkingForm,
} from '../workingForm';

export interface FormEdits extends WorkingForm {
  /** The parts of the content that differ from what is saved. */
  unsaved: Part[];
  change(parts: Partial<TemplateContent>, opened?: Field): void;
  resolve(conflict: Conflict, side: 'mine' | 'theirs'): void;
  /** Forgets these edits once `request` has saved or discarded them. Any made meanwhile are kept. */
  settle<Reply>(request: Promise<Reply>): Promise<Reply>;
}

export function useFormEdits(saved: TemplateContent): FormEdits {
  const [kept, keep] = useUnsavedState('edits', unedited(saved));
  const form = useMemo(() => rebased(kept, saved), [kept, saved]);
  const {content} = form;

  return {
    ...form,
    unsaved: PARTS.filter(part => !sameJson(content[part], saved[part])),
    change: (parts, opened) => keep(edited(form, parts, opened)),
    resolve: (conflict, side) => keep(resolved(form, conflict, side)),
    async settle(request) {
      keep({...form, sent: content});
      const reply = await request;
      keep(now => ({...unedited(content), content: now.content}));
      return reply;
    },
  };
}
