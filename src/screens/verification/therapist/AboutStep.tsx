import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {GENDERS} from '../../../../domain/directory/listing';
import {BIO_MAX} from '../../../../domain/verification/form';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {Column, Row} from '../../../components/Layout';
import {SelectField} from '../../../components/SelectField';
import {TextField} from '../../../components/TextField';
import {usePickPhotoMutation} from '../../../store/verification';
import {describeFailure} from '../../../utils/toast';
import {ParagraphField} from './ParagraphField';
import type {StepProps} from './steps';

export function AboutStep({control}: StepProps) {
  const {t} = useTranslation();
  const [pickPhoto, picking] = usePickPhotoMutation();
  const photo = useController({control, name: 'photo'}).field;
  const name = useController({control, name: 'name'});
  const since = useController({control, name: 'practisingSince'});
  const gender = useController({control, name: 'gender'}).field;

  const choosePhoto = async () => {
    const {data} = await pickPhoto({
      title: t('profile.about.crop'),
      choose: t('common.choose'),
      cancel: t('common.cancel'),
    });
    if (data) {
      photo.onChange(data);
    }
  };

  return (
    <>
      <Field error={picking.error && describeFailure(picking.error)}>
        <Row gap={16}>
          <Avatar name={name.field.value} photo={photo.value} size={96} />
          <Column grow gap={0}>
            <Button
              variant="outline"
              label={t(
                photo.value
                  ? 'profile.about.changePhoto'
                  : 'profile.about.addPhoto',
              )}
              onPress={choosePhoto}
            />
            {photo.value !== null && (
              <Button
                variant="text"
                label={t('profile.about.removePhoto')}
                onPress={() => photo.onChange(null)}
              />
            )}
          </Column>
        </Row>
      </Field>
      <TextField
        label={t('profile.about.name')}
        hint={t('profile.about.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <ParagraphField
        control={control}
        name="bio"
        most={BIO_MAX}
        label={t('profile.about.bio')}
        placeholder={t('profile.about.bioPrompt')}
      />
      <TextField
        label={t('background.since')}
        hint={t('background.sinceHint')}
        inputMode="numeric"
        value={since.field.value}
        onChangeText={since.field.onChange}
        error={since.fieldState.error?.message}
      />
      <SelectField
        label={t('profile.about.gender')}
        hint={t('profile.about.genderHint')}
        options={[...GENDERS, null].map(value => ({
          value,
          label: t(
            value ? `labels.genders.${value}` : 'profile.about.noGender',
          ),
        }))}
        value={gender.value}
        onChange={gender.onChange}
      />
    </>
  );
}
