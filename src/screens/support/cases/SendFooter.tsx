import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {describeFailure} from '../../../utils/toast';

interface SendFooterProps {
  /** What was left out, which may be far up the form. */
  missing?: string;
  failure: unknown;
  busy: boolean;
  /** Nothing is expected of the person. */
  quiet?: boolean;
  onSend(): unknown;
}

export function SendFooter({
  missing,
  failure,
  busy,
  quiet,
  onSend,
}: SendFooterProps) {
  const {t} = useTranslation();
  const problem =
    missing ??
    (failure ? `${describeFailure(failure)} ${t('help.form.kept')}` : null);

  return (
    <>
      {problem ? <Banner tone="danger" text={problem} /> : null}
      <Button
        variant={quiet ? 'outline' : 'primary'}
        icon={Send}
        label={t('help.form.send')}
        busy={busy}
        onPress={onSend}
      />
    </>
  );
}
