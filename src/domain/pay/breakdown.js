import { sumBy } from '../../utils/collections';
import { applyRate, toPercent } from './arithmetic';

/** The deductions that each kind of earning bears in addition to stamp tax, which applies to all. */
export const DEDUCTION_RULES = {
    lesson: { hasIncomeTax: true, hasSocialSecurity: true },
    healthDuty: { hasIncomeTax: false, hasSocialSecurity: true },
    generalOvertime: { hasIncomeTax: true, hasSocialSecurity: false },
    travel: { hasIncomeTax: false, hasSocialSecurity: false },
};

const sumLines = lines => sumBy(lines, line => line.amountKurus);

const sumParts = parts => sumLines(parts.flatMap(part => part.lines));

const buildDeduction = (key, baseKurus, rate) => ({
    key,
    percent: toPercent(rate),
    amountKurus: applyRate(baseKurus, rate),
});

const listDeductions = (parts, { taxBracket = 1, isContractStaff = false }, coefficientSet) => {
    const { socialSecurityRate, stampTaxRate, taxBrackets } = coefficientSet;
    const insuredParts = parts.filter(part => isContractStaff && part.hasSocialSecurity);
    const taxedParts = parts.filter(part => part.hasIncomeTax);
    // Social security lowers the income tax base only where it is paid on taxed earnings.
    const deductibleKurus = applyRate(
        sumParts(insuredParts.filter(part => part.hasIncomeTax)),
        socialSecurityRate,
    );
    return [
        buildDeduction('socialSecurity', sumParts(insuredParts), socialSecurityRate),
        buildDeduction('incomeTax', sumParts(taxedParts) - deductibleKurus, taxBrackets[taxBracket - 1].rate),
        buildDeduction('stampTax', sumParts(parts), stampTaxRate),
    ].filter(deduction => deduction.amountKurus > 0);
};

/**
 * Returns { earnings, deductions, grossKurus, netKurus } for `parts`, each a DEDUCTION_RULES value with its `lines`.
 * A line is { key, amountKurus } with its `hours`, `count` or `percent`. Deductions are positive amounts.
 */
export const buildBreakdown = (parts, taxpayer, coefficientSet) => {
    const deductions = listDeductions(parts, taxpayer, coefficientSet);
    const grossKurus = sumParts(parts);
    return {
        earnings: parts.flatMap(part => part.lines),
        deductions,
        grossKurus,
        netKurus: grossKurus - sumLines(deductions),
    };
};
