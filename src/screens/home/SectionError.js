import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../components/InlineAlert';

/** Replaces a section of Home whose query failed, so that the tools stay usable. */
export const SectionError = ({ query }) => {
    const { t } = useTranslation();
    return (
        <InlineAlert tone="danger" icon="refresh" message={t('home.loadFailed')} onPress={query.refetch} />
    );
};
