import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/TodayContext';
import { FIRST_COEFFICIENT_MONTH, getCoefficientSet } from '../../domain/coefficients';
import { toKurus, toPercent } from '../../domain/pay/arithmetic';
import { getMonth } from '../../utils/dates';
import { formatMoneyInput, formatPercent } from '../../utils/numberFormat';
import { FieldFrame } from './FieldFrame';
import { SegmentedControl } from './SegmentedControl';

const formatLimit = limit => limit && `₺${formatMoneyInput(toKurus(limit))}`;

const getHintKey = (lowerLimit, upperLimit) => {
    if (!lowerLimit) {
        return 'lowest';
    }
    return upperLimit ? 'middle' : 'highest';
};

/** Picks the income tax bracket, 1 to 5, and shows its limits in `month`, which defaults to the current month. */
export const TaxBracketControl = memo(({ month, value, onChange }) => {
    const { t } = useTranslation();
    const today = useToday();
    const coefficientSet = getCoefficientSet(month ?? getMonth(today));
    const { taxBrackets } = coefficientSet ?? getCoefficientSet(FIRST_COEFFICIENT_MONTH);
    const label = t('profileFields.taxBracket');
    const options = taxBrackets.map(({ rate }, index) => ({
        value: index + 1,
        label: formatPercent(toPercent(rate)),
    }));
    const lowerLimit = formatLimit(taxBrackets[value - 2]?.limit);
    const upperLimit = formatLimit(taxBrackets[value - 1].limit);
    const hint = t(`calculators.taxBracketHints.${getHintKey(lowerLimit, upperLimit)}`, {
        lowerLimit,
        upperLimit,
    });

    return (
        <FieldFrame label={label} hint={coefficientSet && hint}>
            <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
        </FieldFrame>
    );
});
