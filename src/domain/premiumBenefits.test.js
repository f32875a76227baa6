import { listBenefits } from './premiumBenefits';

test.each([
    ['savedCalculations', 'calculations'],
    ['salaryHistory', 'salary'],
    ['salaryChart', 'salary'],
    ['salaryCsv', 'salary'],
    ['shiftPatterns', 'shifts'],
    ['calendarPdf', 'shifts'],
    ['petitionTemplates', 'petitions'],
    ['petitionPdf', 'petitions'],
    ['petitionDrafts', 'petitions'],
])('leads with the benefit that contains %s', (feature, expectedBenefit) => {
    expect(listBenefits(feature)[0]).toBe(expectedBenefit);
});

test('keeps the other benefits in their order', () => {
    expect(listBenefits('salaryCsv')).toEqual(['salary', 'petitions', 'shifts', 'calculations']);
});

test('lists every benefit when no feature was attempted', () => {
    expect(listBenefits()).toEqual(['petitions', 'shifts', 'salary', 'calculations']);
});
