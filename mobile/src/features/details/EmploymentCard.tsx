import type { MyDetails } from '@hourwell/api/details';
import { formatDate } from '../../i18n/createFormat';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { Card, KeyValue } from '../../ui';
import { detailTexts } from './texts';

export function EmploymentCard({ details }: { details: MyDetails }) {
  const t = useTexts(detailTexts);
  const language = useLanguage();
  return (
    <Card>
      <KeyValue label={t('employeeNumber')} value={details.employeeNumber} />
      {!!details.email && <KeyValue label={t('email')} value={details.email} />}
      <KeyValue label={t('manager')} value={details.managerName ?? t('noManager')} />
      <KeyValue label={t('role')} value={t(`roles.${details.role}`)} />
      <KeyValue label={t('hired')} value={formatDate(language, details.hired)} />
      {details.left && <KeyValue label={t('left')} value={formatDate(language, details.left)} />}
    </Card>
  );
}
