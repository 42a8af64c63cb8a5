import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { fillPlaceholders, type Placeholder } from '../../../../domain/placeholders';
import type { Snippet } from '../../../../domain/snippet';
import { revertSmartPunctuationInChange } from '../../../../domain/text/smartPunctuation';
import { useMessages } from '../../../../i18n/useMessages';
import { corners } from '../../../../shared/theme/tokens';
import { Button } from '../../../../shared/ui/Button';
import { Card } from '../../../../shared/ui/Card';
import type { CodeLineContent } from '../../../../shared/ui/code/CodeLine';
import { CodeList } from '../../../../shared/ui/code/CodeList';
import { tokenizeForDisplay } from '../../../../shared/ui/code/tokenizeForDisplay';
import { useCurrentOverlay } from '../../../../shared/ui/overlay/OverlayLayer';
import { Sheet } from '../../../../shared/ui/overlay/Sheet';
import { TextField } from '../../../../shared/ui/TextField';
import { VERBATIM_INPUT_PROPS } from '../../../../shared/ui/TextInput';
import { useCopySnippet } from '../../hooks/useCopySnippet';
import { splitRangesByLine } from './splitRangesByLine';

const MAX_PREVIEW_HEIGHT = 180;

export type ValuesByName = ReadonlyMap<string, string>;

interface FillInSheetProps {
  snippet: Snippet;
  placeholders: Placeholder[];
  initialValues: ValuesByName;
  onChange: (valuesByName: ValuesByName) => void;
}

function buildPreviewLines({ code, language }: Snippet, valuesByName: ValuesByName): CodeLineContent[] {
  const { text, valueRanges } = fillPlaceholders(code, valuesByName);
  const rangesByLine = splitRangesByLine(text, valueRanges);
  const { tokensByLine } = tokenizeForDisplay(text, language);
  return tokensByLine.map((tokens, index) => ({ tokens, markedRanges: rangesByLine[index] }));
}

export function FillInSheet({ snippet, placeholders, initialValues, onChange }: FillInSheetProps): ReactElement {
  const messages = useMessages();
  const { close } = useCurrentOverlay();
  const copySnippet = useCopySnippet();
  const [valuesByName, setValuesByName] = useState(initialValues);
  const previewValues = useDeferredValue(valuesByName);
  const previewLines = useMemo(() => buildPreviewLines(snippet, previewValues), [previewValues, snippet]);

  function changeValue(name: string, text: string): void {
    const value = Platform.OS === 'ios' ? revertSmartPunctuationInChange(valuesByName.get(name) ?? '', text) : text;
    const newValues = new Map(valuesByName).set(name, value);
    setValuesByName(newValues);
    onChange(newValues);
  }

  function copyFilledCode(): void {
    copySnippet({ snippetId: snippet.id, text: fillPlaceholders(snippet.code, valuesByName).text });
    close();
  }

  return (
    <Sheet
      title={messages.snippet.fillIn}
      footer={<Button variant="primary" icon="content_copy" label={messages.snippet.copy} onPress={copyFilledCode} />}
    >
      {placeholders.map(({ name, defaultValue }) => (
        <TextField
          key={name}
          {...VERBATIM_INPUT_PROPS}
          label={name}
          placeholder={defaultValue ?? name}
          value={valuesByName.get(name) ?? ''}
          onChangeText={text => changeValue(name, text)}
        />
      ))}
      <Card style={styles.preview}>
        <CodeList
          lines={previewLines}
          focusedLineIndex={previewLines.findIndex(line => line.markedRanges?.length)}
          maxHeight={MAX_PREVIEW_HEIGHT}
          isWrapped
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: corners.excerpt,
});
