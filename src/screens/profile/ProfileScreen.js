import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FieldFrame } from '../../components/form/FieldFrame';
import {
    ALLOWANCE_GRADE_OPTIONS,
    EDUCATION_LEVEL_OPTIONS,
    TITLE_GROUP_OPTIONS,
    WORK_SCHEDULE_OPTIONS,
} from '../../components/form/profileOptions';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { SelectField } from '../../components/form/SelectField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TaxBracketControl } from '../../components/form/TaxBracketControl';
import { TextField } from '../../components/form/TextField';
import { ListSection } from '../../components/ListSection';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { useShowToast } from '../../context/ToastContext';
import { isHealthTitleGroup } from '../../domain/profile';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export const ProfileScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const form = useProfileForm();
    const updateSettings = useUpdateSettings();
    const showToast = useShowToast();
    const discardGuard = useRef(null);
    const isHealthGroup = isHealthTitleGroup(form.payProfile.titleGroup);

    const getTextProps = name => ({ ...form.getFieldProps(name), label: t(`profile.fields.${name}`) });
    const getChoiceProps = name => ({ ...form.getFieldProps(name), label: t(`profileFields.${name}`) });

    const saveProfile = async values => {
        const { isSuccess } = await updateSettings(values);
        if (isSuccess) {
            showToast({ message: t('profile.saved') });
            discardGuard.current?.allowLeaving();
            navigation.goBack();
        }
    };

    return (
        <ScreenLayout footer={<Button label={t('actions.save')} onPress={() => form.submit(saveProfile)} />}>
            <Section title={t('profile.sections.personal')} note={t('profile.privacyNote')}>
                <Card isPadded>
                    <TextField {...getTextProps('fullName')} autoCapitalize="words" autoComplete="name" />
                    <TextField {...getTextProps('title')} autoCapitalize="words" />
                    <TextField {...getTextProps('institution')} autoCapitalize="words" />
                    <TextField {...getTextProps('unit')} autoCapitalize="words" />
                    <TextField {...getTextProps('registryNo')} autoCorrect={false} />
                    <TextField {...getTextProps('address')} hint={t('profile.addressHint')} multiline />
                </Card>
            </Section>
            <Section title={t('profile.sections.pay')}>
                <Card isPadded>
                    <SelectField {...getChoiceProps('titleGroup')} options={TITLE_GROUP_OPTIONS} />
                    {isHealthGroup && (
                        <SelectField {...getChoiceProps('workSchedule')} options={WORK_SCHEDULE_OPTIONS} />
                    )}
                    <FieldFrame label={t('profileFields.educationLevel')}>
                        <SegmentedControl
                            {...getChoiceProps('educationLevel')}
                            options={EDUCATION_LEVEL_OPTIONS}
                        />
                    </FieldFrame>
                    <TaxBracketControl {...form.getFieldProps('taxBracket')} />
                    <SelectField {...getChoiceProps('allowanceGrade')} options={ALLOWANCE_GRADE_OPTIONS} />
                    <DateTimeField {...getChoiceProps('serviceStartDate')} isClearable />
                </Card>
                <ListSection>
                    <SwitchRow
                        {...getChoiceProps('isContractStaff')}
                        hint={t('profileFields.isContractStaffHint')}
                    />
                    {isHealthGroup && (
                        <SwitchRow
                            {...getChoiceProps('isHighRiskUnit')}
                            hint={t('profileFields.isHighRiskUnitHint')}
                        />
                    )}
                </ListSection>
            </Section>
            <DiscardGuard ref={discardGuard} isDirty={form.isDirty} />
        </ScreenLayout>
    );
};
