import type {Generated} from 'kysely';
import type {Timestamp} from '../db/columns';

export interface MediaTables {
  media: {
    key: string;
    orgId: string;
    /** A member. */
    uploaderId: string;
    contentType: string;
    createdAt: Timestamp;
    kept: Generated<boolean>;
    bytes: Buffer;
  };
  submissionMedia: {mediaKey: string; submissionId: string};
}
