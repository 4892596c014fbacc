import {removeDocumentCall} from '../../domain/verification/documents';
import {
  readPlatformFeeCall,
  revertProfileCall,
  submitProfileCall,
} from '../../domain/verification/form';
import {
  dismissReportsCall,
  listReportsCall,
  reportProfileCall,
} from '../../domain/verification/report';
import {
  decideProfileCall,
  openReviewCall,
} from '../../domain/verification/review';
import {
  readUnsentDraft,
  saveDraft,
  watchOwnProfile,
  watchProfiles,
} from '../services/verification/profile';
import {pickPhoto} from '../services/verification/profileFiles';
import {
  setAccessRevoked,
  watchSuspended,
} from '../services/verification/suspension';
import {api, fromServer, fromService} from './api';
import {live} from './live';

export const {
  useOwnProfileQuery,
  useUnsentDraftQuery,
  useSaveProfileDraftMutation,
  usePlatformFeeQuery,
  usePickPhotoMutation,
  useRemoveDocumentMutation,
  useSubmitProfileMutation,
  useRevertProfileMutation,
  useProfilesQuery,
  useReviewQuery,
  useDecideProfileMutation,
  useReportProfileMutation,
  useReportsQuery,
  useDismissReportsMutation,
  useSuspendedQuery,
  useSetAccessRevokedMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    ownProfile: build.query(live(watchOwnProfile)),
    unsentDraft: build.query({
      ...fromService(readUnsentDraft),
      keepUnusedDataFor: 0,
    }),
    saveProfileDraft: build.mutation(fromService(saveDraft)),
    platformFee: build.query(fromServer(readPlatformFeeCall)),
    pickPhoto: build.mutation(fromService(pickPhoto)),
    removeDocument: build.mutation(fromServer(removeDocumentCall)),
    submitProfile: build.mutation(fromServer(submitProfileCall)),
    revertProfile: build.mutation(fromServer(revertProfileCall)),
    // Each search is a listener of its own.
    profiles: build.query({...live(watchProfiles), keepUnusedDataFor: 5}),
    review: build.query({...fromServer(openReviewCall), keepUnusedDataFor: 0}),
    decideProfile: build.mutation(fromServer(decideProfileCall)),
    reportProfile: build.mutation(fromServer(reportProfileCall)),
    reports: build.query(fromServer(listReportsCall)),
    dismissReports: build.mutation(fromServer(dismissReportsCall)),
    suspended: build.query(live(watchSuspended)),
    setAccessRevoked: build.mutation(fromService(setAccessRevoked)),
  }),
});
