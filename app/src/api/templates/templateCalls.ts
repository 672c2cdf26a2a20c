import {
  templateSchema,
  type NewTemplate,
  type Template,
  type TemplateChange,
} from '@crewline/domain';
import type {Client} from '../http/client';

export interface TemplateCalls {
  list(): Promise<Template[]>;
  create(template: NewTemplate): Promise<Template>;
  update(id: string, change: TemplateChange): Promise<Template>;
  publish(id: string, confirmRuleIds?: string[]): Promise<Template>;
  archive(id: string): Promise<Template>;
}

export function createTemplateCalls(
  client: Client,
  orgId: string,
): TemplateCalls {
  const path = `/orgs/${orgId}/templates`;
  return {
    list: () => client.getAll(templateSchema, path),
    create: template => client.post(templateSchema, path, template),
    update: (id, change) =>
      client.patch(templateSchema, `${path}/${id}`, change),
    publish: (id, confirmRuleIds) =>
      client.post(templateSchema, `${path}/${id}/publish`, {confirmRuleIds}),
    archive: id => client.post(templateSchema, `${path}/${id}/archive`, {}),
  };
}
