import type {Template, TemplateChange, TemplateContent} from '@crewline/domain';
import {sameJson} from '../../../api/json';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';

export type Part = keyof TemplateContent;

export interface FormEdits {
  content: TemplateContent;
  /** The parts of the content that differ from what is saved. */
  unsaved: Part[];
  /** Someone else has saved a part that is edited here. */
  overtaken: boolean;
  change(parts: TemplateChange): void;
  /** Forgets these edits once they are saved. Any made since are kept. */
  settle(saved: Template): void;
}

export function latestContent(form: Template): TemplateContent {
  return form.unpublished ?? form;
}

export function pickParts(
  content: TemplateChange,
  parts: readonly Part[],
): TemplateChange {
  return Object.fromEntries(parts.map(part => [part, content[part]]));
}

function partsThatDiffer(edits: TemplateChange, from: TemplateChange): Part[] {
  return (Object.keys(edits) as Part[]).filter(
    part => !sameJson(edits[part], from[part]),
  );
}

/** Edits lie over the saved form, so a live refresh changes only the parts that are untouched here. */
export function useFormEdits(saved: TemplateContent): FormEdits {
  const [{edits, replaced}, setState] = useUnsavedState<
    Record<'edits' | 'replaced', TemplateChange>
  >('edits', {edits: {}, replaced: {}});
  const unsaved = partsThatDiffer(edits, saved);

  return {
    content: {...saved, ...edits},
    unsaved,
    overtaken: partsThatDiffer(pickParts(replaced, unsaved), saved).length > 0,
    change: parts =>
      setState(now => ({
        edits: {...now.edits, ...parts},
        replaced: {
          ...pickParts(saved, Object.keys(parts) as Part[]),
          ...now.replaced,
        },
      })),
    settle: form =>
      setState(now => {
        const later = partsThatDiffer(now.edits, edits);
        return {
          edits: pickParts(now.edits, later),
          replaced: pickParts(latestContent(form), later),
        };
      }),
  };
}
