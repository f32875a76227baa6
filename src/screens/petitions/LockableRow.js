import { ListRow } from '../../components/ListRow';
import { translate } from '../../locales/i18n';

/** A ListRow that ends in a lock, and says so to screen readers, while isLocked. */
export const LockableRow = ({ title, subtitle, isLocked, ...rowProps }) => {
    return (
        <ListRow
            title={title}
            subtitle={subtitle}
            aria-label={[title, subtitle, isLocked && translate('states.locked')].filter(Boolean).join(', ')}
            trailingIcon={isLocked ? 'lock-outline' : 'chevron-right'}
            {...rowProps}
        />
    );
};
