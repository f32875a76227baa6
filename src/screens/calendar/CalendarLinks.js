import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ROUTES } from '../../config/routes';
import { PatternRunsRow } from './patterns/PatternRunsRow';

export const CalendarLinks = memo(() => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListSection>
            <PatternRunsRow />
            <ListRow
                icon="palette-outline"
                title={t('calendar.types.title')}
                onPress={() => navigation.navigate(ROUTES.SHIFT_TYPES)}
            />
        </ListSection>
    );
});
