import { useCallback, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { createMoneyRule, createTextRule } from '../../domain/fieldRules';
import { getDefaultDutyMonth } from '../../domain/salary/dutyEstimate';
import { isUsualRaiseMonth } from '../../domain/salary/salaryHistory';
import { formatMoneyInput } from '../../utils/numberFormat';
import { useForm } from '../useForm';

const AMOUNT_RULE = createMoneyRule({ isRequired: true });
const LABEL_RULE = createTextRule();

// An item's two texts are form fields of their own, so a keystroke re-renders only that field.
const getAmountName = itemId => `${itemId}.amount`;
const getLabelName = itemId => `${itemId}.label`;

const buildItemFields = (items, getAmountField, getLabelField) =>
    Object.fromEntries(
        items.flatMap(item => [
            [getAmountName(item.id), getAmountField(item)],
            [getLabelName(item.id), getLabelField(item)],
        ]),
    );

const formatAmountInput = kurus => (kurus === undefined ? '' : formatMoneyInput(kurus));

const buildItemInputs = items =>
    buildItemFields(
        items,
        item => formatAmountInput(item.amountKurus),
        item => item.label ?? '',
    );

const buildItemRules = items =>
    buildItemFields(
        items,
        () => AMOUNT_RULE,
        () => LABEL_RULE,
    );

const toItemRow = ({ id, kind }) => ({ id, kind });

/**
 * The Month Editor's form. storedMonth is undefined for a new record, which starts at defaultMonth. The raise
 * switch and the duty month follow the chosen month until the user sets them.
 */
export const useSalaryMonthForm = ({ storedMonth, storedItems, defaultMonth }) => {
    const { createId } = useServices();
    const [initial] = useState(() => ({
        id: storedMonth?.id ?? createId(),
        month: storedMonth?.month ?? defaultMonth,
        itemRows: storedItems.map(toItemRow),
        inputs: {
            net: formatAmountInput(storedMonth?.netKurus),
            isRaiseMonth: storedMonth?.isRaiseMonth ?? null,
            dutyMonth: null,
            ...buildItemInputs(storedItems),
        },
    }));
    const [month, setMonth] = useState(initial.month);
    const [itemRows, setItemRows] = useState(initial.itemRows);
    const form = useForm({
        rules: { net: AMOUNT_RULE, ...buildItemRules(itemRows) },
        initialInputs: initial.inputs,
    });

    const isRaiseMonth = form.inputs.isRaiseMonth ?? isUsualRaiseMonth(month);
    const storedDutyMonth = month === storedMonth?.month ? storedMonth.dutyEstimateMonth : null;
    const dutyMonth = form.inputs.dutyMonth ?? storedDutyMonth ?? getDefaultDutyMonth(month);
    const hasEdits = form.isDirty || JSON.stringify(itemRows) !== JSON.stringify(initial.itemRows);

    const buildRecord = values => ({
        id: initial.id,
        month,
        netKurus: values.net,
        isRaiseMonth,
        createdAt: storedMonth?.createdAt,
        dutyEstimateMonth: itemRows.some(row => row.kind === 'duty') ? dutyMonth : null,
        items: itemRows.map(row => ({
            ...row,
            label: values[getLabelName(row.id)],
            amountKurus: values[getAmountName(row.id)],
        })),
    });

    return {
        id: initial.id,
        month,
        setMonth,
        itemRows,
        hasEdits,
        isDirty: hasEdits || (Boolean(storedMonth) && month !== initial.month),

        netField: form.getFieldProps('net'),
        raiseField: { ...form.getFieldProps('isRaiseMonth'), value: isRaiseMonth },
        dutyMonthField: { ...form.getFieldProps('dutyMonth'), value: dutyMonth },
        getAmountField: itemId => form.getFieldProps(getAmountName(itemId)),
        getLabelField: itemId => form.getFieldProps(getLabelName(itemId)),

        /** Each of `items` has a kind, and may have a label and amountKurus. */
        addItems: items => {
            const newItems = items.map(item => ({ ...item, id: createId() }));
            form.updateInputs(buildItemInputs(newItems));
            setItemRows(rows => [...rows, ...newItems.map(toItemRow)]);
        },
        removeItem: useCallback(itemId => setItemRows(rows => rows.filter(row => row.id !== itemId)), []),
        setItemKind: useCallback(
            (itemId, kind) =>
                setItemRows(rows => rows.map(row => (row.id === itemId ? { ...row, kind } : row))),
            [],
        ),

        /** Returns onValid(record) with the record to save, or shows the errors. */
        submit: onValid => form.submit(values => onValid(buildRecord(values))),
    };
};
