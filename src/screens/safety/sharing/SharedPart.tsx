import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {nameOf, type SharedList} from '../../../../domain/sealing/lists';
import {isOpen, type Thread} from '../../../../domain/messages/thread';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Column} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useShareMutation} from '../../../store/safety';
import {showFailure} from '../../../utils/toast';
import {useObservable} from '../../../hooks/useObservable';
import {useVault} from '../../../hooks/useVault';
import {RefusedChange} from '../../sealing/items/RefusedChange';
import {SharedWhen} from './SharedWhen';
import type {useShared} from './useShared';

interface SharedPartProps {
  thread: Thread;
  shared: Omit<ReturnType<typeof useShared>, 'list'> & {list: SharedList};
  /** Starts sharing, or changes what is shared. */
  onGive(): void;
  /** What the therapist sees. */
  children: ReactNode;
}

/** One thing that a patient can share: what the therapist has now, and the ways to give, change and withdraw it. */
export function SharedPart({
  thread,
  shared,
  onGive,
  children,
}: SharedPartProps) {
  const {t} = useTranslation();
  const {changes} = useVault().queue;
  const [share] = useShareMutation();
  const [asking, setAsking] = useState(false);
  const {list, query, item, outdated} = shared;
  const words = `sharing.${list.collection}` as const;
  const name = thread.therapistName;
  const isWithdrawing = useObservable(changes).some(
    change => nameOf(change.list) === nameOf(list) && !item,
  );
  const replaceWith = (content: unknown) =>
    share({list, content}).unwrap().catch(showFailure);

  return (
    <Section title={t(`${words}.title`)}>
      <Loaded query={query} skeletonRows={1}>
        {() => (
          <>
            {isWithdrawing && (
              <Banner tone="warning" text={t('sharing.withdrawing', {name})} />
            )}
            {!item && !isWithdrawing && (
              <Text color="muted">
                {t(isOpen(thread) ? `${words}.none` : 'sharing.nothing')}
              </Text>
            )}
            {item && !item.content && !outdated && (
              <Banner
                tone="neutral"
                icon={Lock}
                text={t('sharing.ownKeyChanged', {name})}
              />
            )}
            {outdated && isOpen(thread) && (
              <Banner
                tone="warning"
                icon={KeyRound}
                text={t('sharing.theirKeyChanged', {name})}
                action={{
                  label: t('sharing.again'),
                  onPress: () =>
                    item?.content ? replaceWith(item.content) : onGive(),
                }}
              />
            )}
            {children}
            {item && !outdated && <SharedWhen item={item} />}
            {item && <RefusedChange item={item} />}
            <Column gap={4}>
              {isOpen(thread) && (
                <Button
                  variant="outline"
                  label={t(`${words}.${item ? 'change' : 'give'}`)}
                  onPress={onGive}
                />
              )}
              {item && (
                <Button
                  variant={isOpen(thread) ? 'text' : 'outline'}
                  label={t(`${words}.delete`)}
                  onPress={() => setAsking(true)}
                />
              )}
            </Column>
          </>
        )}
      </Loaded>
      <ConfirmSheet
        visible={asking}
        title={t(`${words}.deleteTitle`)}
        text={t('sharing.withdrawText', {name})}
        confirm={{
          label: t('sharing.withdraw'),
          onPress() {
            setAsking(false);
            replaceWith(null);
          },
        }}
        onClose={() => setAsking(false)}
      />
    </Section>
  );
}
