import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ELSEWHERE} from '../../../../domain/core/places';
import {typedText} from '../../../../domain/core/text';
import {NOBODY} from '../../../../domain/safety/plan';
import {ADDRESS_MAX} from '../../../../domain/safety/sharing';
import {isOpen, type Thread} from '../../../../domain/messages/thread';
import {Section} from '../../../components/Section';
import {SelectField} from '../../../components/SelectField';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import type {ScreenProps} from '../../../types/routes';
import {useCountryOptions} from '../../../hooks/useCountryOptions';
import {useLengthLimit} from '../../../hooks/useLengthLimit';
import {useNow} from '../../../hooks/useNow';
import {useHomeCountry} from '../../../hooks/useHomeCountry';
import {PersonFields} from '../plan/PersonFields';
import {usePersonReader} from '../plan/usePersonReader';
import {EditorScreen} from '../../sealing/items/EditorScreen';
import {useEditorOf} from '../../sealing/items/useEditor';
import {WithThread} from '../../sealing/items/WithThread';
import {PlanPeople} from './PlanPeople';
import {useShared} from './useShared';

function DetailsEditor({thread, draftId}: {thread: Thread; draftId?: string}) {
  const {t} = useTranslation();
  const now = useNow();
  const countries = useCountryOptions();
  const {list, item} = useShared('emergencyDetails', thread);
  const fields = {
    country: useHomeCountry(),
    address: '',
    ...item?.content,
    contact: item?.content?.contact ?? NOBODY,
  };
  const editor = useEditorOf(
    list,
    {items: item ? [item] : [], fields},
    {itemId: thread.id, draftId},
  );
  const {country, address, contact} = editor.fields;
  const {counter, error} = useLengthLimit(address, ADDRESS_MAX);
  const reading = usePersonReader({place: country})(contact);
  const problem = [
    !isOpen(thread) && t('sharing.closed'),
    error,
    reading.nameError,
    reading.numberError,
  ].find(Boolean);

  return (
    <EditorScreen
      // A share keeps no second version: the latest save replaces it.
      editor={{...editor, outdated: false}}
      words="sharing.emergencyDetails"
      saveLabel={t('sharing.editor.share')}
      content={{
        country,
        address: typedText().parse(address),
        contact: reading.person,
      }}
      at={now}
      problem={problem || undefined}>
      {tried => (
        <>
          <Text>{t('sharing.editor.intro', {name: thread.therapistName})}</Text>
          <Section title={t('sharing.editor.place')}>
            <SelectField
              label={t('sharing.editor.country')}
              options={countries.anywhere}
              value={country}
              onChange={next => editor.change({country: next})}
            />
            <TextField
              multiline
              label={t('sharing.editor.address')}
              hint={
                counter ??
                t(
                  `sharing.editor.${country === ELSEWHERE ? 'addressAbroad' : 'addressHint'}`,
                )
              }
              error={error}
              value={address}
              onChangeText={text => editor.change({address: text})}
              style={styles.address}
            />
          </Section>
          <Section title={t('sharing.editor.contact')}>
            <Text variant="small" color="muted">
              {t('sharing.editor.contactHint')}
            </Text>
            <PlanPeople
              number={reading.number}
              onPick={person => editor.change({contact: person})}
            />
            <PersonFields
              typed={contact}
              reading={reading}
              tried={tried}
              onChange={typed => editor.change({contact: typed})}
            />
          </Section>
        </>
      )}
    </EditorScreen>
  );
}

export function EmergencyDetailsScreen({
  route,
}: ScreenProps<'EmergencyDetails'>) {
  const {t} = useTranslation();

  return (
    <WithThread
      toRead
      threadId={route.params.threadId}
      title={t('sharing.emergencyDetails.title')}>
      {thread => (
        <DetailsEditor thread={thread} draftId={route.params.draftId} />
      )}
    </WithThread>
  );
}

const styles = StyleSheet.create({address: {minHeight: 94}});
