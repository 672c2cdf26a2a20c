import {isConfidential} from '@crewline/domain';

/** A record, or a form. */
export type Named =
  | {templateName: string; confidential?: boolean}
  | {name: string; sendToUnitId?: string | null};

/** Its form's name, or `instead` if it is confidential. */
export function discreetName(subject: Named, instead: string): string {
  if ('templateName' in subject)
    return subject.confidential ? instead : subject.templateName;
  return isConfidential(subject) ? instead : subject.name;
}
