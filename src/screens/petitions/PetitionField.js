import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DateTimeField } from '../../components/form/DateTimeField';
import { getNumberInputProps } from '../../components/form/numberKinds';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { InlineAlert } from '../../components/InlineAlert';
import { Tag } from '../../components/Tag';
import { isCompleteAddressee } from '../../domain/petitions/addressee';
import { spacing } from '../../theme/tokens';
import { FieldShortcuts } from './FieldShortcuts';

const MAX_NUMBER_LENGTH = 30;
const TEXT_INPUT_PROPS = {
    name: { autoCapitalize: 'words', autoCorrect: false },
    addressee: { autoCapitalize: 'characters', autoCorrect: false },
    phone: { ...getNumberInputProps('integer'), keyboardType: 'phone-pad' },
};

const FieldControl = ({ field, input, ...controlProps }) => {
    const { t } = useTranslation();
    if (field.type === 'date') {
        return <DateTimeField value={input} isClearable={!field.required} {...controlProps} />;
    }
    if (field.options) {
        return <SelectField value={input} options={field.options} {...controlProps} />;
    }
    if (field.type === 'number') {
        return (
            <TextField
                value={input ?? ''}
                maxLength={MAX_NUMBER_LENGTH}
                {...getNumberInputProps(field.format ?? 'integer')}
                {...(field.unit && { unit: t(`petitions.units.${field.unit}`) })}
                {...controlProps}
            />
        );
    }
    return (
        <TextField
            value={input ?? ''}
            multiline={field.multiline}
            placeholder={field.example && t('petitions.example', { example: field.example })}
            {...TEXT_INPUT_PROPS[field.format]}
            {...controlProps}
        />
    );
};

const RequirementTag = ({ field, isMissing, isOverridden }) => {
    const { t } = useTranslation();
    const isDerived = Boolean(field.derive) && !isOverridden;
    if (isDerived || !field.required) {
        return (
            <AppText variant="caption" color="textTertiary">
                {t(isDerived ? 'petitions.derived' : 'petitions.optional')}
            </AppText>
        );
    }
    return (
        isMissing && (
            <View style={styles.tag}>
                <Tag tone="warning" label={t('petitions.required')} />
            </View>
        )
    );
};

/** The control for one template field. onChange receives the field's key and its new input. */
export const PetitionField = memo(
    ({ field, input, isMissing, isOverridden, error, scrollRequest, onChange }) => {
        const { t } = useTranslation();
        const handleChange = nextInput => onChange(field.key, nextInput);
        const hasIncompleteAddressee =
            field.format === 'addressee' && Boolean(input) && !isCompleteAddressee(input);
        return (
            <View style={styles.field}>
                <FieldControl
                    field={field}
                    input={input}
                    label={field.label}
                    tag={<RequirementTag field={field} isMissing={isMissing} isOverridden={isOverridden} />}
                    hint={field.hint}
                    error={error}
                    scrollRequest={scrollRequest}
                    onChange={handleChange}
                />
                {hasIncompleteAddressee && <InlineAlert message={t('petitions.incompleteAddressee')} />}
                <FieldShortcuts
                    field={field}
                    input={input}
                    isOverridden={isOverridden}
                    onChange={handleChange}
                />
            </View>
        );
    },
);

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    // The tag is taller than a label; without the margin the field would move when the first letter removes it.
    tag: { marginVertical: -2 },
});
