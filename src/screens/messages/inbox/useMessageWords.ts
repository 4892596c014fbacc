import {useFileWords} from '../../../hooks/useFileWords';
import type {MessageContent} from '../../../services/messages/keptMessages';

/** Gives what a message says, or what it carries. */
export function useMessageWords() {
  const words = useFileWords();

  return ({file, text}: MessageContent): string =>
    [file && words.preview(file), text].filter(Boolean).join(' · ');
}
