import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BandHeading } from '../components/BandHeading';
import { BandPage } from '../components/BandPage';
import { Copy } from '../components/Copy';
import { Notice } from '../components/Notice';
import { OptionCard } from '../components/planner/OptionCard';
import { TripCard } from '../components/planner/TripCard';
import type { JourneyOption, TripEnd } from '../core/planning/types';
import { useOptions } from '../hooks/useOptions';
import { useLastTrip } from '../hooks/useRememberedTrip';
import { useShowOnMap } from '../hooks/useShowOnMap';
import { toParams, useTripLink } from '../hooks/useTripLink';
import { goBack } from '../lib/goBack';
import { useNetwork } from '../providers/NetworkProvider';
import { useStored } from '../providers/ServicesProvider';
import { useStatus } from '../providers/StatusProvider';

export function PlannerScreen({ isRoot = false }: { isRoot?: boolean }) {
  const { t } = useTranslation();
  const { lookup } = useNetwork();
  const { board } = useStatus();
  const { ends, hasUnknownStation } = useTripLink(
    useStored((state) => state.records.lastFromStationId),
  );
  const options = useOptions(ends);
  useShowOnMap({ steps: options.at(0)?.steps });
  const isSameStation = ends.from !== null && ends.from === ends.to;
  const hasTray = options.length > 0 || isSameStation || hasUnknownStation;
  // A guessed origin is not where the next trip should start.
  const { guess } = useLocalSearchParams();
  const isGuess = ends.from !== null && ends.from.id === guess;
  useLastTrip(options.length > 0 && !isGuess ? ends : null);

  function choose(end: TripEnd): void {
    router.push({ pathname: '/search', params: { ...toParams(ends), end } });
  }

  function swap(): void {
    const params = toParams({ from: ends.to, to: ends.from });
    // The root becomes the map on a fold, so a trip always lives on a screen of its own.
    if (isRoot) router.push({ pathname: '/planner', params });
    else router.setParams(params);
  }

  function open({ labels }: JourneyOption): void {
    router.push({ pathname: '/journey', params: { ...toParams(ends), option: labels[0] } });
  }

  const band = (
    <>
      <BandHeading title={t('common.planTrip')} onBack={isRoot ? undefined : goBack} />
      <TripCard ends={ends} onChoose={choose} onSwap={swap} />
    </>
  );
  if (!hasTray) return <BandPage band={band} />;

  return (
    <BandPage band={band}>
      {hasUnknownStation ? (
        <Notice tone="warning" text={t('planner.unknownStation')} isAlert />
      ) : null}
      {isSameStation ? <Notice text={t('planner.sameStation')} isAlert /> : null}
      {isGuess ? <Notice text={t('planner.guessedOrigin', { station: ends.from?.name })} /> : null}
      {options.map((option) => (
        <OptionCard
          key={option.id}
          option={option}
          fastest={options[0]}
          lookup={lookup}
          board={board}
          onOpen={() => open(option)}
        />
      ))}
      {options.length > 0 ? (
        <Copy size="subtitle" ink="secondary" style={styles.smallPrint}>
          {t('planner.basis')}
        </Copy>
      ) : null}
    </BandPage>
  );
}

const styles = StyleSheet.create({
  smallPrint: { padding: 8 },
});
