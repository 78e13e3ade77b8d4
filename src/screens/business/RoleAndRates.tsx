import { useTranslation } from 'react-i18next';
import { roles, type Role } from '@jobwren/domain/access/roles';
import { Inline, Surface } from '../../components/common';
import { ChipsField, MoneyField } from '../../components/form';
import type { Binding } from '../../hooks/forms';

export function RoleAndRates({
  field,
  role,
}: {
  field(name: 'role' | 'costRate' | 'chargeRate'): Binding;
  role: Role;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Surface>
        <ChipsField
          {...field('role')}
          label={t('business.role')}
          hint={t(`business.roleHints.${role}`)}
          options={roles.map(value => ({ value, label: t(`common.roles.${value}`) }))}
        />
      </Surface>
      <Surface title={t('business.rates')}>
        <Inline gap="md" top>
          <MoneyField
            grow
            {...field('costRate')}
            label={t('business.costRate')}
            hint={t('business.costRateHint')}
          />
          <MoneyField
            grow
            {...field('chargeRate')}
            label={t('business.chargeRate')}
            hint={t('business.chargeRateHint')}
          />
        </Inline>
      </Surface>
    </>
  );
}
