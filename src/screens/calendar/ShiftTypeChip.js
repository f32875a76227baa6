import { memo } from 'react';
import { Chip } from '../../components/Chip';
import { ShiftTypeDot } from '../../components/shifts/ShiftTypeDot';

export const ShiftTypeChip = memo(({ type, isSelected, onSelect }) => (
    <Chip
        label={type.name}
        leading={<ShiftTypeDot color={type.color} />}
        isSelected={isSelected}
        onPress={() => onSelect(type)}
    />
));
