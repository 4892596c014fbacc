import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {describeFailure, showFailure} from '../utils/toast';
import {useLateFailure} from '../hooks/useLateFailure';
import {Banner} from './Banner';
import {Button, type ButtonProps} from './Button';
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
      onClose={confirm.busy ? () => setAside(true) : onClose}>
      {text ? <Text>{text}</Text> : null}
      {children}
      {failure && failure !== stale ? (
        <Banner tone="danger" text={describeFailure(failure)} />
      ) : null}
      <Button {...confirm} onPress={() => run(confirm.onPress)} />
      <Button
        variant="text"
        label={closeLabel ?? t('common.cancel')}
        disabled={confirm.busy}
        onPress={onClose}
      />
    </Sheet>
  );
}
