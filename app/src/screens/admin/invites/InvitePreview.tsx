import type {OrgChart} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import {Dialog} from '../../../components/dialogs/Dialog';
import {NotLoaded} from '../../../components/feedback/NotLoaded';
import {useInvites} from '../../../hooks/data/useInvites';
import type {PlannedInvite} from '../../../lib/invites/planInvites';
import {dotted} from '../../../lib/lists';
import {ConfidentialReach} from '../components/ConfidentialReach';
import {inviteesOf} from './invitees';
import {PlannedRow} from './PlannedRow';

const KINDS = ['problem', 'ready', 'invited', 'member'] as const;

interface InvitePreviewProps {
  chart: OrgChart;
  rows: PlannedInvite[];
  skipped: string[];
  /** How many have been tried, once sending has begun. */
  done: number | undefined;
  onSend(): void;
  onBack(): void;
}

const keyOf = ({person}: PlannedInvite): string => person.email ?? person.line;

const rankOf = (row: PlannedInvite): number =>
  row.kind === 'invited' && row.wanted ? 0 : KINDS.indexOf(row.kind);

/** What would be done for each person, with those who need the admin first. */
export function InvitePreview({
  chart,
  rows,
  skipped,
  done,
  onSend,
  onBack,
}: InvitePreviewProps): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  const invites = useInvites();
  // A row keeps its place when its earlier invite is revoked.
  const [ranks] = useState(
    () => new Map(rows.map(row => [keyOf(row), rankOf(row)])),
  );
  const placeOf = (row: PlannedInvite): number => ranks.get(keyOf(row)) ?? 0;
  const countOf = (kind: PlannedInvite['kind']): number =>
    rows.filter(row => row.kind === kind).length;
  const total = countOf('ready');
  const sending = done !== undefined;

  return (
    <Dialog
      title={t('invite.check')}
      scrolls={false}
      onDismiss={onBack}
      footer={
        <>
          <Button
            fill="tint"
            className="grow"
            label={t(sending ? 'invite.stop' : 'common:actions.back')}
            onPress={onBack}
          />
          {invites.data && total > 0 && (
            <Button
              className="grow"
              label={
                sending
                  ? t('invite.progress', {done, total})
                  : t('invite.send', {count: total})
              }
              // Another admin may have invited some of them since the list was read.
              busy={sending || !invites.isFetchedAfterMount}
              onPress={onSend}
            />
          )}
        </>
      }>
      {invites.data ? (
        <>
          <Text variant="detail" role="status">
            {dotted(
              ...KINDS.filter(countOf).map(kind =>
                t(`invite.counts.${kind}`, {count: countOf(kind)}),
              ),
            )}
          </Text>
          <FlatList
            tabIndex={0}
            className="grow-0"
            contentContainerClassName="gap-2"
            data={rows.toSorted((a, b) => placeOf(a) - placeOf(b))}
            keyExtractor={keyOf}
            renderItem={({item}) => (
              <PlannedRow chart={chart} row={item} fixed={sending} />
            )}
            ListHeaderComponent={
              <ConfidentialReach people={inviteesOf(rows)} />
            }
            ListFooterComponent={
              skipped.length > 0 ? (
                <Text variant="detail" tone="soft">
                  {t('invite.skipped', {lines: dotted(...new Set(skipped))})}
                </Text>
              ) : undefined
            }
          />
        </>
      ) : (
        <NotLoaded queries={[invites]} />
      )}
    </Dialog>
  );
}
