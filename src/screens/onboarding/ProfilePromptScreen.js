import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { ScreenLayout } from '../../components/ScreenLayout';
import { isHealthTitleGroup } from '../../domain/profile';
import { useFinishOnboarding } from '../../hooks/useOnboarding';
import { useProfileForm } from '../../hooks/useProfileForm';
import { OnboardingHeading } from './OnboardingHeading';

const PROMPTED_TEXT_FIELDS = ['fullName', 'title', 'institution'];

export const ProfilePromptScreen = () => {
    const { t } = useTranslation();
    const form = useProfileForm();
    const finishOnboarding = useFinishOnboarding();

    return (
        <ScreenLayout
            isPlain
            footer={<Button label={t('onboarding.start')} onPress={() => form.submit(finishOnboarding)} />}
        >
            <OnboardingHeading
                headline={t('onboarding.profileHeadline')}
                introduction={t('onboarding.profileIntroduction')}
                action={<Button variant="plain" label={t('onboarding.skip')} onPress={finishOnboarding} />}
            />
            {PROMPTED_TEXT_FIELDS.map(name => (
                <TextField
                    key={name}
                    {...form.getFieldProps(name)}
                    label={t(`profile.fields.${name}`)}
                    autoCapitalize="words"
                />
            ))}
            <DateTimeField
                {...form.getFieldProps('serviceStartDate')}
                label={t('profileFields.serviceStartDate')}
                isClearable
            />
            {isHealthTitleGroup(form.payProfile.titleGroup) && (
                <Card>
                    <SwitchRow
                        {...form.getFieldProps('isHighRiskUnit')}
                        label={t('profileFields.isHighRiskUnit')}
                        hint={t('profileFields.isHighRiskUnitHint')}
                    />
                </Card>
            )}
        </ScreenLayout>
    );
};
