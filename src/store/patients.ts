import {skipToken} from '@reduxjs/toolkit/query';
import {
  countPatients,
  watchFirstSessions,
  watchLastFiled,
  watchNewestPatient,
  watchPatient,
  watchPatients,
} from '../services/patients/patients';
import {api, fromService} from './api';
import {live} from './live';

const patientsApi = api.injectEndpoints({
  endpoints: build => ({
    patients: build.query({
      ...live(watchPatients),
      // Each search is a listener of its own.
      keepUnusedDataFor: 5,
    }),
    patient: build.query(live(watchPatient)),
    firstSessions: build.query(live(watchFirstSessions)),
    newestPatient: build.query(live(watchNewestPatient)),
    lastFiled: build.query(live(watchLastFiled)),
    patientCount: build.query(fromService(countPatients)),
  }),
});

export const {
  usePatientsQuery,
  usePatientQuery,
  useFirstSessionsQuery,
  useLastFiledQuery,
} = patientsApi;

export function usePatientCount(): number | undefined {
  const newest = patientsApi.useNewestPatientQuery().data;
  const filed = useLastFiledQuery().data;
  const count = patientsApi.usePatientCountQuery(
    newest?.[0] && filed ? `${newest[0].id}/${filed[0]?.filedAt}` : skipToken,
  );
  return newest?.length === 0 ? 0 : count.data;
}
