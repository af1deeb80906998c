import { useTranslation } from 'react-i18next';
import { BandHeading } from './BandHeading';
import { BandPage } from './BandPage';
import { Button } from './Button';
import { Notice } from './Notice';

/** The page for a link that leads nowhere. */
export function DeadEnd({
  title,
  hint,
  onLeave,
}: {
  title: string;
  hint: string;
  onLeave: () => void;
}) {
  const { t } = useTranslation();
  return (
    <BandPage band={<BandHeading title={title} onBack={onLeave} />}>
      <Notice tone="warning" text={hint} isAlert />
      <Button label={t('common.leave')} onPress={onLeave} />
    </BandPage>
  );
}
