import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {useTheme} from '../../../context/ThemeContext';
import type {useInboxSearch} from './useInboxSearch';

interface SearchFieldProps {
  value: string;
  onChangeText(typed: string): void;
  results: ReturnType<typeof useInboxSearch>;
  /** False while the phone is still learning of the account's threads. */
  hasAllThreads: boolean;
}

/** The inbox's search, and what it has and has not looked through. */
export function SearchField({
  results,
  hasAllThreads,
  ...field
}: SearchFieldProps) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const {isSearch, inMessages, isLooking, people, messages} = results;
  const {found, locked, isPartial} = messages;

  function describeCoverage() {
    if (!inMessages) {
      return t('inbox.search.namesOnly');
    }
    if (isLooking) {
      return t('inbox.search.looking');
    }
    return [
      t(`inbox.search.${isPartial || !hasAllThreads ? 'partial' : 'whole'}`),
      ...(locked > 0 ? [t('inbox.search.locked', {count: locked})] : []),
    ].join(' ');
  }

  return (
    <Column>
      <Row gap={4}>
        <Column grow>
          <TextField
            {...field}
            icon={Search}
            aria-label={t('inbox.search.label')}
            placeholder={t(`inbox.search.${isLargeText ? 'short' : 'label'}`)}
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
          />
        </Column>
        {field.value !== '' && (
          <IconButton
            icon={X}
            color="muted"
            label={t('patients.clearSearch')}
            onPress={() => field.onChangeText('')}
          />
        )}
      </Row>
      {isSearch && (
        <Text variant="caption" color="muted" role="status" aria-live="polite">
          {describeCoverage()}
        </Text>
      )}
      {isSearch && !isLooking && people.length + found.length === 0 && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('inbox.search.none')}
          text={t('inbox.search.noneText')}
        />
      )}
    </Column>
  );
}
