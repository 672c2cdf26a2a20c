import {RESPONDING_ROLES} from '@crewline/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/layout/Card';
import {ReaderList} from '../../../components/people/ReaderList';
import type {FormCopy} from '../../../core/outbox/storage/format';
import {useLiveState} from '../../../hooks/data/useLive';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import {useFillableForms} from '../../../hooks/data/useTemplates';

/** Above a confidential form's first question: everyone who will be able to read it. It needs no signal. */
export function ConfidentialReaders({form}: {form: FormCopy}): ReactNode {
  const {t} = useTranslation('forms');
  const chart = useOrgChart();
  const authorId = useSelf().id;
  const offline = useLiveState() === 'offline';
  const {forms = []} = useFillableForms();
  const unitId = form.sendToUnitId;
  if (!unitId) return null;

  const unit = chart?.unit(unitId);
  // The server names the readers of live versions, and the signal may have gone before it did.
  const isWhole =
    forms.some(({sendToUnitId}) => sendToUnitId === unitId) &&
    Boolean(unit && chart?.holders(unitId, RESPONDING_ROLES).length);

  return (
    <Card
      role="group"
      aria-label={t('readers.title')}
      title={t('confidential.title')}
      aside={<Icon as={LockKeyhole} tone="action" />}>
      <Text variant="detail" tone="soft">
        {t(isWhole ? 'confidential.named' : 'confidential.unnamed', {
          unit: unit?.name ?? t('confidential.oneUnit'),
        })}
      </Text>
      {chart && (
        <ReaderList
          chart={chart}
          report={{authorId, unitId, originUnitId: unitId}}
        />
      )}
      {offline && isWhole && (
        <Text variant="detail" tone="soft">
          {t('readers.lastKnown')}
        </Text>
      )}
    </Card>
  );
}
