import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BandHeading } from '../components/BandHeading';
import { BandPage } from '../components/BandPage';
import { Button } from '../components/Button';
import { Copy } from '../components/Copy';
import { Dialog } from '../components/Dialog';
import { Notice } from '../components/Notice';
import { TripRow } from '../components/recents/TripRow';
import { RowGroup } from '../components/RowGroup';
import { withoutTrip } from '../core/places/recents';
import { goBack } from '../lib/goBack';
import { useNetwork } from '../providers/NetworkProvider';
import { useRecordStore, useStored } from '../providers/ServicesProvider';
import { timeAndDay } from '../wording/times';

export function RecentsScreen() {
  const { t } = useTranslation();
  const { lookup } = useNetwork();
  const store = useRecordStore();
  const trips = useStored((state) => state.records.recentTrips);
  const [isConfirming, setIsConfirming] = useState(false);
  const nameOf = (id: string): string =>
    lookup.findStation(id)?.name ?? t('recents.unknownStation');

  const band = <BandHeading title={t('recents.title')} onBack={goBack} />;
  if (trips.length === 0) {
    return (
      <BandPage band={band}>
        <Notice text={t('recents.empty')} />
      </BandPage>
    );
  }
  return (
    <BandPage band={band}>
      <Copy size="subtitle" ink="secondary">
        {t('recents.hint')}
      </Copy>
      <RowGroup>
        {trips.map(({ id, fromStationId: from, toStationId: to, plannedAt }) => (
          <TripRow
            key={id}
            label={t('common.trip', { from: nameOf(from), to: nameOf(to) })}
            caption={timeAndDay(new Date(plannedAt))}
            onOpen={() => router.push({ pathname: '/planner', params: { from, to } })}
            onDelete={() => void store.update('recentTrips', (all) => withoutTrip(all, id))}
          />
        ))}
      </RowGroup>
      <Button label={t('recents.clearAll')} isSecondary onPress={() => setIsConfirming(true)} />
      {isConfirming ? (
        <Dialog
          title={t('recents.confirmTitle')}
          text={t('recents.confirmText')}
          confirmLabel={t('recents.confirm')}
          onConfirm={() => void store.update('recentTrips', () => [])}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </BandPage>
  );
}
