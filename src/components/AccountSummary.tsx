import type {User} from '../../domain/account/user';
import {Avatar} from './Avatar';
import {Column, Row} from './Layout';
import {Text} from './Text';

export function AccountSummary({
  user,
}: {
  user: Pick<User, 'displayName' | 'email'>;
}) {
  return (
    <Row gap={12}>
      <Avatar name={user.displayName} size={48} />
      <Column grow gap={0}>
        <Text variant="strong">{user.displayName}</Text>
        <Text variant="small" color="muted">
          {user.email}
        </Text>
      </Column>
    </Row>
  );
}
