import { groupBy, sumBy } from '../../utils/collections';

// In display order.
export const SALARY_ITEM_KINDS = ['extraLesson', 'duty', 'revolvingFund', 'other', 'deduction'];
export const MAX_SALARY_ITEM_COUNT = 50;

/** Returns an amount's effect on the net. Deductions are stored as positive amounts and lower it. */
export const getSignedKurus = (kind, amountKurus) => (kind === 'deduction' ? 0 - amountKurus : amountKurus);

export const sumItemsOfKind = (items, kind) =>
    sumBy(items, item => (item.kind === kind ? item.amountKurus : 0));

/** Returns [{ kind, items, totalKurus }] for the kinds that occur in `items`. */
export const groupItemsByKind = items => {
    const itemsByKind = groupBy(items, item => item.kind);
    return SALARY_ITEM_KINDS.filter(kind => itemsByKind.has(kind)).map(kind => ({
        kind,
        items: itemsByKind.get(kind),
        totalKurus: sumItemsOfKind(items, kind),
    }));
};

/**
 * Splits a change in the net by item kind. Each of `kindChanges` has the kind's signed baseKurus and, as amountKurus,
 * its effect on the net. remainderKurus is the part that no item explains, so the effects add up to netChangeKurus.
 */
export const splitChangeByKind = ({ netChangeKurus, baseItems, items }) => {
    const kindChanges = groupItemsByKind([...baseItems, ...items]).map(({ kind }) => {
        const baseKurus = getSignedKurus(kind, sumItemsOfKind(baseItems, kind));
        const currentKurus = getSignedKurus(kind, sumItemsOfKind(items, kind));
        return { kind, baseKurus, amountKurus: currentKurus - baseKurus };
    });
    return { kindChanges, remainderKurus: netChangeKurus - sumBy(kindChanges, change => change.amountKurus) };
};
