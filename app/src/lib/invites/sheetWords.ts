import {foldForSearch, ROLES, type Role} from '@crewline/domain';

/** The first that matches counts, so "Supervisor's email" is not the person's own. */
const HEADINGS = [
  [
    'role',
    /^((crewline|app|user|site|crew|team|unit) )?(role?s?|access( level)?|perfil)\b/,
  ],
  [
    'someoneElse',
    /\b(supervisor|manager|mgr|approver|leader|lead|boss|foreman|reports to|emergency|kin|jef[ea]|responsable|encargad[oa]|gerente|lider|capataz|superior|emergencia)(a|s|es)?\b/,
  ],
  ['email', /\b(e?mail|correo)s?\b/],
  ['name', /\b(member|employee|miembro|emplead[oa])s?( name)?$/],
  [
    'unit',
    /\b(unit|(work)?site|crew|team|department|dept|division|location|branch|depot|region|area|unidad|sitio|obra|cuadrilla|equipo|departamento|centro|sede|ubicacion|zona)s?\b/,
  ],
  ['name', /\b((first|last|sur)?name|nombre|apellido)s?\b/],
] as const;

export type ColumnKind = (typeof HEADINGS)[number][0];

/** A job title such as "Foreman" is left out, because a guess could give too much access. */
const ROLE_NAMES: Record<Role, RegExp> = {
  worker:
    /^((field )?worker|employee|staff|(crew|team) member|trabajadora?|emplead[oa]|operari[oa])$/,
  leader:
    /^(leader|(crew|team) lead(er)?|lider|(lider|jef[ea]) de (equipo|cuadrilla))$/,
  manager: /^((base |h s |safety )?manager|gerente)$/,
  admin: /^(admin|administrator|administradora?)$/,
};

function wordsOf(cell: string): string {
  return foldForSearch(cell)
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** What a column with this heading holds, in English or Spanish. */
export function kindOf(heading: string): ColumnKind | undefined {
  // An address, or a remark such as "no email", is a person's cell.
  if (/@|\.[a-z]{2}|^(no|sin) /i.test(heading)) return undefined;
  const words = wordsOf(heading.replace(/([a-z])([A-Z])/g, '$1 $2'));
  return HEADINGS.find(([, pattern]) => pattern.test(words))?.[0];
}

export function roleNamed(cell: string): Role | undefined {
  return ROLES.find(role => ROLE_NAMES[role].test(wordsOf(cell)));
}
