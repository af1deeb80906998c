import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BandHeading } from '../components/BandHeading';
import { BandPage } from '../components/BandPage';
import { Copy } from '../components/Copy';
import { Notice } from '../components/Notice';
import { SearchField } from '../components/search/SearchField';
import { StationList } from '../components/search/StationList';
import type { Station } from '../core/network/types';
import { withRecentStation } from '../core/places/recents';
import { PLACE_KINDS } from '../core/places/savedPlaces';
import { useSavedPlaces } from '../hooks/useSavedPlaces';
import { useStationSearch } from '../hooks/useStationSearch';
import { toParams, useTripLink } from '../hooks/useTripLink';
import { goBack } from '../lib/goBack';
import { useNetwork } from '../providers/NetworkProvider';
import { useRecordStore } from '../providers/ServicesProvider';

const FILLABLE = ['from', 'to', ...PLACE_KINDS] as const;

export function SearchScreen() {
  const { t } = useTranslation();
  const { lookup } = useNetwork();
  const store = useRecordStore();
  const { ends } = useTripLink();
  const params = useLocalSearchParams();
  // With nothing else to fill, the search is the map's.
  const end = FILLABLE.find((name) => name === params.end) ?? 'station';
  const { save } = useSavedPlaces();
  const { query, setQuery, isBlank, stations } = useStationSearch();

  function select(station: Station): void {
    if (end === 'station') {
      router.replace({ pathname: '/station', params: { id: station.id } });
    } else if (end === 'home' || end === 'work') {
      save(end, station);
      goBack();
    } else {
      router.dismissTo({ pathname: '/planner', params: toParams({ ...ends, [end]: station }) });
    }
    void store.update('recentStationIds', (ids) => withRecentStation(ids, station.id));
    if (end === 'from') void store.update('lastFromStationId', () => station.id);
  }

  function selectFirst(): void {
    if (!isBlank && stations.length > 0) select(stations[0]);
  }

  return (
    <BandPage
      band={
        <>
          <BandHeading title={t(`search.${end}`)} onBack={goBack} />
          <SearchField value={query} onChange={setQuery} onSubmit={selectFirst} />
        </>
      }
    >
      {isBlank ? (
        <Copy size="subtitle" ink="secondary">
          {t(stations.length > 0 ? 'search.recent' : 'search.hint')}
        </Copy>
      ) : null}
      {!isBlank && stations.length === 0 ? <Notice text={t('search.none')} isAlert /> : null}
      <StationList stations={stations} lookup={lookup} onSelect={select} />
    </BandPage>
  );
}
