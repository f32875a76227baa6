import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { ListSection } from '../../../components/ListSection';
import { QueryContent } from '../../../components/QueryContent';
import { splitChangeByKind } from '../../../domain/salary/salaryItems';
import { useSalaryItems } from '../../../hooks/salary/useSalaryHistory';
import { formatMonth } from '../../../utils/dateFormat';
import { formatMoney } from '../../../utils/numberFormat';
import { formatChangeBase } from '../../../utils/salaryFormat';
import { ChangeLine } from './ChangeLine';

const KindChanges = ({ netChangeKurus, baseItems, items }) => {
    const { t } = useTranslation();
    const { kindChanges, remainderKurus } = splitChangeByKind({ netChangeKurus, baseItems, items });
    return (
        <AmountGroup>
            {kindChanges.map(({ kind, baseKurus, amountKurus }) => (
                <ChangeLine
                    key={kind}
                    label={t(`salary.kinds.${kind}`)}
                    detail={t('salary.detail.previousAmount', { amount: formatMoney(baseKurus) })}
                    change={{ amountKurus }}
                />
            ))}
            <ChangeLine
                label={t('salary.detail.remainder')}
                detail={t('salary.detail.remainderHint')}
                change={{ amountKurus: remainderKurus }}
            />
        </AmountGroup>
    );
};

/** Shows why the net moved since baseRecord: the effect of each item kind, then the overall `change`. */
export const MonthlyChangeSection = ({ change, baseRecord, items }) => {
    const { t } = useTranslation();
    const baseItemsQuery = useSalaryItems(baseRecord);
    const hasAnyItems = items.length > 0 || baseRecord.itemCount > 0;
    return (
        <ListSection title={formatChangeBase(change)}>
            <AmountGroup>
                <AmountLine
                    label={t('salary.netOfMonth', { month: formatMonth(change.baseMonth) })}
                    value={formatMoney(change.baseNetKurus)}
                />
            </AmountGroup>
            {hasAnyItems && (
                <QueryContent query={baseItemsQuery}>
                    {baseItems => (
                        <KindChanges
                            netChangeKurus={change.amountKurus}
                            baseItems={baseItems}
                            items={items}
                        />
                    )}
                </QueryContent>
            )}
            <AmountGroup>
                <ChangeLine emphasis="strong" label={t('salary.detail.netChange')} change={change} />
            </AmountGroup>
        </ListSection>
    );
};
