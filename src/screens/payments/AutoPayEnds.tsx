import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useNow} from '../../hooks/useNow';
import {useOpenPlans} from '../../hooks/useOpenPlans';

export const useHasAutoPay = (): boolean =>
  useOpenPlans(useNow()).plans.some(({autoPay}) => autoPay);

/** Warns before a step that ends the automatic payment of the patient's plans. */
export function AutoPayEnds() {
  const {t} = useTranslation();

  return (
    useHasAutoPay() && <Banner tone="warning" text={t('autoPay.willEnd')} />
  );
}
