import {templateNameSchema} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {keys} from '../../core/cache/keys';
import {listAt} from '../../core/cache/queries';
import {useList} from './useList';
import {useTemplates} from './useTemplates';

const NAMES = listAt('/templates/names', templateNameSchema, [
  ...keys.templates,
  'names',
]);

/** By id, every form that my records may be on. Until those have come, the ones that are always kept. */
export function useFormNames(): Map<string, string> {
  const {t} = useTranslation('submissions');
  const kept = (useTemplates().data ?? [])
    .filter(({version}) => version > 0)
    .map(({id, name, status}) => ({id, name, archived: status === 'archived'}));
  return new Map(
    [...(useList(NAMES).data ?? []), ...kept].map(({id, name, archived}) => [
      id,
      archived ? t('filter.archivedForm', {name}) : name,
    ]),
  );
}
