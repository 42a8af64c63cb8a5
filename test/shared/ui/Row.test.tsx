import { render, screen } from '@testing-library/react-native';
import { Row } from '../../../src/shared/ui/Row';
import { PHONE, setWindowSize } from '../../support/windowHelpers';

function renderRow(fontScale: number) {
  setWindowSize({ ...PHONE, fontScale });
  render(<Row label="Collections" value="Deploy" />);
}

it('limits the width of a value beside its label', () => {
  renderRow(1);

  expect(screen.getByText('Deploy')).toHaveStyle({ maxWidth: '55%' });
});

it('gives the value a line of its own at 200% font scale', () => {
  renderRow(2);

  expect(screen.getByText('Deploy')).not.toHaveStyle({ maxWidth: '55%' });
});
