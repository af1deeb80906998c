import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../core/search/searchStations';
import { TYPE } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

export function SearchField({
  value,
  onChange,
  onSubmit,
}: {
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}) {
  const { t } = useTranslation();
  const { card, accent, text, secondary, isDark } = usePalette();
  return (
    <View style={[styles.box, { backgroundColor: card }]}>
      <Icon name="search-outline" colour={accent} />
      <TextInput
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={secondary}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[styles.input, { color: text }]}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('search.clear')}
          colour={secondary}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: 15,
    paddingLeft: 14,
    paddingRight: 4,
  },
  input: {
    ...TYPE.field,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
