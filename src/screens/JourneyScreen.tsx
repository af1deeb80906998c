import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BandHeading } from '../components/BandHeading';
import { BandPage } from '../components/BandPage';
import { DeadEnd } from '../components/DeadEnd';
import { StepTimeline } from '../components/journey/StepTimeline';
import { useIsWide } from '../hooks/useIsWide';
import { useShowOnMap } from '../hooks/useShowOnMap';
import { goBack, useOptions, useTripLink } from '../hooks/useTripLink';
import { useNetwork } from '../providers/NetworkProvider';
import { optionSummary, optionText } from '../wording/optionText';
import { RoutePreview } from './RoutePreview';

export function JourneyScreen() {
  const { t } = useTranslation();
  const { lookup } = useNetwork();
  const { ends } = useTripLink();
  const { option: wanted = 'fastest' } = useLocalSearchParams();
  const options = useOptions(ends);
  const option = options.find(({ labels }) => labels.some((label) => label === wanted));
  const isWide = useIsWide();
  useShowOnMap({ steps: isWide ? option?.steps : undefined });

  if (!option) {
    return (
      <DeadEnd title={t('failure.journeyTitle')} hint={t('failure.journeyHint')} onLeave={goBack} />
    );
  }
  return (
    <BandPage
      band={
        <BandHeading
          title={t('common.trip', { from: ends.from?.name, to: ends.to?.name })}
          subtitle={optionSummary(optionText(option, options[0], lookup))}
          onBack={goBack}
        />
      }
    >
      {isWide ? null : <RoutePreview steps={option.steps} />}
      <StepTimeline steps={option.steps} lookup={lookup} />
    </BandPage>
  );
}
