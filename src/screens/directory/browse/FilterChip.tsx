import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {OptionSheet, type Options} from '../../../components/OptionSheet';

/** A filter that shows its name while it is off, and its choice while it is on. */
export function FilterChip<Value>({
  title,
  options,
  ...choice
}: Options<Value | undefined> & {title: string}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === choice.value);

  return (
    <>
      <Chip
        role="button"
        opens
        label={chosen?.label ?? title}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={title}
          options={[
            {value: undefined, label: t('directory.browse.any')},
            ...options,
          ]}
          onClose={() => setOpen(false)}
          {...choice}
        />
      )}
    </>
  );
}
