import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { withInputValue } from '../../../components/form/inputValue';
import { getNumberInputProps } from '../../../components/form/numberKinds';
import { TextBox } from '../../../components/form/TextBox';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { KindSheet } from './KindSheet';

const AmountInput = withInputValue(
    ({ id, kind, number, error, scrollRequest, onKindChange, ...inputProps }) => {
        const { t } = useTranslation();
        const [isChoosingKind, setIsChoosingKind] = useState(false);
        const kindName = t(`salary.kinds.${kind}`);

        const chooseKind = () => {
            Keyboard.dismiss();
            setIsChoosingKind(true);
        };

        return (
            <FieldFrame error={error} scrollRequest={scrollRequest}>
                <View style={styles.amountLine}>
                    <Touchable
                        aria-label={t('salary.editor.itemKind', { number, kind: kindName })}
                        style={styles.kind}
                        onPress={chooseKind}
                    >
                        <AppText variant="bodyMedium">{kindName}</AppText>
                        <Icon name="chevron-down" size={18} color="textTertiary" />
                    </Touchable>
                    <TextBox
                        isNumeric
                        label={t('salary.editor.itemAmount', { number })}
                        placeholder={t('salary.editor.amountPlaceholder')}
                        hasError={Boolean(error)}
                        style={styles.amount}
                        {...getNumberInputProps('money')}
                        {...inputProps}
                    />
                </View>
                <KindSheet
                    isVisible={isChoosingKind}
                    value={kind}
                    onSelect={selectedKind => onKindChange(id, selectedKind)}
                    onClose={() => setIsChoosingKind(false)}
                />
            </FieldFrame>
        );
    },
);

const LabelInput = withInputValue(({ id, number, error, scrollRequest, onRemove, ...inputProps }) => {
    const { t } = useTranslation();
    return (
        <FieldFrame error={error} scrollRequest={scrollRequest}>
            <View style={styles.labelLine}>
                <TextBox
                    label={t('salary.editor.itemLabel', { number })}
                    placeholder={t('salary.editor.labelPlaceholder')}
                    hasError={Boolean(error)}
                    style={styles.label}
                    {...inputProps}
                />
                <IconButton
                    icon="trash-can-outline"
                    size={22}
                    color="textTertiary"
                    label={t('salary.editor.removeItem', { number })}
                    onPress={() => onRemove(id)}
                />
            </View>
        </FieldFrame>
    );
});

/** One item's kind, amount and label. `number` counts from 1 and tells the items apart for screen readers. */
export const ItemFields = ({
    id,
    kind,
    number,
    amountField,
    labelField,
    onKindChange,
    onRemove,
    children,
}) => (
    <View style={styles.item}>
        <AmountInput {...amountField} id={id} kind={kind} number={number} onKindChange={onKindChange} />
        <LabelInput {...labelField} id={id} number={number} onRemove={onRemove} />
        {children}
    </View>
);

const styles = StyleSheet.create({
    item: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.md },
    amountLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    kind: {
        flexGrow: 1000,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        borderRadius: radius.sm,
    },
    // The kind takes the spare width; the amount grows only when it wraps to a line of its own.
    amount: { flexGrow: 1, width: 168 },
    labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    label: { flex: 1 },
});
