import { ROLES } from '@feria/domain/accounts';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../components/form/ChipsField';

const RolesField = () => {
  const { t } = useTranslation();
  return (
    <ChipsField
      name="roles"
      label={t('account.fields.roles')}
      hint={t('account.fields.rolesHint')}
      options={ROLES.map(value => ({
        value,
        label: t(`account.roles.${value}`),
      }))}
    />
  );
};

export default RolesField;
