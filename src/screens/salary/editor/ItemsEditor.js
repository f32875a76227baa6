import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useSalaryItems } from '../../../hooks/salary/useSalaryHistory';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { formatMonth } from '../../../utils/dateFormat';
import { AddItemRow } from './AddItemRow';
import { DutyEstimateRow } from './DutyEstimateRow';
import { ItemFields } from './ItemFields';

/** The form's items. While there are none, it offers those of previousRecord, the latest earlier month. */
export const ItemsEditor = ({ form, previousRecord }) => {
    const { t } = useTranslation();
    const { data: previousItems = [] } = useSalaryItems(previousRecord);
    const { itemRows, dutyMonthField } = form;
    const addItem = useStableCallback(kind => form.addItems([{ kind }]));
    const dutyRows = itemRows.filter(row => row.kind === 'duty');

    // The estimate covers all duty items, so it can fill the amount only when there is one.
    const renderDutyEstimate = amountField => (
        <DutyEstimateRow
            dutyMonth={dutyMonthField.value}
            onMonthChange={dutyMonthField.onChange}
            onUseAmount={dutyRows.length === 1 && amountField.value === '' ? amountField.onChange : undefined}
        />
    );

    return (
        <ListSection title={t('salary.items')} note={t('salary.editor.itemsNote')}>
            {itemRows.map((row, index) => (
                <ItemFields
                    key={row.id}
                    {...row}
                    number={index + 1}
                    amountField={form.getAmountField(row.id)}
                    labelField={form.getLabelField(row.id)}
                    onKindChange={form.setItemKind}
                    onRemove={form.removeItem}
                >
                    {row === dutyRows.at(-1) && renderDutyEstimate(form.getAmountField(row.id))}
                </ItemFields>
            ))}
            {itemRows.length === 0 && previousItems.length > 0 && (
                <ListRow
                    icon="content-copy"
                    color="accent"
                    title={t('salary.editor.copyItems')}
                    subtitle={`${formatMonth(previousRecord.month)} · ${t('salary.itemCount', { count: previousItems.length })}`}
                    trailingIcon={null}
                    onPress={() => form.addItems(previousItems)}
                />
            )}
            <AddItemRow itemCount={itemRows.length} onAdd={addItem} />
        </ListSection>
    );
};
