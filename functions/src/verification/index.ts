import type {Area} from '../core/area';
import {sweepProfiles} from './applyRevision';
import {
  readDocumentChunk,
  removeDocument,
  uploadDocumentChunk,
} from './documents';
import {dismissReports, listReports, reportProfile} from './reports';
import {decideProfile, openReview} from './review';
import {readPlatformFee, revertProfile, submitProfile} from './submit';

export const verification: Area = {
  endpoints: [
    submitProfile,
    revertProfile,
    readPlatformFee,
    uploadDocumentChunk,
    removeDocument,
    readDocumentChunk,
    openReview,
    decideProfile,
    reportProfile,
    listReports,
    dismissReports,
  ],
  jobs: [sweepProfiles],
};
