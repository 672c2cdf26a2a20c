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
    /** The best copy that has arrived. */
    bytes: Buffer;
    onlySmall: Generated<boolean>;
    small: Buffer | null;
    fullBytes: number | null;
    fullSha256: string | null;
    awaitedSince: Timestamp | null;
  };
  mediaParts: {mediaKey: string; start: number; bytes: Buffer};
  submissionMedia: {mediaKey: string; submissionId: string};
}
