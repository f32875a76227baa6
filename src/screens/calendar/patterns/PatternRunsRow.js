import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { ROUTES } from '../../../config/routes';
import { usePatternRunCount } from '../../../hooks/patterns/usePatternQueries';

export const PatternRunsRow = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: runCount } = usePatternRunCount();
    return (
        <ListRow
            icon="history"
            title={t('patterns.runs.title')}
            trailing={runCount > 0 && <Tag label={String(runCount)} />}
            onPress={() => navigation.navigate(ROUTES.PATTERN_RUNS)}
        />
    );
};
