import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Residence} from '../../../domain/places';
import {Banner} from '../../components/Banner';
import {SelectField} from '../../components/SelectField';
import {Skeleton} from '../../components/Skeleton';
import {useOnline} from '../../store/store';
import {useCountryOptions} from '../../utils/useCountryOptions';
import {EmergencyNumbers} from './EmergencyNumbers';
import {ReceivedDetails} from './ReceivedDetails';
import {useShared, type Pair} from './useShared';

/** All that a therapist needs to send help. Any country's number is at hand, whatever was shared or has loaded. */
export function EmergencyHelp({pair}: {pair: Pair}) {
  const {t} = useTranslation();
  const countries = useCountryOptions();
  const {query, item} = useShared('emergencyDetails', pair);
  const onItsWay = useOnline() && query.isLoading;
  const [chosen, setChosen] = useState<Residence>();
  const country = chosen ?? item?.content?.country;
  const name = pair.patientName;

  return (
    <>
      {onItsWay && <Skeleton rows={1} />}
      {!onItsWay && !item && (
        <Banner
          tone="neutral"
          text={t(`sharing.help.${query.data ? 'nothing' : 'unknown'}`, {name})}
        />
      )}
      {item && <ReceivedDetails item={item} name={name} />}
      <SelectField
        label={t('sharing.help.country')}
        options={countries.anywhere}
        value={country}
        onChange={setChosen}
      />
      {country && <EmergencyNumbers country={country} />}
    </>
  );
}
