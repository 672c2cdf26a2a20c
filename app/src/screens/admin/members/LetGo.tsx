import {createOrgChart, mayRespond, type Contact} from '@crewline/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChangeDialog,
  type ChangeDialogProps,
} from '../../../components/dialogs/ChangeDialog';
import {Banner} from '../../../components/feedback/Banner';
import {useHeldRecords} from '../../../hooks/data/useMembers';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {withItem} from '../../../lib/lists';
import {ConfidentialReach} from '../components/ConfidentialReach';

/** Warns of the open records that a member, as a change would leave them, could no longer act on. */
export function useLetGo(after: Contact): {
  counting: boolean;
  warning: ReactNode;
} {
  const {t} = useTranslation('admin');
  const today = useOrgChart();
  const held = useHeldRecords(after.id);
  const banner = (message: string): ReactNode => (
    <Banner fill="high" icon={Hourglass} message={message} />
  );
  if (!held.isFetchedAfterMount) return {counting: true, warning: null};
  if (!held.isSuccess || !today)
    return {counting: false, warning: banner(t('member.uncounted'))};

  const chart = createOrgChart(today.units, withItem(today.people, after));
  const count = held.data
    .filter(({unitId}) => !after.active || !mayRespond(chart, after, unitId))
    .reduce((sum, unit) => sum + unit.count, 0);
  return {
    counting: false,
    warning: count > 0 && banner(t('member.letsGo', {name: after.name, count})),
  };
}

export function LetGoDialog({
  after,
  ...change
}: Pick<ChangeDialogProps, 'words' | 'make' | 'onClose'> & {
  after: Contact;
}): ReactNode {
  const {counting, warning} = useLetGo(after);
  return (
    <ChangeDialog destructive busy={counting} {...change}>
      <ConfidentialReach people={[after]} />
      {warning}
    </ChangeDialog>
  );
}
