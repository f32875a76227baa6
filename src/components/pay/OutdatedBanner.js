import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../config/routes';
import { getCoefficientSet } from '../../domain/coefficients';
import { InlineAlert } from '../InlineAlert';
import { formatPeriodName } from './periodNames';

const EXPIRING_VALUE_GROUPS = ['coefficients', 'budget', 'tax'];

/** Warns when `month` is after the last period of any of `valueGroups`, and renders nothing otherwise. */
export const OutdatedBanner = memo(({ month, valueGroups = EXPIRING_VALUE_GROUPS }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const coefficientSet = getCoefficientSet(month);
    const outdatedGroup = valueGroups.find(group => coefficientSet?.periods[group].isOutdated);

    if (!outdatedGroup) {
        return null;
    }
    return (
        <InlineAlert
            icon="history"
            message={t('calculators.outdated', { period: formatPeriodName(outdatedGroup, coefficientSet) })}
            onPress={() => navigation.navigate(ROUTES.SOURCES, { valueGroup: outdatedGroup })}
        />
    );
});
