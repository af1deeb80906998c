import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BandHeading } from '../components/BandHeading';
import { BandPage } from '../components/BandPage';
import { Copy } from '../components/Copy';
import { RowGroup } from '../components/RowGroup';
import about from '../data/about.json';
import { APP_VERSION } from '../lib/appIdentity';
import { goBack } from '../lib/goBack';
import { useNetwork } from '../providers/NetworkProvider';
import { longDate } from '../wording/times';

export function AboutScreen() {
  const { t } = useTranslation();
  const { stations, lines } = useNetwork().lookup;
  const network = { stations: stations.length, lines: lines.length, date: longDate(about.date) };
  const sections = [
    { title: t('about.privacyTitle'), texts: t('about.privacy', { returnObjects: true }) },
    {
      title: t('about.networkTitle'),
      texts: [t('about.network', network), t('planner.basis'), t('about.limits')],
    },
    { title: t('about.creditsTitle'), texts: t('about.credits', { returnObjects: true }) },
  ];
  return (
    <BandPage
      band={
        <BandHeading
          title={t('settings.about')}
          subtitle={t('about.version', { version: APP_VERSION })}
          onBack={goBack}
        />
      }
    >
      {sections.map(({ title, texts }) => (
        <RowGroup key={title} title={title}>
          {texts.map((text) => (
            <Copy key={text} style={styles.paragraph}>
              {text}
            </Copy>
          ))}
        </RowGroup>
      ))}
    </BandPage>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: 16, paddingVertical: 12 },
});
