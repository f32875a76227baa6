import { SwitchRow } from '../../components/form/SwitchRow';
import { translate } from '../../locales/i18n';

export const ContractStaffRow = ({ form }) => (
    <SwitchRow
        {...form.getFieldProps('isContractStaff')}
        label={translate('profileFields.isContractStaff')}
        hint={translate('profileFields.isContractStaffHint')}
    />
);
