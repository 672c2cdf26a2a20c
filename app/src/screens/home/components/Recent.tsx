import {holdsAnyRole, READING_ROLES} from '@crewline/domain';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, StatusBadge} from '../../../components/basics/Badge';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {NotLoaded} from '../../../components/feedback/NotLoaded';
import {useProgress} from '../../../components/records/ProgressBadge';
import {useHeldRows} from '../../../components/layout/TapGuard';
import {Text} from '../../../components/basics/Text';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useShownRecords} from '../../../hooks/data/useShownRecords';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {dotted} from '../../../lib/lists';
import type {ShownRecord} from '../../../core/shownRecord';
import {useIsDesk} from '../../../themes/useIsDesk';

const SHOWN = {phone: 5, desk: 8};

function RecentRow({record}: {record: ShownRecord}): ReactNode {
  const navigation = useNavigation();
  const {ago} = useTimeWords();
  const {label, waited, fill} = useProgress(record);
  const isMine = useSelf().id === record.authorId;
  return (
    <ListRow
      title={dotted(record.templateName, !isMine && record.originUnitName)}
      detail={dotted(
        !record.needsAttention && label,
        record.waiting ? waited : ago(record.filledAt),
      )}
      badge={
        record.needsAttention ? (
          <Badge label={label} fill={fill} />
        ) : (
          <StatusBadge status={record.status} />
        )
      }
      onPress={() => navigation.navigate('Submission', {id: record.id})}
    />
  );
}

/** A worker's own reports, and for anyone else all that they may read. */
export function Recent(): ReactNode {
  const {t} = useTranslation('home');
  const self = useSelf();
  const ofMyUnits = holdsAnyRole(self, READING_ROLES);
  const list = useShownRecords(
    ofMyUnits ? {} : {authorId: self.id},
    useIsFocused(),
  );
  const latest = list.rows.slice(0, SHOWN[useIsDesk() ? 'desk' : 'phone']);
  const known = list.isKnown || latest.length > 0;
  const {rows} = useHeldRows(known ? latest : undefined);

  if (!known) return <NotLoaded queries={[list]} />;
  return (
    <Card title={t('recent.title')}>
      {rows.map(record => (
        <RecentRow key={record.id} record={record} />
      ))}
      {rows.length === 0 && (
        <Text tone="soft">
          {t(ofMyUnits ? 'recent.noneInUnits' : 'recent.none')}
        </Text>
      )}
    </Card>
  );
}
