import { useNavigation } from '@react-navigation/native';
import { InlineAlert } from '../../../components/InlineAlert';
import { ListSection } from '../../../components/ListSection';
import { ROUTES } from '../../../config/routes';
import { OVERTIME_RULES } from '../../../domain/calculators/overtimeForm';
import { useCalculatorForm } from '../../../hooks/calculators/useCalculatorForm';
import { translate } from '../../../locales/i18n';
import { formatMonth } from '../../../utils/dateFormat';
import { OvertimeEntryRows } from './OvertimeEntryRows';
import { OvertimeLayout } from './OvertimeLayout';

/** A reopened overtime calculation. It neither follows nor changes the logged entries. */
export const OvertimeSnapshot = () => {
    const navigation = useNavigation();
    const form = useCalculatorForm({ rules: OVERTIME_RULES });
    const { month, entries } = form.inputs;
    const notice = (
        <InlineAlert
            tone="accent"
            icon="bookmark-outline"
            title={translate('calculators.overtime.snapshotTitle', { month: formatMonth(month) })}
            message={translate('calculators.overtime.snapshotMessage')}
            onPress={() => navigation.push(ROUTES.OVERTIME_CALCULATOR, { month })}
        />
    );

    return (
        <OvertimeLayout
            form={form}
            rateProps={form.getFieldProps('hourlyRate')}
            month={month}
            entries={entries}
            notice={notice}
        >
            <ListSection title={translate('calculators.overtime.entriesTitle')}>
                <OvertimeEntryRows entries={entries} />
            </ListSection>
        </OvertimeLayout>
    );
};
