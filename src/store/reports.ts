import {
  dismissReportsCall,
  listReportsCall,
  reportProfileCall,
} from '../../domain/verification/report';
import {api, fromServer} from './api';

export const {
  useReportProfileMutation,
  useReportsQuery,
  useDismissReportsMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    reportProfile: build.mutation(fromServer(reportProfileCall)),
    reports: build.query(fromServer(listReportsCall)),
    dismissReports: build.mutation(fromServer(dismissReportsCall)),
  }),
});
