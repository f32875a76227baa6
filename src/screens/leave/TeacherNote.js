import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../components/InlineAlert';
import { useOpenPetition } from '../../hooks/petitions/useOpenPetition';

export const TeacherNote = memo(() => {
    const { t } = useTranslation();
    const openPetition = useOpenPetition();
    return (
        <InlineAlert
            tone="accent"
            icon="school-outline"
            title={t('leave.calculator.teacherTitle')}
            message={t('leave.calculator.teacherMessage')}
            onPress={() => openPetition('excuseLeave')}
        />
    );
});
