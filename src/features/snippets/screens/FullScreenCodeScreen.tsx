import type { ReactElement } from 'react';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import type { StackScreenProps } from '../../../shared/routes';
import { Header } from '../../../shared/ui/Header';
import { QueryFallback } from '../../../shared/ui/QueryFallback';
import { Screen } from '../../../shared/ui/Screen';
import { SnippetCode } from '../components/detail/SnippetCode';
import { WrapButton } from '../components/detail/WrapButton';
import { CopyButton } from '../components/SnippetButtons';
import { useCopySnippet } from '../hooks/useCopySnippet';
import { useSnippet } from '../hooks/useSnippet';

export function FullScreenCodeScreen({ navigation, route }: StackScreenProps<'FullScreenCode'>): ReactElement {
  const { snippetId, ...codeProps } = route.params;
  const query = useSnippet(snippetId);
  const copySnippet = useCopySnippet();
  const bottomInset = useBottomInset();

  const buttons = query.data && (
    <>
      <WrapButton isWrapped={codeProps.isWrapped} onChange={isWrapped => navigation.setParams({ isWrapped })} />
      <CopyButton snippetTitle={query.data.title} onPress={() => copySnippet({ snippetId })} />
    </>
  );

  return (
    <Screen>
      <Header title={query.data?.title} onBack={navigation.goBack} trailing={buttons} />
      {query.isSuccess ? (
        <SnippetCode
          {...codeProps}
          snippet={query.data}
          bottomInset={bottomInset}
          onForceHighlight={() => navigation.setParams({ isHighlightForced: true })}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
