import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../../components/ListSection';
import { MonthPickerSheet } from '../../components/MonthPickerSheet';
import { formatMonth } from '../../utils/dateFormat';

/** A ListSection whose header shows the `month` input of `form` and opens its picker. */
export const MonthSection = ({ form, ...sectionProps }) => {
    const { t } = useTranslation();
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    const { value: month, onChange } = form.getFieldProps('month');
    const action = useMemo(
        () => ({
            label: formatMonth(month),
            'aria-label': t('calculators.changeMonth', { month: formatMonth(month) }),
            icon: 'chevron-down',
            onPress: () => setIsPickerVisible(true),
        }),
        [month, t],
    );
    return (
        <>
            <ListSection action={action} {...sectionProps} />
            <MonthPickerSheet
                isVisible={isPickerVisible}
                month={month}
                onSelect={onChange}
                onClose={() => setIsPickerVisible(false)}
            />
        </>
    );
};
