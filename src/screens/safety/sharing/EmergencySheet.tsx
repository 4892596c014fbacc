import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Residence} from '../../../../domain/core/places';
import {Banner} from '../../../components/Banner';
import {SelectField} from '../../../components/SelectField';
import {Sheet} from '../../../components/Sheet';
import {Skeleton} from '../../../components/Skeleton';
import {useCountryOptions} from '../../../hooks/useCountryOptions';
import {DialRow} from '../../../components/crisis/DialRow';
import {EmergencyNumbers} from './EmergencyNumbers';
import {Place} from './Place';
import {SealedForOldKey} from './SealedForOldKey';
import {SharedWhen} from './SharedWhen';
import {useShared, type Pair} from './useShared';

function EmergencyHelp({pair}: {pair: Pair}) {
  const {t} = useTranslation();
  const countries = useCountryOptions();
  const {query, item} = useShared('emergencyDetails', pair);
  const onItsWay = query.isLoading;
  const [chosen, setChosen] = useState<Residence>();
  const details = item?.content;
  const country = chosen ?? details?.country;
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
      {item && !details && <SealedForOldKey name={name} />}
      {details && (
        <>
          <Place {...details} />
          <SharedWhen item={item} />
        </>
      )}
      {details?.contact && (
        <DialRow {...details.contact} notes={[t('sharing.editor.contact')]} />
      )}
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

interface EmergencySheetProps {
  pair: Pair;
  visible: boolean;
  onClose(): void;
}

/** All that a therapist needs to send help. Any country's number is at hand, whatever was shared or has loaded. */
export function EmergencySheet({pair, ...sheet}: EmergencySheetProps) {
  const {t} = useTranslation();

  return (
    <Sheet title={t('sharing.help.title')} {...sheet}>
      <EmergencyHelp pair={pair} />
    </Sheet>
  );
}
