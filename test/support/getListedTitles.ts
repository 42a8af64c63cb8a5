import { screen } from '@testing-library/react-native';

const COPY_LABEL_PREFIX = 'Copy: ';

/** The titles of the visible cards or search results, in tree order. Recycled cells can be out of visual order. */
export function getListedTitles(): string[] {
  const copyButtons = screen.queryAllByLabelText(new RegExp(`^${COPY_LABEL_PREFIX}`));
  return copyButtons.map(button => button.props.accessibilityLabel.slice(COPY_LABEL_PREFIX.length));
}
