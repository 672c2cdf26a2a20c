import {readAddresses, type OrgChart} from '@crewline/domain';
import {useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {TextField} from '../../../components/inputs/TextField';
import {VERBATIM} from '../../../components/inputs/typing';
import {useSendInvites} from '../../../hooks/data/useInvites';
import {useKeptText} from '../../../hooks/data/useKeptText';
import {useSave} from '../../../hooks/ui/useSave';
import {leftToRetry} from '../../../lib/inviteEach';
import {
  chosenRoleSchema,
  RoleFields,
  type ChosenRole,
} from '../members/RoleFields';
import {InviteResults, type Results} from './InviteResults';

const MOST_ADDRESSES = 500;

const invitesSchema = chosenRoleSchema.extend({
  addresses: z.array(z.string()).min(1, 'invalid_email').max(MOST_ADDRESSES),
});

export interface InviteDialogProps {
  chart: OrgChart;
  unitId?: string;
  onClose(): void;
}

export function InviteDialog({
  chart,
  unitId,
  onClose,
}: InviteDialogProps): ReactNode {
  const {t} = useTranslation('admin');
  const sendInvites = useSendInvites();
  const [text, setText] = useKeptText('invites');
  const [chosen, setChosen] = useState<ChosenRole>({role: 'worker', unitId});
  const [done, setDone] = useState(0);
  const [results, setResults] = useState<Results>();
  const stopped = useRef(false);
  const {addresses, unreadable} = useMemo(() => readAddresses(text), [text]);

  const save = useSave({
    schema: invitesSchema,
    send({addresses: emails, ...assignment}) {
      stopped.current = false;
      setDone(0);
      return sendInvites(emails, assignment, {
        onProgress: setDone,
        isStopped: () => stopped.current,
      });
    },
    onSaved(outcomes) {
      const left = outcomes
        .filter(({invite}) => !invite)
        .map(({email}) => email);
      setText([...unreadable, ...left].join('\n'));
      setResults({outcomes, unreadable});
    },
  });

  if (results) {
    return (
      <InviteResults
        {...results}
        onEdit={() => setResults(undefined)}
        onDone={() => {
          setText(leftToRetry(results.outcomes).join('\n'));
          onClose();
        }}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('invite.title')}
      confirmLabel={
        save.busy
          ? t('invite.progress', {done, total: addresses.length})
          : t('invite.send', {count: addresses.length || 1})
      }
      cancelLabel={save.busy ? t('invite.stop') : undefined}
      busy={save.busy}
      error={save.errorBeyond('addresses', 'unitId')}
      onConfirm={() => save.submit({...chosen, addresses})}
      onCancel={save.busy ? () => (stopped.current = true) : onClose}>
      <TextField
        {...VERBATIM}
        multiline
        inputMode="email"
        autoComplete="off"
        readOnly={save.busy}
        label={t('invite.addresses')}
        hint={t('invite.addressesHint')}
        error={
          addresses.length > MOST_ADDRESSES
            ? t('invite.tooMany', {most: MOST_ADDRESSES})
            : addresses.length === 0
              ? save.problemAt('addresses')
              : undefined
        }
        value={text}
        onChangeText={setText}
      />
      <RoleFields
        chart={chart}
        value={chosen}
        unitError={save.problemAt('unitId')}
        onChange={next => {
          setChosen(next);
          if (save.failure) save.reset();
        }}
      />
    </ConfirmDialog>
  );
}
