import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { QueryContent } from '../../../components/QueryContent';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Section } from '../../../components/Section';
import { SHIFT_COLORS } from '../../../components/shifts/shiftColors';
import { useServices } from '../../../context/ServicesContext';
import { useSettings } from '../../../context/SettingsContext';
import { useShowToast } from '../../../context/ToastContext';
import {
    SHIFT_CATEGORIES,
    USUAL_CATEGORIES,
    createTypeNameRule,
    getNextSortIndex,
} from '../../../domain/shifts/shiftTypes';
import { useSaveShiftType } from '../../../hooks/calendar/useShiftMutations';
import { useShiftTypes } from '../../../hooks/calendar/useShiftTypes';
import { useForm } from '../../../hooks/useForm';
import { useHeaderTitle } from '../../../hooks/useHeaderTitle';
import { translate } from '../../../locales/i18n';
import { TimeRangeFields } from '../editor/TimeRangeFields';
import { ColorField } from './ColorField';

const CATEGORY_OPTIONS = SHIFT_CATEGORIES.map(value => ({
    value,
    label: translate(`calendar.categories.${value}.name`),
    description: translate(`calendar.categories.${value}.summary`),
}));

const buildNewType = (id, types, profession) => {
    const unusedColor = SHIFT_COLORS.find(({ value }) => types.every(type => type.color !== value));
    return {
        id,
        name: '',
        color: (unusedColor ?? SHIFT_COLORS[0]).value,
        countsAs: USUAL_CATEGORIES[profession],
        defaultStart: '08:00',
        defaultEnd: '16:00',
        isArchived: false,
        sortIndex: getNextSortIndex(types),
    };
};

const ShiftTypeForm = ({ storedType, types }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { createId } = useServices();
    const { profession } = useSettings();
    const showToast = useShowToast();
    const saveType = useSaveShiftType();
    const discardGuard = useRef(null);
    const [initialInputs] = useState(() => storedType ?? buildNewType(createId(), types, profession));
    const otherTypes = types.filter(type => type.id !== initialInputs.id);
    const form = useForm({ rules: { name: createTypeNameRule(otherTypes) }, initialInputs });
    const { isArchived } = initialInputs;
    // A new entry needs a type, so the last active one cannot be archived.
    const isLastActiveType = otherTypes.every(type => type.isArchived);

    const saveAndLeave = (messageKey, changes) =>
        form.submit(async values => {
            const { isSuccess } = await saveType({ ...values, ...changes });
            if (isSuccess) {
                showToast({ message: t(messageKey) });
                discardGuard.current?.allowLeaving();
                navigation.goBack();
            }
        });

    return (
        <ScreenLayout
            footer={<Button label={t('actions.save')} onPress={() => saveAndLeave('calendar.types.saved')} />}
        >
            <Card isPadded>
                <TextField label={t('calendar.types.name')} {...form.getFieldProps('name')} />
                <ColorField label={t('calendar.types.color')} {...form.getFieldProps('color')} />
                <SelectField
                    label={t('calendar.types.countsAs')}
                    hint={storedType && t('calendar.types.countsAsHint')}
                    options={CATEGORY_OPTIONS}
                    {...form.getFieldProps('countsAs')}
                />
            </Card>
            <Section title={t('calendar.types.defaultTimes')} note={t('calendar.types.defaultTimesNote')}>
                <Card isPadded>
                    <TimeRangeFields
                        startProps={form.getFieldProps('defaultStart')}
                        endProps={form.getFieldProps('defaultEnd')}
                    />
                </Card>
            </Section>
            {isArchived && (
                <Button
                    variant="secondary"
                    icon="archive-arrow-up-outline"
                    label={t('calendar.types.restoreAction')}
                    onPress={() => saveAndLeave('calendar.types.restored', { isArchived: false })}
                />
            )}
            {storedType && !isArchived && (
                <Section
                    note={t(isLastActiveType ? 'calendar.types.lastTypeNote' : 'calendar.types.archiveNote')}
                >
                    <Button
                        variant="secondary"
                        icon="archive-arrow-down-outline"
                        label={t('calendar.types.archiveAction')}
                        isDisabled={isLastActiveType}
                        onPress={() => saveAndLeave('calendar.types.archived', { isArchived: true })}
                    />
                </Section>
            )}
            <DiscardGuard ref={discardGuard} isDirty={form.isDirty} />
        </ScreenLayout>
    );
};

/** Route params: { typeId }, which is undefined for a new type. */
export const ShiftTypeEditorScreen = ({ route }) => {
    const { typeId } = route.params;
    const { t } = useTranslation();
    useHeaderTitle(t(typeId ? 'calendar.types.editTitle' : 'calendar.types.addTitle'));
    return (
        <QueryContent query={useShiftTypes()}>
            {types => <ShiftTypeForm storedType={types.find(type => type.id === typeId)} types={types} />}
        </QueryContent>
    );
};
