import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { getListedTitles } from '../../support/getListedTitles';
import {
  advanceTime,
  createTestServices,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  type TestServices,
} from '../../support/renderApp';
import { moveSlider, renderSettings } from './renderSettings';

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

async function chooseOption(rowName: string, optionName: string) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

async function restartApp(services: TestServices) {
  screen.unmount();
  await renderApp(services);
}

describe('font size', () => {
  it('resizes the live preview on each step', async () => {
    await renderSettings();

    moveSlider(20);

    expect(screen.getByText('1')).toHaveStyle({ fontSize: 20 });
  });

  it('leaves the hidden Library alone during a drag', async () => {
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
    await pressControl('tab', 'Settings');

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

describe('accent color', () => {
  it('recolors the Library at once', async () => {
    await renderSettings();

    await pressControl('radio', 'Violet');
    await pressControl('tab', 'Library');

    expect(screen.getByRole('button', { name: 'New snippet' })).toHaveStyle({ backgroundColor: '#bc9cff' });
  });

  it('is kept across a restart', async () => {
    const services = await renderSettings();
    await pressControl('radio', 'Violet');

    await restartApp(services);
    await pressControl('tab', 'Settings');

    expect(screen.getByRole('radio', { name: 'Violet' })).toBeChecked();
  });
});

describe('library defaults', () => {
  it('switches the view of the Library at once', async () => {
    await renderSettings([{}]);

    await chooseOption('Default view, Grid', 'List');
    await pressControl('tab', 'Library');

    expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
  });

  it('sorts the Library at once', async () => {
    await renderSettings([{ title: 'apple' }, { title: 'cherry' }]);

    await chooseOption('Default sort, Recent', 'Title A–Z');
    await pressControl('tab', 'Library');

    expect(getListedTitles()).toEqual(['apple', 'cherry']);
  });

  it.each([
    ['Default view, Grid', 'List', 'Default view, List'],
    ['Default sort, Recent', 'Most copied', 'Default sort, Most copied'],
  ])('keeps a change of "%s" across a restart', async (rowName, optionName, expectedRowName) => {
    const services = await renderSettings();
    await chooseOption(rowName, optionName);

    await restartApp(services);
    await pressControl('tab', 'Settings');

    expect(screen.getByRole('button', { name: expectedRowName })).toBeOnTheScreen();
  });
});

describe('language', () => {
  it.each([
    ['system', 'zh-Hans-CN', '设置'],
    ['system', 'de-DE', 'Settings'],
    ['en', 'zh-Hans-CN', 'Settings'],
  ])('with the setting %s on a %s device, labels the tab %s', async (locale, deviceLocale, expectedLabel) => {
    const services = await createTestServices();
    services.getDeviceLocale.mockReturnValue(deviceLocale);
    await services.repository.settings.updateSettings({ locale });

    await renderApp(services);

    expect(screen.getByRole('tab', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('translates the screen at once', async () => {
    await renderSettings();

    await chooseOption('Language, System', '简体中文');

    expect(screen.getByRole('button', { name: '语言, 简体中文' })).toBeOnTheScreen();
  });

  it('is kept across a restart', async () => {
    const services = await renderSettings();
    await chooseOption('Language, System', '简体中文');

    await restartApp(services);

    expect(screen.getByText('还没有片段')).toBeOnTheScreen();
  });
});

describe('about', () => {
  it('shows the version of package.json', async () => {
    await renderSettings();

    expect(screen.getByLabelText(`Version, ${version}`)).toBeOnTheScreen();
  });

  it('names the license of each bundled font', async () => {
    await renderSettings();

    await pressButton('Font licenses');

    expect(screen.getByLabelText('JetBrains Mono, SIL Open Font License 1.1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Material Symbols, Apache License 2.0')).toBeOnTheScreen();
  });

  it('joins the wrapped lines of a license, and keeps its headings', async () => {
    await renderSettings();

    await pressButton('Font licenses');

    expect(screen.getByText(/^TERMINATION/).props.children).toBe(
      'TERMINATION\nThis license becomes null and void if any of the above conditions are not met.',
    );
  });
});
