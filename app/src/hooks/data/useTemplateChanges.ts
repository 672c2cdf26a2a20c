import type {Template} from '@crewline/domain';
import type {TemplateCalls} from '../../api/templates/templateCalls';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {withItem} from '../../lib/lists';
import {templateKeys} from '../../core/cache/keys';
import {useEditList} from './useEditList';

export function useTemplateChanges(): Omit<TemplateCalls, 'list'> {
  const {templates} = useWorkspace().api;
  const editList = useEditList<Template>(templateKeys.all);
  function keep(saved: Template): Template {
    editList(forms => withItem(forms, saved));
    return saved;
  }
  return {
    create: content => templates.create(content).then(keep),
    update: (id, change) => templates.update(id, change).then(keep),
    publish: (id, ruleIds) => templates.publish(id, ruleIds).then(keep),
    archive: id => templates.archive(id).then(keep),
  };
}
