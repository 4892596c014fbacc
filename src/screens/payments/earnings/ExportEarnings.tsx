import Download from 'lucide-react-native/icons/download';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isOverAYear, type Period} from '../../../../domain/core/period';
import {addDays} from '../../../../domain/core/time';
import {addMonths} from '../../../../domain/payments/earnings/ledger';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {Choice} from '../../../components/Choice';
import {Row} from '../../../components/Layout';
import {PeriodFields} from '../../../components/PeriodFields';
import {Sheet} from '../../../components/Sheet';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {useOnline} from '../../../hooks/useOnline';
import {useMakeAndShare} from '../../../hooks/useShareFile';
import {useEarningsFile} from './useEarningsFile';

/** It starts from the month that the screen shows. */
export function ExportEarnings({month}: {month: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const makeFile = useEarningsFile();
  const {busy, share} = useMakeAndShare();
  const [period, setPeriod] = useState<Period>();
  const [emptyPeriod, setEmptyPeriod] = useState<Period>();
  const [withNames, setWithNames] = useState(false);

  const year = Number(month.slice(0, 4));
  const wholeMonth = {
    label: capitalize(format.date(`${month}-01`, 'month')),
    from: `${month}-01`,
    to: addDays(`${addMonths(month, 1)}-01`, -1),
  };
  const years = [year, year - 1].map(one => ({
    label: String(one),
    from: `${one}-01-01`,
    to: `${one}-12-31`,
  }));

  async function make(chosen: Period) {
    const file = await makeFile(chosen, withNames);
    setEmptyPeriod(file ? undefined : chosen);
    return file;
  }
  const close = () => setPeriod(undefined);

  return (
    <>
      <Button
        variant="outline"
        icon={Download}
        label={t('earnings.export.title')}
        onPress={() => setPeriod(wholeMonth)}
      />
      {period && (
        <Sheet visible title={t('earnings.export.title')} onClose={close}>
          <Row wrap role="radiogroup" aria-label={t('earnings.export.period')}>
            {[wholeMonth, ...years].map(({label, from, to}) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                selected={from === period.from && to === period.to}
                onPress={() => setPeriod({from, to})}
              />
            ))}
          </Row>
          <PeriodFields
            period={period}
            onChange={setPeriod}
            error={
              isOverAYear(period) ? t('documents.period.tooLong') : undefined
            }
          />
          <Choice
            role="checkbox"
            label={t('earnings.export.names')}
            description={t('earnings.export.namesText')}
            selected={withNames}
            onPress={() => setWithNames(!withNames)}
          />
          {emptyPeriod === period && (
            <Banner tone="neutral" text={t('earnings.export.none')} />
          )}
          {!online && (
            <Banner tone="neutral" text={t('privacy.needsConnection')} />
          )}
          <Button
            label={t('earnings.export.create')}
            busy={busy}
            disabled={!online || isOverAYear(period)}
            onPress={async () => (await share(() => make(period))) && close()}
          />
        </Sheet>
      )}
    </>
  );
}
