import {useTranslation} from 'react-i18next';
import {Choice} from './Choice';
import {Field} from './Field';
import {Column} from './Layout';

interface ReasonFieldProps<Reason> {
  reasons: readonly Reason[];
  labelOf(reason: Reason): string;
  value: Reason | undefined;
  onChange(reason: NoInfer<Reason>): void;
  /** Sending was tried, so a missing reason is pointed out. */
  tried: boolean;
  hint?: string;
}

/** Why something is being reported. */
export function ReasonField<Reason extends string>({
  reasons,
  labelOf,
  value,
  onChange,
  tried,
  hint,
}: ReasonFieldProps<Reason>) {
  const {t} = useTranslation();

  return (
    <Field
      hint={hint}
      error={tried && !value ? t('reports.reasonMissing') : undefined}>
      <Column role="radiogroup" aria-label={t('review.reason')}>
        {reasons.map(reason => (
          <Choice
            key={reason}
            role="radio"
            label={labelOf(reason)}
            selected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Column>
    </Field>
  );
}
