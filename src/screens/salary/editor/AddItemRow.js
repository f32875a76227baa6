import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { MAX_SALARY_ITEM_COUNT } from '../../../domain/salary/salaryItems';
import { KindSheet } from './KindSheet';

export const AddItemRow = memo(({ itemCount, onAdd }) => {
    const { t } = useTranslation();
    const [isChoosing, setIsChoosing] = useState(false);

    const chooseKind = () => {
        Keyboard.dismiss();
        setIsChoosing(true);
    };

    return (
        <>
            {itemCount < MAX_SALARY_ITEM_COUNT ? (
                <ListRow
                    icon="plus"
                    color="accent"
                    title={t('salary.addItem')}
                    trailingIcon={null}
                    onPress={chooseKind}
                />
            ) : (
                <ListRow
                    icon="information-outline"
                    color="textSecondary"
                    title={t('salary.editor.itemLimit', { count: MAX_SALARY_ITEM_COUNT })}
                />
            )}
            <KindSheet isVisible={isChoosing} onSelect={onAdd} onClose={() => setIsChoosing(false)} />
        </>
    );
});
