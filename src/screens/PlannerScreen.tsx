import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandHeading } from '../components/BandHeading';
import { BandPage } from '../components/BandPage';
import { Copy } from '../components/Copy';
import { Notice } from '../components/Notice';
import { OptionCard } from '../components/planner/OptionCard';
import { TripCard } from '../components/planner/TripCard';
import type { Station } from '../core/network/types';
import type { JourneyOption, TripEnd } from '../core/planning/types';
import { useIsWide } from '../hooks/useIsWide';
import { useShowOnMap } from '../hooks/useShowOnMap';
import { goBack, toParams, useOptions, useTripLink } from '../hooks/useTripLink';
import { useNetwork } from '../providers/NetworkProvider';
import { useRecordStore, useStored } from '../providers/StorageProvider';

export function PlannerScreen({ isRoot = false }: { isRoot?: boolean }) {
  const { t } = useTranslation();
  const { lookup } = useNetwork();
  const store = useRecordStore();
  const { ends, hasUnknownStation } = useTripLink(
    useStored((state) => state.records.lastFromStationId),
  );
  const options = useOptions(ends);
  useShowOnMap({ steps: useIsWide() ? options.at(0)?.steps : undefined });
  const isSameStation = ends.from !== null && ends.from === ends.to;
  const hasTray = options.length > 0 || isSameStation || hasUnknownStation;

  function rememberOrigin(origin: Station | null): void {
    if (origin) void store.update('lastFromStationId', () => origin.id);
  }

  function choose(end: TripEnd): void {
    router.push({ pathname: '/search', params: { ...toParams(ends), end } });
  }

  function swap(): void {
    const params = toParams({ from: ends.to, to: ends.from });
    // The root becomes the map on a fold, so a trip always lives on a screen of its own.
    if (isRoot) router.push({ pathname: '/planner', params });
    else router.setParams(params);
    rememberOrigin(ends.to);
  }

  function open({ labels }: JourneyOption): void {
    router.push({ pathname: '/journey', params: { ...toParams(ends), option: labels[0] } });
    rememberOrigin(ends.from);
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
      {options.map((option) => (
        <OptionCard
          key={option.id}
          option={option}
          fastest={options[0]}
          lookup={lookup}
          onOpen={() => open(option)}
        />
      ))}
      {options.length > 0 ? (
        <View style={styles.smallPrint}>
          <Copy size="subtitle" ink="secondary">
            {t('planner.basis')}
          </Copy>
          <Copy size="caption" ink="secondary">
            {t('planner.credits')}
          </Copy>
        </View>
      ) : null}
    </BandPage>
  );
}

const styles = StyleSheet.create({
  smallPrint: { gap: 12, padding: 8 },
});
