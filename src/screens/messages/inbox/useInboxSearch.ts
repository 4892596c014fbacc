import {useEffect, useMemo} from 'react';
import {otherParty} from '../../../../domain/booking/booking';
import {searchForName} from '../../../../domain/core/search';
import {fold} from '../../../../domain/core/text';
import {useLocked} from '../../../hooks/useLocked';
import {useObservable} from '../../../hooks/useObservable';
import {useVault} from '../../../hooks/useVault';
import {openMessageSearch} from '../../../services/messages/messageSearch';
import type {useInbox} from './useInbox';

/** One letter is in nearly every message, so it finds only names. */
const FEWEST_LETTERS = 2;

/** The people and the messages that a search finds. */
export function useInboxSearch(
  search: string,
  {conversations, empty}: ReturnType<typeof useInbox>,
) {
  const vault = useVault();
  const folded = fold(search);
  const isSearch = folded !== '';
  const inMessages = !useLocked() && folded.length >= FEWEST_LETTERS;
  const finder = useMemo(() => openMessageSearch(vault), [vault]);

  useEffect(() => (inMessages ? finder.stop : undefined), [finder, inMessages]);
  useEffect(() => {
    if (inMessages) {
      finder.find(
        folded,
        conversations.map(({thread}) => thread),
      );
    }
  }, [finder, inMessages, folded, conversations]);

  const people = useMemo(() => {
    const matches = searchForName(folded);
    return (isSearch ? [...conversations, ...empty] : []).filter(({thread}) =>
      matches(fold(otherParty(thread, vault.userId).name)),
    );
  }, [isSearch, folded, conversations, empty, vault]);

  const messages = useObservable(finder.state);
  return {
    isSearch,
    inMessages,
    isLooking: inMessages && !(messages.isDone && messages.search === folded),
    people,
    messages,
  };
}
