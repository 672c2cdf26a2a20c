import type {Member, OrgChart} from '@crewline/domain';
import {useMemo, useState} from 'react';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useInvites} from '../../../hooks/data/useInvites';
import {useKeptText} from '../../../hooks/data/useKeptText';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {createUnitFinder} from '../../../lib/invites/findUnits';
import {
  isOpen,
  planInvites,
  type PlannedInvite,
} from '../../../lib/invites/planInvites';
import {readPaste, type Paste} from '../../../lib/invites/readPaste';
import type {ChosenRole} from '../members/RoleFields';

type Choices = ChosenRole & Record<'sheetUnits' | 'sheetRoles', boolean>;

export interface InvitePlan {
  text: string;
  setText(text: string): void;
  choices: Choices;
  choose(change: Partial<Choices>): void;
  paste: Paste;
  rows: PlannedInvite[];
}

/** What the admin has pasted and chosen, and what that would do for each person as things now stand. */
export function useInvitePlan(
  chart: OrgChart<Member>,
  unitId?: string,
): InvitePlan {
  const {now} = useWorkspace();
  const admin = useSelf();
  const invites = useInvites().data;
  const [text, setText] = useKeptText('invites');
  const [choices, setChoices] = useState<Choices>({
    role: 'worker',
    unitId,
    sheetUnits: true,
    sheetRoles: true,
  });

  const findUnits = useMemo(() => createUnitFinder(chart), [chart]);
  const paste = useMemo(
    () => readPaste(text, cell => findUnits([cell]).length > 0),
    [text, findUnits],
  );
  const rows = useMemo(() => {
    const people = paste.people.map(person => ({
      ...person,
      units: choices.sheetUnits ? person.units : [],
      role: choices.sheetRoles ? person.role : '',
    }));
    const openInvites = invites?.filter(invite => isOpen(invite, now())) ?? [];
    return planInvites(people, {
      chart,
      findUnits,
      admin,
      openInvites,
      chosen: choices,
    });
  }, [paste, choices, invites, now, chart, findUnits, admin]);

  return {
    text,
    setText,
    choices,
    choose: change => setChoices({...choices, ...change}),
    paste,
    rows,
  };
}
