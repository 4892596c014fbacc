import {StackActions, useNavigation} from '@react-navigation/native';
import type {CaseRow} from '../../../../domain/support/desk/caseFile';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';
import {CaseListRow} from './CaseListRow';

interface CaseListProps {
  title: string;
  /** What to say when there are none. */
  none: string;
  rows: CaseRow[];
}

/** The cases of a person or a session. */
export function CaseList({title, none, rows}: CaseListProps) {
  const navigation = useNavigation();
  const now = useNow();

  return (
    <Section title={title}>
      {rows.length === 0 ? (
        <Text color="muted">{none}</Text>
      ) : (
        <RowGroup>
          {rows.map(row => (
            <CaseListRow
              key={row.id}
              row={row}
              now={now}
              onPress={() =>
                navigation.dispatch(
                  StackActions.push('DeskCase', {caseId: row.id}),
                )
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
