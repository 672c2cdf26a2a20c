import type {Template, TemplateContent} from '@crewline/domain';
import type {Generated} from 'kysely';
import type {Json, Timestamp} from '../db/columns';

export interface TemplateTables {
  templates: {
    id: Generated<string>;
    orgId: string;
    status: Generated<Template['status']>;
    version: Generated<number>;
    draft: Json<TemplateContent> | null;
    updatedAt: Timestamp;
    ownerId: string | null;
    deleted: Generated<boolean>;
  };
  templateVersions: {
    templateId: string;
    version: number;
    content: Json<TemplateContent>;
    publishedAt: Timestamp;
  };
}
