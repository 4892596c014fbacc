import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {describeFailure, showFailure} from '../utils/toast';
import {useLateFailure} from '../hooks/useLateFailure';
import {Banner} from './Banner';
import {Button, type ButtonProps} from './Button';
import {RevealedAtEachTry, TriesContext} from './Revealed';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  text?: string;
  confirm: ButtonProps;
  closeLabel?: string;
  /** Why the last try failed. */
  failure?: unknown;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  text,
  confirm,
  closeLabel,
  failure,
  onClose,
  children,
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  const run = useLateFailure();
  const [tries, setTries] = useState(0);
  // The keyboard leaves room for one button, and the sheet has its own way to close.
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  // A failure from before it was closed is not shown again on reopening.
  const [stale, setStale] = useState<unknown>();
  if (!visible && failure !== stale) {
    setStale(failure);
  }
  // Closed while its action is under way, it keeps waiting out of sight, so that a failure is still told.
  const [aside, setAside] = useState(false);
  const settle = useEffectEvent(() => {
    if (failure) {
      showFailure(failure);
    }
    setAside(false);
    onClose();
  });
  useEffect(() => {
    if (aside && !confirm.busy) {
      settle();
    }
  }, [aside, confirm.busy]);

  return (
    <Sheet
      visible={visible && !aside}
      title={title}
      onClose={confirm.busy ? () => setAside(true) : onClose}
      footer={
        <>
          <Button
            {...confirm}
            onPress={() => {
              setTries(tries + 1);
              return run(confirm.onPress);
            }}
          />
          {!isTyping && (
            <Button
              variant="text"
              label={closeLabel ?? t('common.cancel')}
              disabled={confirm.busy}
              onPress={onClose}
            />
          )}
        </>
      }>
      <TriesContext value={tries}>
        {text ? <Text>{text}</Text> : null}
        {children}
        {failure && failure !== stale ? (
          <RevealedAtEachTry>
            <Banner tone="danger" text={describeFailure(failure)} />
          </RevealedAtEachTry>
        ) : null}
      </TriesContext>
    </Sheet>
  );
}
