import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

/** A ListRow that ends in a lock, and says so to screen readers, while isLocked. */
export const LockableRow = ({ title, subtitle, isLocked, ...rowProps }) => {
    const { t } = useTranslation();
    return (
        <ListRow
            title={title}
            subtitle={subtitle}
            aria-label={[title, subtitle, isLocked && t('states.locked')].filter(Boolean).join(', ')}
            trailingIcon={isLocked ? 'lock-outline' : 'chevron-right'}
            {...rowProps}
        />
    );
};
