import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOptionalUser} from '../store/store';
import {useLanguage} from '../utils/useLanguage';
import {Avatar} from './Avatar';
import {Button} from './Button';
import {Column, Row} from './Layout';
import {SelectField} from './SelectField';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useSignOut} from './useSignOut';

export function AccountMenu() {
  const {t} = useTranslation();
  const user = useOptionalUser();
  const language = useLanguage();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [open, setOpen] = useState(false);
  const closeAnd = (next: () => unknown) => () => {
    setOpen(false);
    next();
  };

  if (!user) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={t('account.menu')}
        onPress={() => setOpen(true)}
        style={styles.target}>
        <Avatar name={user.displayName} size={32} />
      </Touchable>
      <Sheet
        visible={open}
        title={t('account.menu')}
        onClose={() => setOpen(false)}>
        <Row gap={12}>
          <Avatar name={user.displayName} size={48} />
          <Column grow gap={0}>
            <Text variant="strong">{user.displayName}</Text>
            <Text variant="small" color="muted">
              {user.email}
            </Text>
          </Column>
        </Row>
        <SelectField label={t('account.language')} {...language} />
        {user.role !== 'verifier' && (
          <Button
            variant="outline"
            icon={KeyRound}
            label={t('keys.title')}
            onPress={closeAnd(() => navigation.navigate('RecoveryCode'))}
          />
        )}
        <Button
          variant="danger"
          icon={LogOut}
          label={t('account.signOut')}
          onPress={closeAnd(signOut.start)}
        />
      </Sheet>
      {signOut.sheet}
    </>
  );
}

const styles = StyleSheet.create({target: {padding: 6}});
