import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { BandHeading } from '../components/BandHeading';
import { BandPage } from '../components/BandPage';
import { IconButton } from '../components/IconButton';
import { StatusAge } from '../components/status/StatusAge';
import { StatusList } from '../components/status/StatusList';
import { goBack } from '../lib/goBack';
import { useNetwork } from '../providers/NetworkProvider';
import { useStatus } from '../providers/StatusProvider';
import { usePalette } from '../theme/usePalette';
import { fetchedTime } from '../wording/statusText';

export function StatusScreen() {
  const { t } = useTranslation();
  const { onBand } = usePalette();
  const { lookup } = useNetwork();
  const { board, isFetching, refresh } = useStatus();
  const updated = board && t('status.updated', { time: fetchedTime(board) });
  return (
    <BandPage
      band={
        <BandHeading
          title={t('status.title')}
          subtitle={updated && (isFetching ? t('status.checking') : updated)}
          onBack={goBack}
        >
          {/* A mouse or a screen reader cannot pull. */}
          <IconButton
            icon="refresh"
            label={t('status.refresh')}
            colour={onBand}
            onPress={refresh}
          />
        </BandHeading>
      }
      refreshControl={
        <RefreshControl refreshing={isFetching} tintColor={onBand} onRefresh={refresh} />
      }
    >
      <StatusAge board={board} isFetching={isFetching} />
      {board ? <StatusList lines={lookup.lines} board={board} /> : null}
    </BandPage>
  );
}
