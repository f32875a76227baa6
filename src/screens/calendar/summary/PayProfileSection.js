import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { TITLE_GROUP_OPTIONS, WORK_SCHEDULE_OPTIONS } from '../../../components/form/profileOptions';
import { SelectField } from '../../../components/form/SelectField';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { isHealthTitleGroup } from '../../../domain/profile';
import { usePayProfileFields } from '../../../hooks/calendar/usePayProfileFields';

const HEALTH_GROUP_OPTIONS = TITLE_GROUP_OPTIONS.filter(option => isHealthTitleGroup(option.value));

/**
 * Shows and changes the Profile values behind a health group's estimate. `workSchedule` is the one that the
 * estimate uses, which is an assumption while the Profile has none.
 */
export const PayProfileSection = memo(({ workSchedule }) => {
    const { t } = useTranslation();
    const { payProfile, getFieldProps } = usePayProfileFields();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const closeSheet = () => setIsSheetVisible(false);

    const staffLabels = [
        t(`titleGroups.${payProfile.titleGroup}`),
        payProfile.isContractStaff && t('profileFields.isContractStaff'),
    ];

    return (
        <>
            <ListSection title={t('calendar.summary.payProfile.title')}>
                <SwitchRow
                    {...getFieldProps('isHighRiskUnit')}
                    hint={t('calendar.summary.payProfile.highRiskHint')}
                />
                <ListRow
                    title={t(`workSchedules.${workSchedule}.name`)}
                    subtitle={staffLabels.filter(Boolean).join(' · ')}
                    accessibilityHint={t('calendar.summary.payProfile.editHint')}
                    onPress={() => setIsSheetVisible(true)}
                />
            </ListSection>
            <BottomSheet
                isVisible={isSheetVisible}
                title={t('calendar.summary.payProfile.title')}
                subtitle={t('calendar.summary.payProfile.scope')}
                footer={<Button label={t('actions.done')} onPress={closeSheet} />}
                onClose={closeSheet}
            >
                <SelectField
                    {...getFieldProps('workSchedule')}
                    value={workSchedule}
                    options={WORK_SCHEDULE_OPTIONS}
                />
                <SelectField {...getFieldProps('titleGroup')} options={HEALTH_GROUP_OPTIONS} />
                <ListSection>
                    <SwitchRow
                        {...getFieldProps('isContractStaff')}
                        hint={t('profileFields.isContractStaffHint')}
                    />
                </ListSection>
            </BottomSheet>
        </>
    );
});
