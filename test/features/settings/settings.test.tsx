import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { pressButton, pressControl, pressTab } from '../../support/eventHelpers';
import { getListedTitles } from '../../support/getListedTitles';
import { renderApp } from '../../support/renderApp';
import { renderSettings } from './settingsHelpers';

async function chooseOption(rowName: string, optionName: string) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

async function restartApp(services: TestServices) {
  screen.unmount();
  await renderApp(services);
}

describe('accent color', () => {
  it('recolors the Library at once', async () => {
    await renderSettings();

    await pressControl('radio', 'Violet');
    await pressTab('Library');

    expect(screen.getByRole('button', { name: 'New snippet' })).toHaveStyle({ backgroundColor: '#bc9cff' });
  });

  it('is kept across a restart', async () => {
    const services = await renderSettings();
    await pressControl('radio', 'Violet');

    await restartApp(services);
    await pressTab('Settings');

    expect(screen.getByRole('radio', { name: 'Violet' })).toBeChecked();
  });
});

describe('library defaults', () => {
  it('switches the view of the Library at once', async () => {
    await renderSettings([{}]);

    await chooseOption('Default view, Grid', 'List');
    await pressTab('Library');

    expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
  });

  it('sorts the Library at once', async () => {
    await renderSettings([{ title: 'apple' }, { title: 'cherry' }]);

    await chooseOption('Default sort, Recent', 'Title A–Z');
    await pressTab('Library');

    expect(getListedTitles()).toEqual(['apple', 'cherry']);
  });
});

describe('language', () => {
  it.each([
    ['system', 'zh-Hans-CN', '设置'],
    ['en', 'zh-Hans-CN', 'Settings'],
  ])('with the setting %s on a %s device, labels the tab %s', async (locale, deviceLocale, expectedLabel) => {
    const services = await createTestServices();
    services.getDeviceLocale.mockReturnValue(deviceLocale);
    await services.repository.settings.updateSettings({ locale });

    await renderApp(services);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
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
