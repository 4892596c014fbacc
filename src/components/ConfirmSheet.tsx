import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {describeFailure} from '../utils/toast';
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
  text,
  confirm,
  closeLabel,
  failure,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const {t} = useTranslation();

  return (
    <Sheet {...sheet}>
      {text ? <Text>{text}</Text> : null}
      {children}
      {failure ? (
        <Banner tone="danger" text={describeFailure(failure)} />
      ) : null}
      <Button {...confirm} />
      <Button
        variant="text"
        label={closeLabel ?? t('common.cancel')}
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
