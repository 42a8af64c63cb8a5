import { render, screen } from '@testing-library/react-native';
import { Row } from '../../src/shared/ui/Row';
import { PHONE, resizeWindow } from '../support/renderApp';

async function renderRow(fontScale: number) {
  await resizeWindow({ ...PHONE, fontScale });
  render(<Row label="Collections" value="Deploy" />);
}

it('limits the width of a value beside its label', async () => {
  await renderRow(1);

  expect(screen.getByText('Deploy')).toHaveStyle({ maxWidth: '55%' });
});

it('gives the value a line of its own at 200% font scale', async () => {
  await renderRow(2);

  expect(screen.getByText('Deploy')).not.toHaveStyle({ maxWidth: '55%' });
});
