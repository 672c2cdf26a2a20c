import {formsLost, type OrgChart, type Unit} from '@crewline/domain';
import FileX from 'lucide-react-native/icons/file-x';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import {useTemplates} from '../../../hooks/data/useTemplates';
import {useNames} from '../components/useNames';

type FormsLostProps = {chart: OrgChart; unitId: string} & Partial<
  Pick<Unit, 'parentId' | 'archived'>
>;

/** Says who could no longer fill which forms, were the unit moved or archived. */
export function FormsLost({
  chart,
  unitId,
  parentId,
  archived,
}: FormsLostProps): ReactNode {
  const {t} = useTranslation('admin');
  const namesOf = useNames();
  const templates = useTemplates().data;
  const losses = useMemo(() => {
    const unit = chart.unit(unitId);
    if (!unit || !templates) return undefined;
    return formsLost(
      chart,
      {
        ...unit,
        parentId: parentId === undefined ? unit.parentId : parentId,
        archived: archived ?? unit.archived,
      },
      templates.filter(({status}) => status === 'published'),
    );
  }, [chart, unitId, parentId, archived, templates]);

  const messages = losses?.map(({people, forms}) =>
    t('unit.formsLost', {
      count: people.length,
      people: namesOf(people),
      forms: namesOf(forms),
    }),
  ) ?? [t('unit.formsUnknown')];
  return messages.map(message => (
    <Banner key={message} fill="high" icon={FileX} message={message} />
  ));
}
