import {Avatar} from '../../../components/Avatar';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {usePatient} from '../../../hooks/useThreads';

/** Whose record a screen belongs to. */
export function PatientLine({patientId}: {patientId: string}) {
  const name = usePatient(patientId).data?.patientName;

  return name ? (
    <Row gap={12}>
      <Avatar name={name} size={44} />
      <Column grow>
        <Text variant="heading">{name}</Text>
      </Column>
    </Row>
  ) : null;
}
