import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BandHeading } from '../components/BandHeading';
import { BandPage } from '../components/BandPage';
import { Button } from '../components/Button';
import { DeadEnd } from '../components/DeadEnd';
import { RoutePreview } from '../components/diagram/RoutePreview';
import { StepTimeline } from '../components/journey/StepTimeline';
import { useIsWide } from '../hooks/useIsWide';
import { useOptions } from '../hooks/useOptions';
import { useLastTrip, useRecentTrip } from '../hooks/useRememberedTrip';
import { useShowOnMap } from '../hooks/useShowOnMap';
import { useTripLink } from '../hooks/useTripLink';
import { goBack } from '../lib/goBack';
import { useNetwork } from '../providers/NetworkProvider';
import { useServices } from '../providers/ServicesProvider';
import { useStatus } from '../providers/StatusProvider';
import { optionSummary, optionText } from '../wording/optionText';

export function JourneyScreen() {
  const { t } = useTranslation();
  const { lookup, diagram } = useNetwork();
  const { board } = useStatus();
  const { guide } = useServices();
  const { ends } = useTripLink();
  const { option: wanted = 'fastest' } = useLocalSearchParams();
  const options = useOptions(ends);
  const option = options.find(({ labels }) => labels.some((label) => label === wanted));
  const isWide = useIsWide();
  useShowOnMap({ steps: option?.steps });
  useLastTrip(option ? ends : null);
  useRecentTrip(option ? ends : null);

  if (!option) {
    return (
      <DeadEnd title={t('failure.journeyTitle')} hint={t('failure.journeyHint')} onLeave={goBack} />
    );
  }
  const start = (): void => {
    void guide.start(option);
    router.navigate('/active');
  };
  return (
    <BandPage
      band={
        <BandHeading
          title={t('common.trip', { from: ends.from?.name, to: ends.to?.name })}
          subtitle={optionSummary(optionText(option, options[0], lookup))}
          onBack={goBack}
        />
      }
      footer={<Button label={t('journey.start')} onPress={start} />}
    >
      {isWide ? null : <RoutePreview diagram={diagram} lookup={lookup} steps={option.steps} />}
      <StepTimeline steps={option.steps} lookup={lookup} board={board} />
    </BandPage>
  );
}
