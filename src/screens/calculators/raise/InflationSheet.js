import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { NumberRow } from '../../../components/form/NumberRow';
import { ListSection } from '../../../components/ListSection';
import { INFLATION_RULES } from '../../../domain/calculators/raiseForm';
import { calculateInflationDifference } from '../../../domain/pay/raise';
import { useForm } from '../../../hooks/useForm';
import { translate } from '../../../locales/i18n';
import { formatMonth } from '../../../utils/dateFormat';
import { formatNumber, formatPercent } from '../../../utils/numberFormat';

const InflationForm = ({ previousRaise, onApply }) => {
    const previousRaiseText = previousRaise ? formatNumber(previousRaise.percent) : '';
    const form = useForm({
        rules: INFLATION_RULES,
        initialInputs: { cpiPercent: '', previousRaisePercent: previousRaiseText },
    });
    const difference = form.values && calculateInflationDifference(form.values);
    const isPrefilled = Boolean(previousRaise) && form.inputs.previousRaisePercent === previousRaiseText;

    const getRowProps = field => ({
        ...form.getFieldProps(field),
        kind: 'percent',
        label: translate(`calculators.raise.cpi.${field}`),
    });

    return (
        <>
            <ListSection>
                <NumberRow {...getRowProps('cpiPercent')} hint={translate('calculators.raise.cpi.cpiHint')} />
                <NumberRow
                    {...getRowProps('previousRaisePercent')}
                    hint={
                        isPrefilled &&
                        translate('calculators.raise.cpi.previousRaiseHint', {
                            month: formatMonth(previousRaise.month),
                        })
                    }
                />
                <AmountGroup>
                    <AmountLine
                        emphasis="total"
                        label={translate('calculators.raise.inflationPercent')}
                        value={form.values ? formatPercent(difference) : '—'}
                    />
                </AmountGroup>
            </ListSection>
            <Button
                label={translate('calculators.raise.cpi.apply')}
                onPress={() => form.submit(() => onApply(formatNumber(difference)))}
            />
        </>
    );
};

/** Derives the inflation difference from six-month CPI. onApply receives it as the text of a field. */
export const InflationSheet = ({ isVisible, previousRaise, onApply, onClose }) => {
    const handleApply = text => {
        onApply(text);
        onClose();
    };
    return (
        <BottomSheet
            isVisible={isVisible}
            title={translate('calculators.raise.cpi.title')}
            subtitle={translate('calculators.raise.cpi.subtitle')}
            onClose={onClose}
        >
            <InflationForm previousRaise={previousRaise} onApply={handleApply} />
        </BottomSheet>
    );
};
