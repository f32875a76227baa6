import { memo } from 'react';
import { getCoefficientSet } from '../../domain/coefficients';
import { formatPeriodName } from './periodNames';
import { SourcesFootnote } from './SourcesFootnote';

/** Names the periods whose values feed the result for `month`. It renders nothing before the first period. */
export const PeriodFootnote = memo(({ month, valueGroups, note }) => {
    const coefficientSet = getCoefficientSet(month);
    if (!coefficientSet) {
        return null;
    }
    // Every result uses the tax values, so the footnote names only the groups that set its rates.
    const rateGroups = valueGroups.filter(group => group !== 'tax');
    const basis = rateGroups.map(group => formatPeriodName(group, coefficientSet)).join(', ');
    return <SourcesFootnote basis={basis} valueGroup={rateGroups[0]} note={note} />;
});
