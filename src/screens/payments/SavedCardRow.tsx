import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useRemoveCardMutation} from '../../store/payments';
import {showSuccess} from '../../utils/toast';
import {AutoPayEnds, useHasAutoPay} from './AutoPayEnds';
import {useSavedCard} from './useSavedCard';

/** Shows the saved card, and saves, replaces or removes it. */
export function SavedCardRow() {
  const {t} = useTranslation();
  const {query, card, save, saving} = useSavedCard();
  const [remove, removing] = useRemoveCardMutation();
  const paysPlan = useHasAutoPay();
  const [asking, setAsking] = useState<'save' | 'remove'>();
  const close = () => setAsking(undefined);

  function finish(done: 'saved' | 'removed') {
    close();
    showSuccess(t(`savedCard.${done}`));
  }

  if (query.data === undefined) {
    return null;
  }
  const title = card?.name ?? t('savedCard.add');
  return (
    <>
      <ListRow
        icon={CreditCard}
        title={title}
        subtitle={
          card
            ? t('savedCard.expires', {
                month: String(card.expiryMonth).padStart(2, '0'),
                year: card.expiryYear,
              })
            : t('savedCard.addText')
        }
        onPress={() => setAsking('save')}
      />
      <ConfirmSheet
        visible={asking === 'save'}
        title={title}
        text={t('savedCard.terms')}
        failure={saving.error}
        confirm={{
          label: t(card ? 'savedCard.replace' : 'common.continue'),
          busy: saving.isLoading,
          onPress: () => save().then(({data}) => data && finish('saved')),
        }}
        closeLabel={t('plans.keep')}
        onClose={close}>
        <Text variant="small" color="muted">
          {t(card && paysPlan ? 'savedCard.planFollows' : 'savedCard.noCharge')}
        </Text>
        {card && (
          <Button
            variant="outline"
            icon={Trash}
            label={t('savedCard.remove')}
            disabled={saving.isLoading}
            onPress={() => setAsking('remove')}
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        visible={asking === 'remove'}
        title={t('savedCard.removeQuestion')}
        text={t('savedCard.removeText')}
        failure={removing.error}
        confirm={{
          variant: 'danger',
          label: t('savedCard.removeConfirm'),
          busy: removing.isLoading,
          onPress: () =>
            remove({}).then(({error}) => error || finish('removed')),
        }}
        closeLabel={t('plans.keep')}
        onClose={close}>
        <AutoPayEnds />
      </ConfirmSheet>
    </>
  );
}
