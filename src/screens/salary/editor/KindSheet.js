import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';
import { SALARY_ITEM_KINDS } from '../../../domain/salary/salaryItems';
import { translate } from '../../../locales/i18n';

const KIND_ICONS = {
    extraLesson: 'school-outline',
    duty: 'hospital-box-outline',
    revolvingFund: 'autorenew',
    other: 'plus-circle-outline',
    deduction: 'minus-circle-outline',
};

const KIND_OPTIONS = SALARY_ITEM_KINDS.map(kind => ({
    value: kind,
    label: translate(`salary.kinds.${kind}`),
    icon: KIND_ICONS[kind],
}));

export const KindSheet = sheetProps => {
    const { t } = useTranslation();
    return <OptionSheet title={t('salary.editor.kind')} options={KIND_OPTIONS} {...sheetProps} />;
};
