import {useNavigation} from '@react-navigation/native';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isStaff} from '../../domain/core/role';
import {useOptionalUser} from '../hooks/useUser';
import {AccountSummary} from './AccountSummary';
import {Avatar} from './Avatar';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';
import {useSignOut} from './useSignOut';

export function AccountMenu() {
  const {t} = useTranslation();
  const user = useOptionalUser();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [open, setOpen] = useState(false);
  const closeAnd = (next: () => unknown) => () => {
    setOpen(false);
    next();
  };

  if (!user || user.deletedAt) {
    return null;
  }
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.target}>
        <View role="img" aria-label={t('account.menu')}>
          <Avatar name={user.displayName} size={32} />
        </View>
      </Touchable>
      <Sheet
        visible={open}
        title={t('account.menu')}
        onClose={() => setOpen(false)}>
        <AccountSummary user={user} />
        <Button
          variant="outline"
          icon={Settings}
          label={t('settings.title')}
          onPress={closeAnd(() => navigation.navigate('Settings'))}
        />
        {!isStaff(user.role) && (
          <Button
            variant="outline"
            icon={CircleQuestion}
            label={t('help.title')}
            onPress={closeAnd(() => navigation.navigate('Help'))}
          />
        )}
        <Button
          variant="text"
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
