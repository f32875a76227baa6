import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** Picks one of `options`, each { value, label, description, icon, leading }, and closes. */
export const OptionSheet = ({ title, options, value, onSelect, onClose, ...sheetProps }) => (
    <BottomSheet isFlush title={title} onClose={onClose} {...sheetProps}>
        <View role="radiogroup" aria-label={title}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <ListRow
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        icon={option.icon}
                        leading={option.leading}
                        title={option.label}
                        subtitle={option.description}
                        color={isSelected ? 'accent' : undefined}
                        trailing={isSelected && <Icon name="check" color="accent" />}
                        trailingIcon={null}
                        onPress={() => {
                            onClose();
                            return onSelect(option.value);
                        }}
                    />
                );
            })}
        </View>
    </BottomSheet>
);
