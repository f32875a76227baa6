import { Chip } from '../../components/Chip';
import { ShiftTypeDot } from '../../components/shifts/ShiftTypeDot';

export const ShiftTypeChip = ({ type, isSelected, onPress }) => (
    <Chip
        label={type.name}
        leading={<ShiftTypeDot color={type.color} />}
        isSelected={isSelected}
        onPress={onPress}
    />
);
