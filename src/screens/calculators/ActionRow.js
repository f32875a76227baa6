import { memo } from 'react';
import { ListRow } from '../../components/ListRow';

/** An accent-coloured row that acts in place instead of opening a screen. */
export const ActionRow = memo(({ icon = 'plus', label, onPress }) => (
    <ListRow icon={icon} color="accent" title={label} trailingIcon={null} onPress={onPress} />
));
