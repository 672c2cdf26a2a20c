import type {Timestamp} from '../db/columns';

export interface MediaTables {
  media: {
    key: string;
    orgId: string;
    uploaderId: string;
    contentType: string;
    createdAt: Timestamp;
    bytes: Buffer;
  };
  submissionMedia: {mediaKey: string; submissionId: string};
}
