import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchForName} from '../../domain/core/search';
import {fold} from '../../domain/core/text';
import {Choice} from './Choice';
import {Column} from './Layout';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {TextField} from './TextField';

export interface Options<Value> {
  options: {value: Value; label: string; description?: string}[];
  value: NoInfer<Value> | undefined;
  onChange(value: Value): void;
}

const SEARCHABLE_FROM = 16;

/** A list to pick one from, open for as long as it is mounted. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Options<Value> & {title: string; onClose(): void}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const matches = searchForName(search);
  const shown = options.filter(option => matches(fold(option.label)));

  return (
    <Sheet visible title={title} onClose={onClose}>
      {options.length >= SEARCHABLE_FROM && (
        <TextField
          icon={Search}
          placeholder={t('common.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Column role="radiogroup" aria-label={title}>
        {shown.map(option => (
          <Choice
            key={option.label}
            role="radio"
            label={option.label}
            description={option.description}
            selected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
      {shown.length === 0 && (
        <Text color="muted" centered>
          {t('common.noResults')}
        </Text>
      )}
    </Sheet>
  );
}
