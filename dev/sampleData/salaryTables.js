import { getSignedKurus } from '../../src/domain/salary/salaryItems';
import { isUsualRaiseMonth } from '../../src/domain/salary/salaryHistory';
import { sumBy } from '../../src/utils/collections';
import { addMonths, getMonth } from '../../src/utils/dates';

const MONTH_COUNT = 14;
const RAISE_FACTOR = 1.11;
// Scales the items that vary, from month to month.
const VARIATIONS = [1, 0.92, 1.1, 1.04, 0.86, 1.15, 0.97];

const UNION_DUES = { kind: 'deduction', label: 'Sendika aidatı', amountKurus: 318_40 };
const PRIVATE_PENSION = { kind: 'deduction', label: 'Bireysel emeklilik', amountKurus: 1_040_00 };

// Made-up pay in the oldest month.
const STARTING_PAY = {
    teacher: {
        baseKurus: 52_480_35,
        items: [
            { kind: 'extraLesson', label: 'Hafta içi', amountKurus: 8_260_00, isVariable: true },
            { kind: 'extraLesson', label: 'Hafta sonu DYK', amountKurus: 3_940_00, isVariable: true },
            { kind: 'duty', label: 'Okul nöbeti', amountKurus: 1_650_00, isVariable: true },
            UNION_DUES,
        ],
    },
    health: {
        baseKurus: 51_120_80,
        items: [
            { kind: 'duty', label: null, amountKurus: 9_850_00, isVariable: true },
            { kind: 'revolvingFund', label: 'Teşvik ödemesi', amountKurus: 4_300_00, isVariable: true },
            UNION_DUES,
            PRIVATE_PENSION,
        ],
    },
    police: {
        baseKurus: 61_340_10,
        items: [
            { kind: 'other', label: 'Görev yolluğu', amountKurus: 2_580_00, isVariable: true },
            { kind: 'deduction', label: 'Sandık aidatı', amountKurus: 2_210_00 },
        ],
    },
    admin: {
        baseKurus: 48_905_60,
        items: [{ kind: 'other', label: 'Fazla mesai', amountKurus: 620_00, isVariable: true }, UNION_DUES],
    },
};

export const buildSalaryTables = ({ profession, today, createId }) => {
    const { baseKurus, items } = STARTING_PAY[profession];
    const tables = { salary_months: [], salary_items: [] };
    let payFactor = 1;

    for (let index = 0; index < MONTH_COUNT; index += 1) {
        const month = addMonths(getMonth(today), index - MONTH_COUNT);
        const monthId = createId();
        const isRaiseMonth = isUsualRaiseMonth(month);
        payFactor *= isRaiseMonth ? RAISE_FACTOR : 1;
        const variation = VARIATIONS[index % VARIATIONS.length];

        const itemRows = items.map(({ kind, label, amountKurus, isVariable }, sortIndex) => ({
            id: createId(),
            monthId,
            kind,
            label,
            amountKurus: Math.round(amountKurus * payFactor * (isVariable ? variation : 1)),
            sortIndex,
        }));
        const itemsKurus = sumBy(itemRows, item => getSignedKurus(item.kind, item.amountKurus));

        tables.salary_items.push(...itemRows);
        tables.salary_months.push({
            id: monthId,
            month,
            netKurus: Math.round(baseKurus * payFactor) + itemsKurus,
            isRaiseMonth,
            createdAt: `${month}-15T09:00:00.000Z`,
        });
    }
    return tables;
};
