import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { useStackNavigation } from '../../../shared/routes';
import { Row } from '../../../shared/ui/Row';
import { Section } from '../../../shared/ui/Section';
// `npm version` writes this file from package.json, all of which Metro would otherwise bundle.
import appVersion from '../appVersion.json';

export function AboutSection(): ReactElement {
  const { settings } = useMessages();
  const navigation = useStackNavigation();

  return (
    <Section title={settings.aboutSection}>
      <Row icon="lock" label={settings.privacyTitle} description={settings.privacyNote} />
      <Row icon="license" label={settings.licenses} onPress={() => navigation.navigate('Licenses')} />
      <Row icon="info" label={settings.version} value={appVersion} />
    </Section>
  );
}
