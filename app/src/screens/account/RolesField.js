import { ROLES } from '@feria/domain/accounts';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../components/form/ChipsField';

export const ROLE_ICONS = {
  producer: 'leaf-outline',
  buyer: 'basket-outline',
  worker: 'people-outline',
};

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
        icon: ROLE_ICONS[value],
      }))}
    />
  );
};

export default RolesField;
