import { DUTY_RULES, buildDutyInputs } from '../../src/domain/calculators/dutyForm';
import { EXTRA_LESSON_RULES, buildExtraLessonInputs } from '../../src/domain/calculators/extraLessonForm';
import { TRAVEL_RULES, buildTravelInputs, toTravelInput } from '../../src/domain/calculators/travelForm';
import { FIRST_COEFFICIENT_MONTH, getCoefficientSet } from '../../src/domain/coefficients';
import { readFields } from '../../src/domain/fieldRules';
import { toKurus } from '../../src/domain/pay/arithmetic';
import { calculateDutyPay } from '../../src/domain/pay/dutyPay';
import { calculateExtraLessonPay } from '../../src/domain/pay/extraLessonPay';
import { calculateRaise } from '../../src/domain/pay/raise';
import { calculateTravelAllowance } from '../../src/domain/pay/travelAllowance';
import { getPayProfile } from '../../src/domain/profile';
import { addDays, getMonth, toLocalDate } from '../../src/utils/dates';
import { SAMPLE_PROFILES } from './profiles';

const OVERTIME_ENTRIES = [
    { daysAgo: 2, durationMinutes: 150, note: 'Ay sonu raporları' },
    { daysAgo: 5, durationMinutes: 70, note: null },
    { daysAgo: 8, durationMinutes: 180, note: 'Denetim hazırlığı' },
    { daysAgo: 27, durationMinutes: 240, note: 'Sayım' },
    { daysAgo: 34, durationMinutes: 120, note: null },
    { daysAgo: 62, durationMinutes: 300, note: null },
];

const SAMPLE_TYPES = {
    teacher: ['extraLesson', 'travel', 'raise'],
    health: ['duty', 'travel', 'raise'],
    police: ['travel', 'raise'],
    admin: ['raise', 'travel'],
};

const getCalculableMonth = date =>
    date < FIRST_COEFFICIENT_MONTH ? FIRST_COEFFICIENT_MONTH : getMonth(date);

const buildPaySample = ({ title, inputs, rules, calculatePay }) => ({
    title,
    inputs,
    amountKurus: calculatePay(readFields(rules, inputs).values, getCoefficientSet(inputs.month)).netKurus,
});

const buildSamples = (payProfile, month) => ({
    extraLesson: buildPaySample({
        title: 'Hafta sonu kurslu ay',
        inputs: { ...buildExtraLessonInputs(payProfile, month), dayHours: '60', dykEveningHours: '16' },
        rules: EXTRA_LESSON_RULES,
        calculatePay: calculateExtraLessonPay,
    }),
    duty: buildPaySample({
        title: 'Dört nöbet, iki icap',
        inputs: buildDutyInputs(payProfile, month, { dutyHours: 96, nightHours: 48, onCallHours: 32 }),
        rules: DUTY_RULES,
        calculatePay: calculateDutyPay,
    }),
    travel: buildPaySample({
        title: 'Antalya hizmet içi eğitim',
        inputs: {
            ...buildTravelInputs(payProfile, month),
            dayCount: '5',
            transportCost: '1.900',
            nightCount: '4',
            nightlyCost: '1.750',
        },
        rules: TRAVEL_RULES,
        calculatePay: (values, coefficientSet) =>
            calculateTravelAllowance(toTravelInput(values), coefficientSet),
    }),
    raise: {
        title: 'Ocak zammı',
        inputs: { currentNet: '72.500', raisePercent: '5', inflationPercent: '' },
        amountKurus: calculateRaise({ currentNetKurus: 72_500_00, raisePercent: 5 }).newNetKurus,
    },
});

const buildSavedCalculations = ({ profession, today, createId }) => {
    const payProfile = getPayProfile({
        profession,
        isContractStaff: false,
        isHighRiskUnit: false,
        ...SAMPLE_PROFILES[profession],
    });
    return SAMPLE_TYPES[profession].map((type, index) => {
        const date = addDays(today, -3 - index * 16);
        const { title, inputs, amountKurus } = buildSamples(payProfile, getCalculableMonth(date))[type];
        return {
            id: createId(),
            type,
            title,
            inputsJson: JSON.stringify(inputs),
            resultJson: JSON.stringify({ amountKurus }),
            createdAt: toLocalDate(date).toISOString(),
        };
    });
};

const buildOvertimeEntries = ({ today, createId }) =>
    OVERTIME_ENTRIES.map(({ daysAgo, ...entry }) => {
        const date = addDays(today, -daysAgo);
        const { dutyHourRates } = getCoefficientSet(getCalculableMonth(date));
        return { id: createId(), date, ...entry, hourlyRateKurus: toKurus(dutyHourRates.generalOvertime) };
    });

export const buildCalculatorTables = options => ({
    saved_calculations: buildSavedCalculations(options),
    overtime_entries: options.profession === 'teacher' ? [] : buildOvertimeEntries(options),
});
