import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../../shared/routes';
import { Screen } from '../../../shared/ui/Screen';
import { SnippetDetail } from '../components/detail/SnippetDetail';

export function SnippetDetailScreen({ navigation, route }: StackScreenProps<'SnippetDetail'>): ReactElement {
  return (
    <Screen>
      <SnippetDetail
        {...route.params}
        hasBackButton
        onOpenSnippet={target => navigation.push('SnippetDetail', target)}
        onClose={navigation.goBack}
      />
    </Screen>
  );
}
