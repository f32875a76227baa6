import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

/** The row that replaces the content of a section whose query failed, so that the rest of Home stays usable. */
export const SectionError = ({ query }) => {
    const { t } = useTranslation();
    return (
        <ListRow
            icon="alert-circle-outline"
            color="danger"
            title={t('home.loadFailed')}
            subtitle={t('home.retryHint')}
            trailingIcon="refresh"
            onPress={query.refetch}
        />
    );
};
