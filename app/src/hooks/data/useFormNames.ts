import {templateNameSchema, type TemplateName} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {keys} from '../../core/cache/keys';
import {listAt} from '../../core/cache/queries';
import {useList} from './useList';
import {useTemplates} from './useTemplates';

const NAMES = listAt('/templates/names', templateNameSchema, [
  ...keys.templates,
  'names',
]);

/** Every form that my records may be on. Until those have been asked for and have come, the ones that are always kept. */
export function useKnownForms(asks = true): TemplateName[] {
  const known = new Map(useList(NAMES, asks).data?.map(one => [one.id, one]));
  const kept = (useTemplates().data ?? []).filter(({version}) => version > 0);
  for (const {id, name, status, sendToUnitId} of kept) {
    const archived = status === 'archived';
    known.set(id, {...known.get(id), id, name, archived, sendToUnitId});
  }
  return [...known.values()];
}

/** By id. */
export function useFormNames(): Map<string, string> {
  const {t} = useTranslation('submissions');
  return new Map(
    useKnownForms().map(({id, name, archived}) => [
      id,
      archived ? t('filter.archivedForm', {name}) : name,
    ]),
  );
}
