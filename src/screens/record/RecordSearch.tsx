import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {TextField} from '../../components/TextField';
import {useOnline} from '../../hooks/useOnline';
import {useRecord} from '../../hooks/useRecord';

interface RecordSearchProps {
  patientId: string;
  value: string;
  onChangeText(typed: string): void;
  autoFocus?: boolean;
  /** How many rows the search has, while there is one. */
  found?: number;
}

/** Stands above a record's rows: the search field, or why there are none. */
export function RecordSearch({patientId, found, ...field}: RecordSearchProps) {
  const {t} = useTranslation();
  const online = useOnline();
  const {query, isOpening, awaitsMore} = useRecord(patientId);
  const isLooking = isOpening || (awaitsMore && online);
  const status = isLooking
    ? t('record.searching')
    : t('record.found', {count: found});

  return (
    <Loaded
      query={query}
      empty={
        <EmptyState
          icon={NotebookPen}
          title={t('record.none')}
          text={t('record.private')}
        />
      }>
      {() => (
        <>
          <TextField
            {...field}
            icon={Search}
            placeholder={t('record.search')}
            hint={found === undefined ? undefined : status}
            autoCorrect={false}
          />
          {found === 0 && !isLooking && (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('record.noMatch')}
              text={t('record.noMatchText')}>
              <Button
                variant="outline"
                label={t('patients.clearSearch')}
                onPress={() => field.onChangeText('')}
              />
            </EmptyState>
          )}
        </>
      )}
    </Loaded>
  );
}
