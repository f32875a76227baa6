import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { getSignedKurus, groupItemsByKind } from '../../../domain/salary/salaryItems';
import { formatMoney } from '../../../utils/numberFormat';

const KindGroup = ({ kind, items, totalKurus }) => {
    const { t } = useTranslation();
    const hasOneItem = items.length === 1;
    return (
        <AmountGroup>
            <AmountLine
                emphasis="strong"
                label={t(`salary.kinds.${kind}`)}
                detail={hasOneItem && items[0].label}
                value={formatMoney(getSignedKurus(kind, totalKurus))}
            />
            {!hasOneItem &&
                items.map(item => (
                    <AmountLine
                        key={item.id}
                        label={item.label ?? t('salary.detail.unlabelledItem')}
                        value={formatMoney(getSignedKurus(kind, item.amountKurus))}
                    />
                ))}
        </AmountGroup>
    );
};

export const ItemsSection = ({ items, onEdit }) => {
    const { t } = useTranslation();
    return (
        <ListSection title={t('salary.items')}>
            {groupItemsByKind(items).map(group => (
                <KindGroup key={group.kind} {...group} />
            ))}
            {items.length === 0 && (
                <ListRow
                    icon="playlist-plus"
                    color="accent"
                    title={t('salary.addItem')}
                    subtitle={t('salary.detail.noItems')}
                    onPress={onEdit}
                />
            )}
        </ListSection>
    );
};
