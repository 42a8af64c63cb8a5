import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { openRepository } from '../src/data/openRepository';
import { DatabaseInUseError, openBrowserDatabase } from './database/openBrowserDatabase';
import { applyDatabaseMode } from './databaseMode';
import { renderFrame } from './renderFrame';
import { createSampleLibrary } from './sample/createSampleLibrary';
import { createBrowserServices } from './services/createBrowserServices';

const DESKTOP_MEDIA_QUERY = '(min-width: 700px) and (min-height: 500px)';

async function renderApp(root: HTMLElement, shouldLoadSample: boolean): Promise<void> {
  const reactRoot = createRoot(root);
  try {
    const database = await openBrowserDatabase();
    if (shouldLoadSample) {
      const repository = await openRepository(database);
      await repository.library.mergeRecords(createSampleLibrary(Date.now()), 'keepStored');
    }
    reactRoot.render(<App services={createBrowserServices(applyDatabaseMode(database))} />);
  } catch (error) {
    const isInUse = error instanceof DatabaseInUseError;
    const message = isInUse ? 'The preview is open in another tab. Close that tab, then reload.' : String(error);
    reactRoot.render(<p className="notice">{message}</p>);
  }
}

function startPreview(root: HTMLElement): void {
  const url = new URL(location.href);
  const shouldLoadSample = url.searchParams.has('sample');
  // A reload must not bring back sample snippets that the user deleted.
  url.searchParams.delete('sample');
  history.replaceState(null, '', url);

  if (matchMedia(DESKTOP_MEDIA_QUERY).matches && !url.searchParams.has('frameless')) {
    renderFrame(root, shouldLoadSample);
  } else {
    renderApp(root, shouldLoadSample);
  }
}

startPreview(document.getElementById('root')!);
