import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { NumberRow } from '../../../components/form/NumberRow';
import { ListSection } from '../../../components/ListSection';
import { INFLATION_RULES } from '../../../domain/calculators/raiseForm';
import { calculateInflationDifference } from '../../../domain/pay/raise';
import { useForm } from '../../../hooks/useForm';
import { formatMonth } from '../../../utils/dateFormat';
import { formatNumber, formatPercent } from '../../../utils/numberFormat';

const InflationForm = ({ previousRaise, onApply }) => {
    const { t } = useTranslation();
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
        label: t(`calculators.raise.cpi.${field}`),
    });

    return (
        <>
            <ListSection>
                <NumberRow {...getRowProps('cpiPercent')} hint={t('calculators.raise.cpi.cpiHint')} />
                <NumberRow
                    {...getRowProps('previousRaisePercent')}
                    hint={
                        isPrefilled &&
                        t('calculators.raise.cpi.previousRaiseHint', {
                            month: formatMonth(previousRaise.month),
                        })
                    }
                />
                <AmountGroup>
                    <AmountLine
                        emphasis="total"
                        label={t('calculators.raise.inflationPercent')}
                        value={form.values ? formatPercent(difference) : '—'}
                    />
                </AmountGroup>
            </ListSection>
            <Button
                label={t('calculators.raise.cpi.apply')}
                onPress={() => form.submit(() => onApply(formatNumber(difference)))}
            />
        </>
    );
};

/** Derives the inflation difference from six-month CPI. onApply receives it as the text of a field. */
export const InflationSheet = ({ isVisible, previousRaise, onApply, onClose }) => {
    const { t } = useTranslation();
    const handleApply = text => {
        onApply(text);
        onClose();
    };
    return (
        <BottomSheet
            isVisible={isVisible}
            title={t('calculators.raise.cpi.title')}
            subtitle={t('calculators.raise.cpi.subtitle')}
            onClose={onClose}
        >
            <InflationForm previousRaise={previousRaise} onApply={handleApply} />
        </BottomSheet>
    );
};
