import { useTranslation } from 'react-i18next';
import { DeadEnd } from '../components/DeadEnd';
import { goBack } from '../lib/goBack';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return <DeadEnd title={t('failure.pageTitle')} hint={t('failure.pageHint')} onLeave={goBack} />;
}
