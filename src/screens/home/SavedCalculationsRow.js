import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { ROUTES } from '../../config/routes';
import { getSavedCalculationLimit } from '../../domain/freeLimits';
import { useSavedCalculationCount } from '../../hooks/calculators/useSavedCalculations';
import { useIsPremium } from '../../hooks/usePremiumGate';

export const SavedCalculationsRow = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: count } = useSavedCalculationCount();
    const limit = getSavedCalculationLimit(useIsPremium());
    const isLimitShown = Number.isFinite(limit) && count <= limit;

    return (
        <ListRow
            icon="bookmark-outline"
            title={t('home.savedCalculations')}
            trailing={count > 0 && <Tag label={isLimitShown ? `${count} / ${limit}` : String(count)} />}
            onPress={() => navigation.navigate(ROUTES.SAVED_CALCULATIONS)}
        />
    );
};
