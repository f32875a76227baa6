import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { createTextRule } from '../../domain/fieldRules';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useForm } from '../../hooks/useForm';
import { translate } from '../../locales/i18n';
import { spacing } from '../../theme/tokens';

const RULES = { title: createTextRule({ isRequired: true }) };

const TitleForm = ({ initialTitle, storedTitle, onSave }) => {
    const form = useForm({ rules: RULES, initialInputs: { title: initialTitle } });
    const canUpdate = storedTitle !== undefined;
    const submit = useExclusiveAction(isNew => form.submit(({ title }) => onSave({ title, isNew })));

    return (
        <>
            <TextField
                {...form.getFieldProps('title')}
                label={translate('savedCalculations.titleField')}
                hint={
                    canUpdate ? translate('savedCalculations.updateHint', { title: storedTitle }) : undefined
                }
                selectTextOnFocus
                returnKeyType="done"
                onSubmitEditing={() => submit(!canUpdate)}
            />
            <View style={styles.actions}>
                <Button
                    label={translate(canUpdate ? 'savedCalculations.update' : 'actions.save')}
                    onPress={() => submit(!canUpdate)}
                />
                {canUpdate && (
                    <Button
                        variant="secondary"
                        label={translate('savedCalculations.saveAsNew')}
                        onPress={() => submit(true)}
                    />
                )}
            </View>
        </>
    );
};

/** Asks for a title. With `storedTitle`, it offers to update that calculation or to add another. */
export const SaveCalculationSheet = ({ initialTitle, storedTitle, onSave, ...sheetProps }) => (
    <BottomSheet title={translate('savedCalculations.saveTitle')} {...sheetProps}>
        <TitleForm initialTitle={initialTitle} storedTitle={storedTitle} onSave={onSave} />
    </BottomSheet>
);

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
