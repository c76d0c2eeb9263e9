import { validateProfile } from '@feria/domain/accounts';
import { formatPhone } from '@feria/domain/phones';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import DraftNotice from '../../components/form/DraftNotice';
import PhotosField from '../../components/form/PhotosField';
import ProvinceField from '../../components/form/ProvinceField';
import TextField from '../../components/form/TextField';
import UploadProgress from '../../components/form/UploadProgress';
import { useForm } from '../../hooks/useForm';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useUser } from '../../hooks/useUser';
import { useEditAccountMutation } from '../../store/account';
import { settingsChanged } from '../../store/settings';
import AccountForm from './AccountForm';
import RolesField from './RolesField';
import { useFinish } from './useFinish';

const valuesOf = user => ({
  photos: user.avatarUrl ? [{ url: user.avatarUrl }] : [],
  displayName: user.displayName,
  province: user.province ?? '',
  phone: user.phone ? formatPhone(user.phone) : '',
  roles: user.roles,
});

// The form calls the avatar `photos`, as PhotosField and usePhotoUploads expect.
const withPhotoError = error =>
  Promise.reject(
    error.fields?.avatarUrl
      ? { ...error, fields: { photos: error.fields.avatarUrl } }
      : error,
  );

const EditProfileScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useUser();
  const finish = useFinish();
  const [editAccount] = useEditAccountMutation();
  const { progress, withPhotos } = usePhotoUploads();

  const form = useForm({
    draftKey: 'profile',
    initialValues: valuesOf(user),
    validate: validateProfile,
    onSubmit: async ({ photos, ...changes }) => {
      const { province } = await withPhotos(form, ([avatarUrl = null]) =>
        // Naming the photo reloads every list that may show it.
        editAccount({
          ...changes,
          ...(avatarUrl !== user.avatarUrl && { avatarUrl }),
        })
          .unwrap()
          .catch(withPhotoError),
      );
      if (province && province !== user.province)
        dispatch(settingsChanged({ province }));
      finish(t('account.edit.saved'));
    },
  });

  return (
    <AccountForm
      isLong
      form={form}
      title={t('account.edit.title')}
      submit={{ label: t('common.save') }}
      above={<DraftNotice />}
    >
      <PhotosField limit={1} label={t('account.fields.photo')} />
      <UploadProgress progress={progress} />
      <TextField
        name="displayName"
        label={t('account.fields.displayName')}
        hint={t('account.fields.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ProvinceField name="province" optional />
      <TextField
        name="phone"
        optional
        label={t('account.fields.phone')}
        hint={t('account.fields.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <RolesField />
    </AccountForm>
  );
};

export default EditProfileScreen;
