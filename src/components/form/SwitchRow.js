import { memo } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import { useColors } from '../../theme/theme';
import { ListRow } from '../ListRow';

export const SwitchRow = memo(({ label, hint, value, onChange }) => {
    const colors = useColors();
    const control = (
        <Switch
            accessible
            aria-label={label}
            accessibilityState={{ checked: value }}
            value={value}
            color={colors.onFill}
            thumbColor={colors.onFill}

            trackColor={{ false: colors.textTertiary, true: colors.accentFill }}
            onValueChange={onChange}
        />
    );
    // The whole row is the touch target, and the switch alone is the accessible control.
    return (
        <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
            <ListRow title={label} subtitle={hint} trailing={control} />
        </Pressable>
    );
});
