import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandHeading } from '../components/BandHeading';
import { BandPage } from '../components/BandPage';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { PLACE_KINDS, type PlaceKind } from '../core/places/savedPlaces';
import { THEMES } from '../core/storage/records';
import { useSavedPlaces } from '../hooks/useSavedPlaces';
import { goBack } from '../lib/goBack';
import { useRecordStore, useStored } from '../providers/ServicesProvider';
import { usePalette } from '../theme/usePalette';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { accent, secondary } = usePalette();
  const store = useRecordStore();
  const chosen = useStored((state) => state.records.theme);
  return (
    <BandPage band={<BandHeading title={t('settings.title')} onBack={goBack} />}>
      <RowGroup title={t('settings.theme')} role="radiogroup">
        {THEMES.map((theme) => (
          <Row
            key={theme}
            role="radio"
            aria-checked={theme === chosen}
            label={t(`settings.themes.${theme}`)}
            onPress={() => void store.update('theme', () => theme)}
          >
            <Icon
              name={theme === chosen ? 'radio-button-on' : 'radio-button-off'}
              colour={accent}
            />
          </Row>
        ))}
      </RowGroup>
      <RowGroup title={t('settings.places')}>
        {PLACE_KINDS.map((kind) => (
          <PlaceRow key={kind} kind={kind} />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          label={t('settings.about')}
          caption={t('settings.aboutCaption')}
          onPress={() => router.push('/about')}
        >
          <Icon name="chevron-forward" size={20} colour={secondary} />
        </Row>
      </RowGroup>
    </BandPage>
  );
}

function PlaceRow({ kind }: { kind: PlaceKind }) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { stationOf, clear } = useSavedPlaces();
  const saved = stationOf(kind);
  const place = t(`place.${kind}`);
  const station = saved?.name ?? t('place.unset');
  return (
    <View style={styles.place}>
      <Row
        aria-label={t('place.edit', { place, station })}
        label={place}
        caption={station}
        style={styles.grow}
        onPress={() => router.push({ pathname: '/search', params: { end: kind } })}
      >
        <Icon name="create-outline" colour={accent} />
      </Row>
      {saved ? (
        <IconButton
          icon="trash-outline"
          label={t('place.clear', { place })}
          colour={accent}
          onPress={() => clear(kind)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row' },
  grow: { flex: 1 },
});
