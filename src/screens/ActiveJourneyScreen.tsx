import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { BandHeading } from '../components/BandHeading';
import { BandPage } from '../components/BandPage';
import { Button } from '../components/Button';
import { ButtonRow, SHARE_ROW } from '../components/ButtonRow';
import { StepTimeline } from '../components/journey/StepTimeline';
import { Notice } from '../components/Notice';
import { currentStepRef } from '../core/journey/activeJourney';
import { useActiveJourney } from '../hooks/useActiveJourney';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useShowOnMap } from '../hooks/useShowOnMap';
import { goBack } from '../lib/goBack';
import { useNetwork } from '../providers/NetworkProvider';
import { useServices } from '../providers/ServicesProvider';
import { useStatus } from '../providers/StatusProvider';
import { stepSentences } from '../wording/stepText';
import { Countdown } from './Countdown';

export function ActiveJourneyScreen() {
  const { t } = useTranslation();
  const { lookup } = useNetwork();
  const { board } = useStatus();
  const { guide } = useServices();
  const { outcome } = useSyncExternalStore(guide.subscribe, guide.getState);
  const { journey, origin, destination } = useActiveJourney();
  const isRunning = journey?.state === 'running';
  const arrived = t('active.finished', { station: destination?.name });
  useShowOnMap({ steps: journey?.steps });
  useAnnouncement(
    journey &&
      (isRunning ? stepSentences(journey.steps[journey.stepIndex], lookup).join('. ') : arrived),
  );

  function end(): void {
    void guide.end();
    router.dismissTo('/');
  }

  if (!journey || !isRunning) {
    return (
      <BandPage band={<BandHeading title={t('active.title')} onBack={goBack} />}>
        <Notice
          tone={journey ? 'good' : 'info'}
          text={journey ? arrived : t('active.none')}
          isAlert
        />
        <Button label={t('active.done')} onPress={end} />
      </BandPage>
    );
  }
  const { steps, stepIndex, stepStartedAt } = journey;
  return (
    <BandPage
      contentKey={`${stepIndex} ${stepStartedAt}`}
      band={
        <>
          <BandHeading
            title={t('common.trip', { from: origin.name, to: destination.name })}
            subtitle={t('active.progress', { number: stepIndex + 1, count: steps.length })}
            onBack={goBack}
          />
          <Countdown journey={journey} />
        </>
      }
      footer={
        <ButtonRow>
          <Button label={t('active.end')} isSecondary style={{ minWidth: 88 }} onPress={end} />
          <Button
            label={t('active.next')}
            style={SHARE_ROW}
            onPress={() => void guide.next(currentStepRef(journey))}
          />
        </ButtonRow>
      }
    >
      <StepTimeline steps={steps} lookup={lookup} board={board} currentIndex={stepIndex} />
      {outcome && outcome !== 'shown' ? <Notice text={t(`active.hint.${outcome}`)} /> : null}
    </BandPage>
  );
}
