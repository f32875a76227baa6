import { useMemo, useState } from 'react';
import { ListSection } from '../../components/ListSection';
import { MonthPickerSheet } from '../../components/MonthPickerSheet';
import { translate } from '../../locales/i18n';
import { formatMonth } from '../../utils/dateFormat';

/** A ListSection whose header shows the `month` input of `form` and opens its picker. */
export const MonthSection = ({ form, ...sectionProps }) => {
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    const { value: month, onChange } = form.getFieldProps('month');
    const action = useMemo(
        () => ({
            label: formatMonth(month),
            'aria-label': translate('calculators.changeMonth', { month: formatMonth(month) }),
            icon: 'chevron-down',
            onPress: () => setIsPickerVisible(true),
        }),
        [month],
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
