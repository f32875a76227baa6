import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { useColors } from '../theme/theme';

/** A decorative icon; the control around it carries the label. `color` is a colour token. */
export const Icon = memo(({ name, size = 22, color = 'textSecondary' }) => (
    <MaterialDesignIcons name={name} size={size} color={useColors()[color]} aria-hidden testID="icon" />
));
