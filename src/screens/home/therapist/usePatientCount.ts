import {skipToken} from '@reduxjs/toolkit/query';
import {
  useLastFiledQuery,
  useNewestPatientQuery,
  usePatientCountQuery,
} from '../../../store/patients';

export function usePatientCount(): number | undefined {
  const newest = useNewestPatientQuery().data;
  const filed = useLastFiledQuery().data;
  const count = usePatientCountQuery(
    newest?.[0] && filed ? `${newest[0].id}/${filed[0]?.filedAt}` : skipToken,
  );
  return newest?.length === 0 ? 0 : count.data;
}
