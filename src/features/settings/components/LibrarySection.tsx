import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { useSetting } from '../../../shared/hooks/useSettings';
import { useStackNavigation } from '../../../shared/routes';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { Row } from '../../../shared/ui/Row';
import { Section } from '../../../shared/ui/Section';
import { VIEW_MODE_ICONS } from '../../snippets/components/list/ViewModeToggle';
import { SortSheet } from '../../snippets/components/pickers/SortSheet';
import { ViewModeSheet } from './ViewModeSheet';

export function LibrarySection(): ReactElement {
  const { common, settings, taxonomy } = useMessages();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const viewMode = useSetting('viewMode');
  const sortMode = useSetting('sortMode');

  return (
    <Section title={settings.librarySection}>
      <Row
        icon={VIEW_MODE_ICONS[viewMode]}
        label={settings.defaultView}
        value={common.viewModes[viewMode]}
        onPress={() => showOverlay(<ViewModeSheet />)}
      />
      <Row
        icon="swap_vert"
        label={settings.defaultSort}
        value={common.sortModes[sortMode]}
        onPress={() => showOverlay(<SortSheet />)}
      />
      <Row icon="sell" label={taxonomy.title} onPress={() => navigation.navigate('Taxonomy')} />
    </Section>
  );
}
