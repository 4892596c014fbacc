import {useState} from 'react';
import {wasHeld} from '../../../../domain/booking/outcome';
import {instantsOf, type Period} from '../../../../domain/core/period';
import {Banner} from '../../../components/Banner';
import {Loaded} from '../../../components/Loaded';
import {PeriodFields} from '../../../components/PeriodFields';
import {usePdf} from '../../../hooks/usePdf';
import {useRecord} from '../../../hooks/useRecord';
import {serverNow} from '../../../services/core/clock';
import {allSessionsWith} from '../../../services/record/clinicalRecord';
import {useSessionsQuery} from '../../../store/booking';
import {FormFields} from '../../../components/forms/FormFields';
import {useIdentity} from '../../../components/forms/useIdentity';
import {certificateContents} from './certificateContents';
import {useWording} from './useWording';

/** An attendance certificate's `fields`, and a way to `make` it. It asks for no sessions while `skip`. */
export function useCertificate(
  patientId: string,
  patientName: string,
  skip: boolean,
) {
  const wording = useWording();
  const {t, format} = wording;
  const makePdf = usePdf();
  const query = useSessionsQuery(allSessionsWith(patientId), {skip});
  const identity = useIdentity({
    fullName: patientName,
    ...useRecord(patientId).summary.intake?.content.answers,
  });
  const everHeld = query.data?.filter(wasHeld) ?? [];
  const dateAt = (at: number) =>
    format.dateOf(everHeld[at]?.startAt ?? serverNow());
  const [chosen, setChosen] = useState<Period>();
  const period = chosen ?? {from: dateAt(0), to: dateAt(everHeld.length - 1)};
  const {from, to} = instantsOf(period, format.timeZone);
  const held = everHeld.filter(({startAt}) => startAt >= from && startAt < to);

  const summary =
    held.length > 0
      ? t('documents.certificate.held', {count: held.length})
      : t(`documents.certificate.${everHeld[0] ? 'noneInPeriod' : 'noneHeld'}`);

  return {
    isPossible: held.length > 0,
    /** What it will list, or why there is nothing to. */
    banner: query.data && <Banner tone="neutral" text={summary} />,
    fields: (
      <Loaded query={query} empty={null} skeletonRows={1}>
        {() =>
          everHeld[0] && (
            <>
              <FormFields {...identity.fields} />
              <PeriodFields period={period} onChange={setChosen} />
            </>
          )
        }
      </Loaded>
    ),
    async make() {
      const person = identity.read();
      return person && makePdf(certificateContents(held, person, wording));
    },
  };
}
