import { memo } from 'react';
import { Switch } from 'react-native-paper';
import { useColors } from '../../theme/theme';
import { ListRow } from '../ListRow';

export const SwitchRow = memo(({ label, hint, value, onChange }) => {
    const colors = useColors();
    const control = (
        <Switch
            aria-label={label}
            value={value}
            color={colors.accentFill}
            thumbColor={colors.onFill}
            activeThumbColor={colors.onFill}
            trackColor={{ false: colors.textTertiary, true: colors.accentFill }}
            onValueChange={onChange}
        />
    );
    return <ListRow title={label} subtitle={hint} trailing={control} />;
});
