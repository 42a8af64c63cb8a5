import { setDatabaseMode } from './databaseMode';

const PHONE_SIDES = [390, 812];
const TABLET_SIDES = [834, 1194];
/** The space that the controls, the status bar and the bezel need around the app, in CSS pixels. */
const RESERVED_WIDTH = 290;
const RESERVED_HEIGHT = 80;

function getElement<Tag extends keyof HTMLElementTagNameMap>(tagName: Tag): HTMLElementTagNameMap[Tag] {
  return document.getElementsByTagName(tagName)[0];
}

/** Shows the app in an iframe of a device's size, so that its window dimensions are the device's. */
export function renderFrame(root: HTMLElement, shouldLoadSample: boolean): void {
  root.append(getElement('template').content);
  const controls = getElement('form');
  const iframe = getElement('iframe');

  function applyControls(): void {
    const values = new FormData(controls);
    const [shortSide, longSide] = values.has('tablet') ? TABLET_SIDES : PHONE_SIDES;
    const [width, height] = values.has('landscape') ? [longSide, shortSide] : [shortSide, longSide];
    const scale = Math.min(1, (innerWidth - RESERVED_WIDTH) / width, (innerHeight - RESERVED_HEIGHT) / height);

    Object.assign(iframe.style, {
      width: `${width}px`,
      height: `${height}px`,
      scale,
      transformOrigin: 'top left',
      margin: `0 ${width * (scale - 1)}px ${height * (scale - 1)}px 0`,
    });
    setDatabaseMode(String(values.get('databaseMode')));
  }

  controls.addEventListener('change', applyControls);
  controls.addEventListener('submit', event => {
    event.preventDefault();
    iframe.src = '?frameless&sample';
  });
  window.addEventListener('resize', applyControls);
  applyControls();
  iframe.src = shouldLoadSample ? '?frameless&sample' : '?frameless';
}
