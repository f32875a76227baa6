import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/form/SwitchRow';

export const ContractStaffRow = ({ form }) => {
    const { t } = useTranslation();
    return (
        <SwitchRow
            {...form.getFieldProps('isContractStaff')}
            label={t('profileFields.isContractStaff')}
            hint={t('profileFields.isContractStaffHint')}
        />
    );
};
