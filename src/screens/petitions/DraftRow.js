import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { getDraftInputs } from '../../domain/petitions/drafts';
import { getTemplate } from '../../domain/petitions/templates';
import { translate } from '../../locales/i18n';
import { spacing } from '../../theme/tokens';
import { formatNumericDate } from '../../utils/dateFormat';
import { getTimestampDate } from '../../utils/dates';
import { LockableRow } from './LockableRow';

/** Returns the draft's first date with its label, which tells drafts of one template apart, or null. */
const describeFirstDate = (template, inputs) => {
    const field = template.fields.find(
        ({ key, type, section }) => section === 'request' && type === 'date' && inputs[key],
    );
    return field ? `${field.label}: ${formatNumericDate(inputs[field.key])}` : null;
};

/** onOpen and onDelete receive the draft. */
export const DraftRow = memo(({ draft, isLocked, onOpen, onDelete }) => {
    const template = getTemplate(draft.templateId);
    const details = [
        describeFirstDate(template, getDraftInputs(draft)),
        translate('petitions.drafts.updated', {
            date: formatNumericDate(getTimestampDate(draft.updatedAt)),
        }),
    ];
    return (
        <View style={styles.row}>
            <View style={styles.summary}>
                <LockableRow
                    icon={isLocked ? 'lock-outline' : template.icon}
                    title={template.shortTitle}
                    subtitle={details.filter(Boolean).join('\n')}
                    isLocked={isLocked}
                    trailingIcon={null}
                    onPress={() => onOpen(draft)}
                />
            </View>
            <IconButton
                icon="trash-can-outline"
                size={22}
                color="textTertiary"
                label={translate('petitions.drafts.delete', { title: template.shortTitle })}
                onPress={() => onDelete(draft)}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    summary: { flex: 1 },
});
