import {useTranslation} from 'react-i18next';
import {CRISIS_HELP} from '../../../../domain/safety/crisisLines/table';
import {ELSEWHERE, type Residence} from '../../../../domain/core/places';
import {Banner} from '../../../components/Banner';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {CallRow} from '../../../components/crisis/CallRow';
import {useHomeCountry} from '../../../hooks/useHomeCountry';

/** A country's emergency numbers, for a therapist. From abroad they would reach the wrong service, so there they cannot be tapped. */
export function EmergencyNumbers({country}: {country: Residence}) {
  const {t} = useTranslation();
  const isAbroad = useHomeCountry() !== country;
  const words = {country: t(`labels.countries.${country}`)};

  if (country === ELSEWHERE) {
    return <Banner tone="warning" text={t('sharing.help.noNumber')} />;
  }
  const {emergency} = CRISIS_HELP[country];
  return isAbroad ? (
    <>
      {emergency.map(({service, number, reach}) => (
        <Column key={number} accessible gap={2}>
          <Text variant="label">{t(`crisis.services.${service}`)}</Text>
          <Text variant="title" selectable>
            {number}
          </Text>
          {reach && (
            <Text variant="small" color="muted">
              {t(`crisis.reach.${reach}`)}
            </Text>
          )}
        </Column>
      ))}
      <Banner tone="warning" text={t('sharing.help.fromAbroad', words)} />
    </>
  ) : (
    <>
      {emergency.map(entry => (
        <CallRow key={entry.number} entry={entry} />
      ))}
      <Text variant="small" color="muted">
        {t('sharing.help.fromHome', words)}
      </Text>
    </>
  );
}
