import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, flushUpdates } from '../../support/clockHelpers';
import { pressTab } from '../../support/eventHelpers';
import { renderApp } from '../../support/renderApp';
import { moveSlider, renderSettings } from './settingsHelpers';

const SAVE_DELAY_MS = 300;
const PLAIN_SNIPPET = { language: 'plaintext', code: 'card code' };

function getFontSizeControl() {
  return screen.getByRole('adjustable', { name: 'Code font size' });
}

function getCardCode() {
  return screen.getByText('card code', { includeHiddenElements: true });
}

async function waitForSave() {
  await advanceTime(SAVE_DELAY_MS);
  await flushUpdates();
}

describe('font size', () => {
  it('resizes the live preview on each step', async () => {
    await renderSettings();

    moveSlider(20);

    expect(screen.getByText('1')).toHaveStyle({ fontSize: 20 });
  });

  it('does not resize the hidden Library during a drag', async () => {
    await renderSettings([PLAIN_SNIPPET]);

    moveSlider(20);
    await flushUpdates();

    expect(getCardCode()).toHaveStyle({ fontSize: 11 });
  });

  it('resizes the code in the Library once the drag pauses', async () => {
    await renderSettings([PLAIN_SNIPPET]);

    moveSlider(20);
    await waitForSave();

    expect(getCardCode()).toHaveStyle({ fontSize: 18 });
  });

  it('writes once for a drag of several steps', async () => {
    const { database } = await renderSettings();

    [14, 15, 16, 17].forEach(moveSlider);
    await waitForSave();

    expect(database.statements.filter(sql => sql.startsWith('UPDATE settings'))).toHaveLength(1);
  });

  it('saves without the delay when the drag ends', async () => {
    const { repository } = await renderSettings();

    fireEvent(screen.getByTestId('fontSizeSlider', { includeHiddenElements: true }), 'slidingComplete', 20);
    await advanceTime(0);

    expect((await repository.settings.getSettings()).fontSize).toBe(20);
  });

  it('keeps a step that was taken just before the app unmounted', async () => {
    const services = await renderSettings();
    moveSlider(20);
    screen.unmount();
    await waitForSave();

    await renderApp(services);
    await pressTab('Settings');

    expect(getFontSizeControl()).toHaveAccessibilityValue({ text: '20 pt' });
  });

  it('returns to the stored size when the write fails', async () => {
    const { database } = await renderSettings();
    database.failOnSql(/^UPDATE settings/);

    moveSlider(20);
    await waitForSave();

    expect(getFontSizeControl()).toHaveAccessibilityValue({ text: '13 pt' });
  });

  it.each([
    ['responderRelease', 0, '17 pt'],
    ['responderMove', 5, '13 pt'],
    ['responderMove', 40, '19 pt'],
    ['responderMove', 500, '24 pt'],
  ])('handles %s at %d dp from a touch beside the native control', async (eventName, distance, expectedText) => {
    await renderSettings();
    const touchArea = screen.getByTestId('fontSizeTouchArea', { includeHiddenElements: true });
    fireEvent(touchArea, 'layout', { nativeEvent: { layout: { width: 312 } } });

    fireEvent(touchArea, 'responderGrant', { nativeEvent: { pageX: 200, locationX: 156 } });
    fireEvent(touchArea, eventName, { nativeEvent: { pageX: 200 + distance } });
    await waitForSave();

    expect(getFontSizeControl()).toHaveAccessibilityValue({ text: expectedText });
  });

  it.each([
    ['increment', 13, '14 pt'],
    ['decrement', 13, '12 pt'],
    ['increment', 24, '24 pt'],
    ['decrement', 10, '10 pt'],
  ])('handles the screen reader action %s at %d pt', async (actionName, fontSize, expectedText) => {
    await renderSettings();
    moveSlider(fontSize);

    fireEvent(getFontSizeControl(), 'accessibilityAction', { nativeEvent: { actionName } });
    await waitForSave();

    expect(getFontSizeControl()).toHaveAccessibilityValue({ text: expectedText });
  });
});
